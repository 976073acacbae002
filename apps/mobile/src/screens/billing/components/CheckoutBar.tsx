import {
  selectHasCartLines,
  useCheckout,
  usePayment,
  type Checkout,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import {spacing} from '@counterfoil/client/theme';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Column, IconButton, Row, Select} from '../../../components';
import {useAppNavigation, useDeferredScreenUpdates} from '../../../navigation';
import {ShiftEntrySheet} from '../../shifts';
import {useCustomerChooser} from '../useCustomerChooser';
import {CustomerButton} from './CustomerButton';
import {CustomerDues} from './CustomerDues';
import {CustomerPriceList} from './CustomerPriceList';
import {SalePill} from './SalePill';

interface CheckoutBarProps {
  /** A hidden bar keeps its notice and its pending sale. */
  isVisible: boolean;
  onEditLine: (lineId: string) => void;
  onScan: () => void;
}

function PaymentControls(): ReactElement | null {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const {needsPayment, mode, modeOptions, setMode} = usePayment();
  if (!needsPayment) {
    return null;
  }
  return (
    <Row gap="sm" style={styles.paymentControls}>
      <View style={styles.modeSelect}>
        <Select
          isCompact
          label={t('payment.mode')}
          // A split needs amounts, so only the payment screen starts one.
          options={modeOptions.filter(
            ({value}) => value !== 'split' || value === mode,
          )}
          value={mode}
          onChange={nextMode => setMode(nextMode ?? mode)}
        />
      </View>
      <IconButton
        icon="calculator-outline"
        label={t('payment.open')}
        onPress={() => navigation.navigate('Payment')}
      />
    </Row>
  );
}

/** A UPI payment needs its QR code on the payment screen before the bill completes. */
function CompletePill({checkout}: {checkout: Checkout}): ReactElement {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const {mode, upiPayment} = usePayment();
  return mode === 'upi' && upiPayment ? (
    <SalePill
      icon="qr-code-outline"
      label={t('payment.showQr')}
      onPress={() => navigation.navigate('Payment')}
    />
  ) : (
    <SalePill
      icon="checkmark"
      label={t('complete')}
      isLoading={checkout.showsSpinner}
      onPress={checkout.complete}
    />
  );
}

const SaleOptions = memo(function SaleOptions({
  hasLines,
}: {
  hasLines: boolean;
}): ReactElement {
  return (
    <>
      <CustomerPriceList />
      <CustomerDues />
      <Row wrap gap="sm">
        <CustomerButton />
        {hasLines && <PaymentControls />}
      </Row>
    </>
  );
});

export function CheckoutBar({
  isVisible,
  onEditLine,
  onScan,
}: CheckoutBarProps): ReactElement {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const chooseCustomer = useCustomerChooser();
  const hasLines = useAppSelector(selectHasCartLines);
  const checkout = useCheckout({
    onCompleted: sale => navigation.navigate('BillDone', sale),
    onRefused(error) {
      if ('line' in error) {
        onEditLine(error.line.id);
      } else if (error.code === 'creditNeedsCustomer') {
        chooseCustomer();
      } else if (error.code === 'shortfall' || error.code === 'excess') {
        navigation.navigate('Payment');
      }
    },
  });
  useDeferredScreenUpdates(checkout.isCompleting);
  return (
    <>
      {isVisible && (
        <Column gap="sm" style={styles.bar}>
          {checkout.notice && hasLines && <Banner {...checkout.notice} />}
          <SaleOptions hasLines={hasLines} />
          {hasLines ? (
            <CompletePill checkout={checkout} />
          ) : (
            <SalePill
              icon="barcode-outline"
              label={t('scan.title')}
              onPress={onScan}
            />
          )}
        </Column>
      )}
      {checkout.shiftPrompt && <ShiftEntrySheet {...checkout.shiftPrompt} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  paymentControls: {marginLeft: 'auto'},
  modeSelect: {minWidth: 104, maxWidth: 240},
});
