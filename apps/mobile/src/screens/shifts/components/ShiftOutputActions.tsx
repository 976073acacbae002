import type {ShiftView} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Column, Row} from '../../../components';
import {useDocumentOutput} from '../../delivery';

export function ShiftOutputActions({
  getContent,
}: Pick<ShiftView, 'getContent'>): ReactElement {
  const {t} = useTranslation(['shifts', 'delivery']);
  const output = useDocumentOutput();
  return (
    <Column gap="sm">
      {output.canPrint && (
        <Button
          variant="secondary"
          icon="print-outline"
          label={t('printSummary')}
          isLoading={output.isPrinting}
          onPress={() => output.print(getContent())}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          flex
          variant="secondary"
          icon="logo-whatsapp"
          label={t('delivery:actions.whatsApp')}
          onPress={() => output.sendWhatsApp(getContent())}
        />
        <Button
          flex
          variant="secondary"
          icon="document-text-outline"
          label={t('delivery:actions.sharePdf')}
          isLoading={output.isPreparingPdf}
          onPress={() => output.sharePdf(getContent())}
        />
      </Row>
    </Column>
  );
}
