import {
  useCartStatus,
  useKitchenTicket,
  useQuotation,
} from '@counterfoil/client/features/cart';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Chip, Column, Row} from '../../../components';
import {useDocumentOutput} from '../../delivery';
import {ORDER_ICONS} from '../orderIcons';
import {useBillActions} from '../useBillActions';

function KitchenTicketButton(): ReactElement {
  const {canPrint, print, sendWhatsApp} = useDocumentOutput();
  const {label, hasNewLines, isSending, sendTicket} = useKitchenTicket(
    content => (canPrint ? print(content) : sendWhatsApp(content)),
  );
  return (
    <Button
      variant="secondary"
      icon={canPrint ? 'print-outline' : 'logo-whatsapp'}
      label={label}
      disabled={!hasNewLines}
      isLoading={isSending}
      onPress={sendTicket}
    />
  );
}

function QuotationButtons(): ReactElement {
  const {t} = useTranslation(['orders', 'common']);
  const {canPrint, print, sendWhatsApp, sharePdf} = useDocumentOutput();
  const {issueQuotation, phone} = useQuotation();
  return (
    <Row wrap gap="sm">
      <Chip
        icon="logo-whatsapp"
        label={t('quotation.whatsApp')}
        onPress={() => sendWhatsApp(issueQuotation(), phone)}
      />
      <Chip
        icon="document-outline"
        label={t('quotation.pdf')}
        onPress={() => sharePdf(issueQuotation())}
      />
      {canPrint && (
        <Chip
          icon="print-outline"
          label={t('common:actions.print')}
          onPress={() => print(issueQuotation())}
        />
      )}
    </Row>
  );
}

/** Says when the open bill is an exchange, a resumed bill, a table or a quotation, and offers its actions. */
export function OrderPanel(): ReactElement {
  const {t} = useTranslation(['orders', 'common']);
  const {order, exchangeText} = useCartStatus();
  const {holdBill, cancelExchange} = useBillActions();
  return (
    <Column gap="sm">
      {exchangeText !== null && (
        <Banner
          icon="swap-horizontal"
          message={exchangeText}
          action={{label: t('common:actions.remove'), onPress: cancelExchange}}
        />
      )}
      {order && (
        <Banner
          icon={ORDER_ICONS[order.kind]}
          message={order.title}
          action={{label: t('held.action'), onPress: holdBill}}
        />
      )}
      {order?.kind === 'table' && <KitchenTicketButton />}
      {order?.kind === 'quotation' && <QuotationButtons />}
    </Column>
  );
}
