import {
  useAmountDue,
  useCheckout,
  usePayment,
  type PaymentFigure,
} from '@counterfoil/client/features/cart';
import {useFormatters} from '@counterfoil/client/features/formatting';
import {spacing} from '@counterfoil/client/theme';
import type {PaymentMode} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Banner,
  BottomSheet,
  Button,
  Card,
  Column,
  Row,
  Screen,
  SegmentedControl,
} from '../../components';
import type {ColorName} from '../../context/ThemeContext';
import {useDeferredScreenUpdates, type ScreenProps} from '../../navigation';
import {UpiQrCode} from '../delivery';
import {ShiftEntrySheet} from '../shifts';
import {CustomerButton} from './components/CustomerButton';
import {CustomerDues} from './components/CustomerDues';
import {Keypad} from './components/Keypad';
import {PaymentAmounts} from './components/PaymentAmounts';
import {useCustomerChooser} from './useCustomerChooser';

const MODE_ICONS = {
  cash: 'cash-outline',
  card: 'card-outline',
  upi: 'qr-code-outline',
  credit: 'book-outline',
  split: 'pie-chart-outline',
} as const;

function Figure({
  label,
  value,
  color,
}: PaymentFigure & {color?: ColorName}): ReactElement {
  return (
    <Column
      flex
      gap="none"
      align="center"
      accessible
      aria-label={`${label}: ${value}`}>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText
        variant="display"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {value}
      </AppText>
    </Column>
  );
}

export function PaymentScreen({
  navigation,
}: ScreenProps<'Payment'>): ReactElement {
  const {t} = useTranslation('billing');
  const {formatMoney} = useFormatters();
  const chooseCustomer = useCustomerChooser();
  const amountDue = useAmountDue();
  const {
    mode,
    modeOptions,
    setMode,
    fields,
    balance,
    upiPayment,
    usesCredit,
    reminder,
  } = usePayment();
  const [activeMode, setActiveMode] = useState<PaymentMode>('cash');
  const activeField =
    fields.find(field => field.mode === activeMode) ?? fields[0];
  const {complete, isCompleting, showsSpinner, notice, shiftPrompt} =
    useCheckout({
      onCompleted: sale => navigation.replace('BillDone', sale),
      onRefused(error) {
        if (error.code === 'creditNeedsCustomer') {
          chooseCustomer();
        }
      },
    });
  useDeferredScreenUpdates(isCompleting);

  // The keypad leaves no room for the QR code of a split, so that opens in a sheet.
  const [isQrSheetOpen, setIsQrSheetOpen] = useState(false);
  const splitUpiPayment =
    mode === 'split' && balance?.isSettled !== false ? upiPayment : null;
  const completeButton = (
    <Button
      icon="checkmark"
      label={t('complete')}
      isLoading={showsSpinner}
      onPress={() => {
        setIsQrSheetOpen(false);
        void complete();
      }}
    />
  );

  return (
    <Screen
      title={t('payment.title')}
      footer={
        <>
          {notice && <Banner {...notice} />}
          {activeField && (
            <Keypad
              text={activeField.text}
              onChangeText={activeField.setText}
            />
          )}
          {splitUpiPayment ? (
            <Button
              icon="qr-code-outline"
              label={t('payment.showQr')}
              isLoading={showsSpinner}
              onPress={() => setIsQrSheetOpen(true)}
            />
          ) : (
            completeButton
          )}
        </>
      }>
      <Column gap="sm">
        <Card style={styles.figures}>
          <Figure {...amountDue} />
          {balance && (
            <Figure
              {...balance}
              color={balance.isSettled ? 'successText' : 'warningText'}
            />
          )}
        </Card>
        <SegmentedControl
          options={modeOptions.map(option => ({
            ...option,
            icon: MODE_ICONS[option.value],
          }))}
          value={mode}
          onChange={setMode}
        />
        {activeField && (
          <PaymentAmounts
            fields={fields}
            activeField={activeField}
            onActivate={field => setActiveMode(field.mode)}
          />
        )}
        {mode === 'upi' && upiPayment && <UpiQrCode {...upiPayment} />}
        {reminder !== null && <Banner message={reminder} />}
        {usesCredit && (
          <>
            <Row>
              <CustomerButton />
            </Row>
            <CustomerDues />
          </>
        )}
      </Column>
      {isQrSheetOpen && splitUpiPayment && (
        <BottomSheet
          title={t('payment.upiPart', {
            amount: formatMoney(splitUpiPayment.amount),
          })}
          footer={completeButton}
          onClose={() => setIsQrSheetOpen(false)}>
          <UpiQrCode {...splitUpiPayment} />
        </BottomSheet>
      )}
      {shiftPrompt && <ShiftEntrySheet {...shiftPrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  figures: {flexDirection: 'row', paddingVertical: spacing.md},
});
