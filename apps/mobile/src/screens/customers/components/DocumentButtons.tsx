import type {DocumentContent} from '@counterfoil/domain/receipt';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, IconButton} from '../../../components';
import {useDocumentOutput} from '../../delivery';

interface DocumentButtonProps {
  getContent: () => DocumentContent;
}

export function PrintIconButton({
  getContent,
}: DocumentButtonProps): ReactElement | null {
  const {t} = useTranslation('common');
  const {canPrint, print, isPrinting} = useDocumentOutput();
  return canPrint ? (
    <IconButton
      icon="print-outline"
      label={t('actions.print')}
      disabled={isPrinting}
      onPress={() => print(getContent())}
    />
  ) : null;
}

export function WhatsAppButton({
  getContent,
  phone,
}: DocumentButtonProps & {phone: string | null | undefined}): ReactElement {
  const {t} = useTranslation('delivery');
  const {sendWhatsApp} = useDocumentOutput();
  return (
    <Button
      flex
      variant="secondary"
      icon="logo-whatsapp"
      label={t('actions.whatsApp')}
      onPress={() => sendWhatsApp(getContent(), phone)}
    />
  );
}
