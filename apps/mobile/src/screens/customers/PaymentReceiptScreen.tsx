import {usePaymentReceipt} from '@counterfoil/client/features/credit';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Badge,
  Button,
  Column,
  IconBox,
  KeyValueCard,
  Row,
  Screen,
} from '../../components';
import {useDocumentOutput} from '../delivery';
import {PrintIconButton, WhatsAppButton} from './components/DocumentButtons';
import type {CustomerScreenProps} from './withCustomer';

export function PaymentReceiptScreen({
  customer,
  route,
  navigation,
}: CustomerScreenProps<'PaymentReceipt'>): ReactElement {
  const {t} = useTranslation(['credit', 'common', 'delivery']);
  const {sharePdf, isPreparingPdf} = useDocumentOutput();
  const {payment} = route.params;
  const {title, canRefund, amount, syncBadge, details, content} =
    usePaymentReceipt(customer, payment);
  return (
    <Screen
      title={title}
      subtitle={customer.name}
      actions={<PrintIconButton getContent={() => content} />}
      footer={
        <Button label={t('common:actions.done')} onPress={navigation.goBack} />
      }>
      <Column gap="sm" align="center">
        <IconBox name="checkmark" tone="success" size={56} />
        <AppText variant="display">{amount}</AppText>
        <Badge {...syncBadge} />
      </Column>
      <Row gap="sm" align="stretch">
        <WhatsAppButton getContent={() => content} phone={customer.phone} />
        <Button
          flex
          variant="secondary"
          icon="document-text-outline"
          label={t('delivery:actions.sharePdf')}
          isLoading={isPreparingPdf}
          onPress={() => sharePdf(content)}
        />
      </Row>
      <KeyValueCard rows={details} />
      {canRefund && (
        <Button
          variant="ghost"
          icon="arrow-undo-outline"
          label={t('refund.undo')}
          onPress={() =>
            navigation.replace('CustomerPayment', {
              customerId: customer.id,
              kind: 'refund',
              refundedPayment: payment,
            })
          }
        />
      )}
    </Screen>
  );
}
