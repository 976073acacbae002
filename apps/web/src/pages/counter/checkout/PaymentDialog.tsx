import {
  selectCartCustomer,
  usePayment,
  type Checkout,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import clsx from 'clsx';
import {
  memo,
  useId,
  useRef,
  type KeyboardEvent,
  type ReactElement,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoBookOutline,
  IoCardOutline,
  IoCashOutline,
  IoCheckmark,
  IoPieChartOutline,
  IoQrCodeOutline,
} from 'react-icons/io5';
import {useShortcuts} from '../../../hooks/useShortcuts';
import {
  Banner,
  Button,
  Dialog,
  FieldGrid,
  Form,
  SegmentedControl,
} from '../../../ui';
import {UpiQrCode} from '../../delivery';
import {KeyLegend} from '../KeyLegend';
import {AmountDue} from './AmountDue';
import {CustomerField} from './CustomerField';
import {Figure} from './Figure';
import {PaymentAmountField} from './PaymentAmountField';

const MODE_ICONS = {
  cash: IoCashOutline,
  card: IoCardOutline,
  upi: IoQrCodeOutline,
  credit: IoBookOutline,
  split: IoPieChartOutline,
};

interface PaymentDialogProps {
  notice: Checkout['notice'];
  isSaving: boolean;
  onComplete: Checkout['complete'];
  onClose: () => void;
}

/** The Enter that opened the dialog must not complete the bill when it is held down. */
function preventRepeatedEnter(event: KeyboardEvent): void {
  if (event.key === 'Enter' && event.repeat) {
    event.preventDefault();
  }
}

export const PaymentDialog = memo(function PaymentDialog({
  notice,
  isSaving,
  onComplete,
  onClose,
}: PaymentDialogProps): ReactElement {
  const {t} = useTranslation('billing');
  const formId = useId();
  const completeButtonRef = useRef<HTMLButtonElement>(null);
  const hasCustomer = useAppSelector(selectCartCustomer) !== null;
  const {
    needsPayment,
    mode,
    modeOptions,
    setMode,
    fields,
    balance,
    upiPayment,
    usesCredit,
    reminder,
  } = usePayment();
  const needsCustomer = mode === 'credit' && usesCredit && !hasCustomer;

  function stepMode(step: number): void {
    const index = modeOptions.findIndex(({value}) => value === mode);
    setMode(modeOptions.at((index + step) % modeOptions.length)?.value ?? mode);
  }
  useShortcuts(
    {ArrowUp: () => stepMode(-1), ArrowDown: () => stepMode(1)},
    'dialog',
  );

  // Keying by mode remounts the controls, so that autoFocus moves to the first one that the mode needs.
  const footer = (
    <>
      {notice && (
        <div className="w-full">
          <Banner tone={notice.tone}>{notice.message}</Banner>
        </div>
      )}
      {needsPayment && (
        <KeyLegend keys={['↑', '↓']} label={t('payment.mode')} />
      )}
      <Button
        key={mode}
        ref={completeButtonRef}
        autoFocus={fields.length === 0 && !needsCustomer}
        type="submit"
        form={formId}
        variant="primary"
        size="large"
        icon={IoCheckmark}
        shortcut="Enter"
        isLoading={isSaving}
        className="ml-auto">
        {t('complete')}
      </Button>
    </>
  );

  return (
    <div className="contents" onKeyDown={preventRepeatedEnter}>
      <Dialog title={t('payment.title')} footer={footer} onClose={onClose}>
        <div className="flex justify-between gap-4 rounded-card bg-background px-5 py-4">
          <AmountDue />
          {balance && (
            <Figure
              {...balance}
              className={clsx(
                'text-right',
                balance.isSettled ? 'text-success' : 'text-warning',
              )}
            />
          )}
        </div>
        {needsPayment && (
          <SegmentedControl
            label={t('payment.mode')}
            options={modeOptions.map(option => ({
              ...option,
              icon: MODE_ICONS[option.value],
            }))}
            value={mode}
            onChange={setMode}
            className="min-h-12 w-full max-sm:*:flex-col max-sm:*:gap-0 max-sm:*:px-1"
          />
        )}
        <div className={clsx(needsPayment && 'sm:min-h-44')}>
          <Form key={mode} id={formId} onSubmit={onComplete}>
            {fields.length > 0 && (
              <FieldGrid>
                {fields.map((field, index) => (
                  <PaymentAmountField
                    key={field.mode}
                    field={field}
                    autoFocus={index === 0}
                  />
                ))}
              </FieldGrid>
            )}
            {usesCredit && (
              <CustomerField
                scope="dialog"
                autoFocus={needsCustomer}
                onSelected={() => completeButtonRef.current?.focus()}
              />
            )}
            {upiPayment && <UpiQrCode {...upiPayment} />}
            {reminder && <Banner>{reminder}</Banner>}
          </Form>
        </div>
      </Dialog>
    </div>
  );
});
