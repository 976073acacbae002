import {
  useKitchenTicket,
  useQuotation,
} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoDownloadOutline,
  IoLogoWhatsapp,
  IoPrintOutline,
} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Button} from '../../../ui';
import {useDocumentOutput} from '../../delivery';
import {SHORTCUTS} from '../shortcuts';

export function KitchenTicketButton(): ReactElement {
  const {label, hasNewLines, isSending, sendTicket} = useKitchenTicket(
    useDocumentOutput().print,
  );
  useShortcuts({[SHORTCUTS.print]: sendTicket});
  return (
    <Button
      size="small"
      icon={IoPrintOutline}
      shortcut={SHORTCUTS.print}
      disabled={!hasNewLines}
      isLoading={isSending}
      onClick={sendTicket}>
      {label}
    </Button>
  );
}

export function QuotationButtons(): ReactElement | null {
  const {t} = useTranslation(['orders', 'common']);
  const {print, sendWhatsApp, sharePdf, isPreparingPdf} = useDocumentOutput();
  const {canIssue, issueQuotation, phone} = useQuotation();
  const printQuotation = (): unknown => canIssue && print(issueQuotation());
  useShortcuts({[SHORTCUTS.print]: printQuotation});
  if (!canIssue) {
    return null;
  }
  return (
    <div className="flex flex-wrap gap-2">
      <Button
        size="small"
        icon={IoPrintOutline}
        shortcut={SHORTCUTS.print}
        onClick={printQuotation}>
        {t('common:actions.print')}
      </Button>
      <Button
        size="small"
        icon={IoLogoWhatsapp}
        onClick={() => sendWhatsApp(issueQuotation(), phone)}>
        {t('quotation.whatsApp')}
      </Button>
      <Button
        size="small"
        icon={IoDownloadOutline}
        isLoading={isPreparingPdf}
        onClick={() => sharePdf(issueQuotation())}>
        {t('quotation.pdf')}
      </Button>
    </div>
  );
}
