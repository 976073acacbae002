import {
  useAutomaticPrint,
  useBillDocument,
  useBillSms,
  useCreditNoteDocument,
  type BillActionsProps,
  type CreditNoteActionsProps,
  type SaleDocument,
} from '@counterfoil/client/features/delivery';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Column, Row, useConfirm} from '../../components';
import {useAppNavigation} from '../../navigation';
import {useDocumentOutput} from './useDocumentOutput';

interface DocumentActionsProps extends SaleDocument {
  isNew?: boolean;
  smsButton?: ReactNode;
}

function DocumentActions({
  stored,
  phone,
  getContent,
  isNew,
  smsButton,
}: DocumentActionsProps): ReactElement {
  const {t} = useTranslation(['delivery', 'common']);
  const navigation = useAppNavigation();
  const {canPrint, print, isPrinting, sendWhatsApp} = useDocumentOutput();
  const printReceipt = (): Promise<boolean> => print(getContent());
  useAutomaticPrint(isNew ? stored.id : null, printReceipt);

  return (
    <Column gap="sm">
      <Row gap="sm" align="stretch">
        {smsButton}
        <Button
          flex
          variant="secondary"
          icon="logo-whatsapp"
          label={t('actions.whatsApp')}
          onPress={() => sendWhatsApp(getContent(), phone)}
        />
      </Row>
      <Row gap="sm" align="stretch">
        <Button
          flex
          variant="secondary"
          icon="document-text-outline"
          label={t('actions.sharePdf')}
          onPress={() => navigation.navigate('DocumentPdf', stored)}
        />
        {canPrint && (
          <Button
            flex
            variant="secondary"
            icon="print-outline"
            label={t('common:actions.print')}
            isLoading={isPrinting}
            onPress={printReceipt}
          />
        )}
      </Row>
    </Column>
  );
}

export function BillActions({bill, isNewBill}: BillActionsProps): ReactElement {
  const saleDocument = useBillDocument(bill);
  const sms = useBillSms(bill, useConfirm());
  return (
    <Column gap="sm">
      <DocumentActions
        {...saleDocument}
        isNew={isNewBill}
        smsButton={
          <Button
            flex
            variant="secondary"
            icon="chatbubble-outline"
            label={sms.label}
            disabled={sms.isDisabled}
            isLoading={sms.isSending}
            onPress={sms.send}
          />
        }
      />
      {sms.status && <Banner {...sms.status} />}
    </Column>
  );
}

export function CreditNoteActions({
  creditNote,
  bill,
  isNewNote,
}: CreditNoteActionsProps): ReactElement {
  const saleDocument = useCreditNoteDocument(creditNote, bill);
  return <DocumentActions {...saleDocument} isNew={isNewNote} />;
}
