import {
  useCartStatus,
  useKitchenTicket,
  useQuotation,
} from '@counterfoil/client/features/cart';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoDownloadOutline,
  IoLogoWhatsapp,
  IoPrintOutline,
  IoSwapHorizontal,
} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {Banner, Button} from '../../../ui';
import {useDocumentOutput} from '../../delivery';
import {SHORTCUTS} from '../shortcuts';
import {ORDER_ICONS} from './orderIcons';
import {useCounterActions} from './useCounterActions';

function KitchenTicketButton(): ReactElement {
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

function QuotationButtons(): ReactElement | null {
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

const ACTIONS_BY_ORDER_KIND = {
  held: null,
  table: <KitchenTicketButton />,
  quotation: <QuotationButtons />,
};

export const OrderPanel = memo(function OrderPanel(): ReactElement {
  const {t} = useTranslation();
  const {order, exchangeText} = useCartStatus();
  const {cancelExchange} = useCounterActions();
  return (
    <>
      {exchangeText && (
        <Banner
          icon={IoSwapHorizontal}
          title={exchangeText}
          action={
            <Button size="small" onClick={cancelExchange}>
              {t('actions.remove')}
            </Button>
          }
        />
      )}
      {order && (
        <Banner
          icon={ORDER_ICONS[order.kind]}
          title={order.title}
          action={ACTIONS_BY_ORDER_KIND[order.kind]}
        />
      )}
    </>
  );
});
