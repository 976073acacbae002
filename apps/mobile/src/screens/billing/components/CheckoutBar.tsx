import {
  selectCartLineCount,
  usePayment,
  type Checkout,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import {spacing} from '@counterfoil/client/theme';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Column, IconButton, Row, Select} from '../../../components';
import {useAppNavigation} from '../../../navigation';
import {CustomerButton} from './CustomerButton';
import {SalePill} from './SalePill';

interface CheckoutBarProps {
  checkout: Checkout;
  onScan: () => void;
}

function PaymentControls(): ReactElement {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const {mode, modeOptions, setMode} = usePayment();
  return (
    <>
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
        icon={mode === 'upi' ? 'qr-code-outline' : 'calculator-outline'}
        label={t('payment.open')}
        onPress={() => navigation.navigate('Payment')}
      />
    </>
  );
}

export function CheckoutBar({
  checkout,
  onScan,
}: CheckoutBarProps): ReactElement {
  const {t} = useTranslation('billing');
  const hasLines = useAppSelector(state => selectCartLineCount(state) > 0);
  return (
    <Column gap="sm" style={styles.bar}>
      {checkout.notice && hasLines && <Banner {...checkout.notice} />}
      <Row gap="sm">
        <CustomerButton />
        {hasLines && <PaymentControls />}
      </Row>
      {hasLines ? (
        <SalePill
          icon="checkmark"
          label={t('complete')}
          isLoading={checkout.isCompleting}
          onPress={checkout.complete}
        />
      ) : (
        <SalePill
          icon="barcode-outline"
          label={t('scan.title')}
          onPress={onScan}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {paddingHorizontal: spacing.lg, paddingVertical: spacing.sm},
  modeSelect: {width: '34%'},
});
