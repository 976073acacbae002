import {usePaymentReceipt} from '@counterfoil/client/features/credit';
import type {LedgerEntry} from '@counterfoil/domain/credit';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoArrowUndoOutline,
  IoDownloadOutline,
  IoLogoWhatsapp,
  IoPrintOutline,
} from 'react-icons/io5';
import {Badge, Button, Dialog, KeyValueList} from '../../ui';
import {useDocumentOutput} from '../delivery';

interface ReceiptDialogProps {
  customer: Customer;
  payment: LedgerEntry;
  onRefund: () => void;
  onClose: () => void;
}

export function ReceiptDialog({
  customer,
  payment,
  onRefund,
  onClose,
}: ReceiptDialogProps): ReactElement {
  const {t} = useTranslation(['credit', 'common', 'delivery']);
  const {print, sendWhatsApp, sharePdf, isPreparingPdf, canShareContentPdf} =
    useDocumentOutput();
  const {title, canRefund, amount, syncBadge, details, content} =
    usePaymentReceipt(customer, payment);
  return (
    <Dialog
      size="small"
      title={title}
      description={customer.name}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            icon={IoPrintOutline}
            onClick={() => print(content)}>
            {t('common:actions.print')}
          </Button>
          <Button
            icon={IoLogoWhatsapp}
            onClick={() => sendWhatsApp(content, customer.phone)}>
            {t('delivery:actions.whatsApp')}
          </Button>
          {canShareContentPdf && (
            <Button
              icon={IoDownloadOutline}
              isLoading={isPreparingPdf}
              onClick={() => sharePdf(content)}>
              {t('delivery:actions.downloadPdf')}
            </Button>
          )}
        </>
      }>
      <div className="flex flex-wrap items-center justify-between gap-2">
        <p className="text-3xl font-black wrap-anywhere tabular-nums">
          {amount}
        </p>
        <Badge tone={syncBadge.tone}>{syncBadge.label}</Badge>
      </div>
      <KeyValueList rows={details} />
      {canRefund && (
        <Button variant="ghost" icon={IoArrowUndoOutline} onClick={onRefund}>
          {t('refund.undo')}
        </Button>
      )}
    </Dialog>
  );
}
