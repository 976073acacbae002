import {
  useCartStatus,
  useKitchenTicket,
  useQuotation,
} from '@counterfoil/client/features/cart';
import {radii, spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Banner,
  Chip,
  Column,
  IconButton,
  Row,
} from '../../../components';
import {createThemedStyles, getTint} from '../../../context/ThemeContext';
import {useDocumentOutput} from '../../delivery';
import {ORDER_ICONS} from '../orderIcons';
import {useBillActions} from '../useBillActions';

function KitchenTicketButton(): ReactElement | null {
  const {canPrint, print, sendWhatsApp} = useDocumentOutput();
  const {label, hasNewLines, sendTicket} = useKitchenTicket(
    canPrint ? print : sendWhatsApp,
  );
  return hasNewLines ? (
    <Chip
      isSelected
      icon={canPrint ? 'print-outline' : 'logo-whatsapp'}
      label={label}
      onPress={sendTicket}
    />
  ) : null;
}

function QuotationButtons(): ReactElement | null {
  const {t} = useTranslation(['orders', 'common']);
  const {canPrint, print, sendWhatsApp, sharePdf, isPreparingPdf} =
    useDocumentOutput();
  const {canIssue, issueQuotation, phone} = useQuotation();
  if (!canIssue) {
    return null;
  }
  return (
    <>
      <IconButton
        variant="plain"
        icon="logo-whatsapp"
        label={t('quotation.whatsApp')}
        onPress={() => sendWhatsApp(issueQuotation(), phone)}
      />
      <IconButton
        variant="plain"
        icon="document-text-outline"
        label={t('quotation.pdf')}
        disabled={isPreparingPdf}
        onPress={() => sharePdf(issueQuotation())}
      />
      {canPrint && (
        <IconButton
          variant="plain"
          icon="print-outline"
          label={t('common:actions.print')}
          onPress={() => print(issueQuotation())}
        />
      )}
    </>
  );
}

/** Says when the open bill is an exchange, a resumed bill, a table or a quotation, and offers its actions. */
export function OrderPanel(): ReactElement {
  const {t} = useTranslation(['orders', 'common']);
  const styles = useStyles();
  const {order, exchangeText} = useCartStatus();
  const {holdBill, cancelExchange} = useBillActions();
  return (
    <Column gap="sm" style={styles.panel}>
      {exchangeText !== null && (
        <Banner
          icon="swap-horizontal"
          message={exchangeText}
          action={{label: t('common:actions.remove'), onPress: cancelExchange}}
        />
      )}
      {order && (
        <Row gap="none" style={styles.order}>
          <AppText
            variant="captionStrong"
            numberOfLines={1}
            style={styles.title}>
            {order.title}
          </AppText>
          <Row gap="none" style={styles.actions}>
            {order.kind === 'table' && <KitchenTicketButton />}
            {order.kind === 'quotation' && <QuotationButtons />}
            <IconButton
              variant="plain"
              icon={ORDER_ICONS.held}
              label={t('held.action')}
              onPress={holdBill}
            />
          </Row>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {paddingHorizontal: spacing.lg, paddingBottom: spacing.sm},
  order: {
    flexWrap: 'wrap',
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    backgroundColor: getTint(colors, 'accent'),
  },
  title: {paddingVertical: spacing.sm, paddingRight: spacing.sm},
  actions: {marginLeft: 'auto'},
}));
