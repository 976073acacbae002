import {sumPaymentsByMode} from '@counterfoil/domain/billing';
import type {BillDetail} from '@counterfoil/domain/bills';
import {
  isNegative,
  isPositive,
  negateDecimal,
  subtractDecimals,
} from '@counterfoil/domain/money';
import {
  createRefunds,
  getDefaultRefundMode,
  listRefundModes,
  returnReasonSchema,
  type RefundMode,
} from '@counterfoil/domain/returns';
import type {Payment} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector, useCreateId} from '../../store';
import {listTotals, useViewContext} from '../bills';
import {startExchange} from '../cart';
import {selectCustomerById} from '../catalog';
import {useFormatters, type LabeledValue} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {commitCreditNote} from '../outbox';
import {useShiftGuard, type ShiftEntryFormProps} from '../shifts';
import type {Choice} from './choice';
import {useReturnLines, type ReturnLines} from './useReturnLines';

const OUTCOMES = ['refund', 'exchange'] as const;
type Outcome = (typeof OUTCOMES)[number];

const COMMON_REASONS = ['damaged', 'wrongItem', 'notNeeded'] as const;

export interface ReturnHandlers {
  /** The credit note is stored on the device. */
  onRefunded(creditNoteId: string): void;
  /** The return is attached to the open cart, and is stored when that sale completes. */
  onExchangeStarted(): void;
}

interface ReturnForm
  extends
    SubmitForm<{reason: string}>,
    Pick<ReturnLines, 'lines' | 'bulkAction'> {
  commonReasons: {label: string; fillReason(): void}[];
  outcome: Choice<Outcome>;
  refundMode: Choice<RefundMode>;
  /** The totals and, when the refund is split, its parts. Empty while nothing is selected. */
  totals: LabeledValue[];
  /** What an exchange does next, or how the refund bears on the customer's balance. */
  hint: string | null;
  submitLabel: string;
  shiftPrompt: ShiftEntryFormProps | null;
}

function useBalanceHint(bill: BillDetail, refunds: Payment[]): string | null {
  const {t} = useTranslation('returns');
  const {formatMoney} = useFormatters();
  const customer = useAppSelector(state =>
    selectCustomerById(state, bill.customerId),
  );
  if (!customer || refunds.length === 0) {
    return null;
  }
  const {name} = customer;
  const creditAmount = sumPaymentsByMode(refunds, 'credit');
  const balance = subtractDecimals(customer.balance, creditAmount);
  if (!isPositive(creditAmount)) {
    return isPositive(balance)
      ? t('balance.owes', {name, amount: formatMoney(balance)})
      : null;
  }
  return isNegative(balance)
    ? t('balance.advanceAfter', {
        name,
        amount: formatMoney(negateDecimal(balance)),
      })
    : t('balance.owesAfter', {name, amount: formatMoney(balance)});
}

/** It needs no connection. */
export function useReturnForm(
  bill: BillDetail,
  {onRefunded, onExchangeStarted}: ReturnHandlers,
): ReturnForm {
  const {t} = useTranslation(['returns', 'common']);
  const dispatch = useAppDispatch();
  const context = useViewContext(bill);
  const {shiftPrompt, ensureShift} = useShiftGuard(submit);
  const [creditNoteId] = useState(useCreateId());
  const [outcome, setOutcome] = useState<Outcome>('refund');
  const balance = useAppSelector(
    state => selectCustomerById(state, bill.customerId)?.balance,
  );
  const [chosenMode, setRefundMode] = useState<RefundMode>();
  const refundModes = listRefundModes(bill, balance);
  const refundMode =
    refundModes.find(mode => mode === chosenMode) ??
    getDefaultRefundMode(bill, balance);
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);
  const {lines, calculatedReturn, hasSelection, bulkAction} =
    useReturnLines(bill);
  const refunds = createRefunds(
    bill,
    calculatedReturn.grandTotal,
    refundMode,
    balance,
  );
  const balanceHint = useBalanceHint(bill, refunds);
  const isExchange = outcome === 'exchange';

  const invalidLine = lines.find(({error}) => error);
  const selectionError = hasSelection
    ? invalidLine && `${invalidLine.name}: ${invalidLine.error}`
    : t('errors.noSelection');

  const submitForm = useSubmitForm<{reason: string}>({
    schema: returnReasonSchema,
    defaultValues: {reason: ''},
    async onSubmit({reason}) {
      const creditNote = {
        ...calculatedReturn,
        id: creditNoteId,
        billId: bill.id,
        customerId: bill.customerId,
        reason,
        refunds,
      };
      if (isExchange) {
        dispatch(startExchange(bill, creditNote));
        onExchangeStarted();
      } else if (ensureShift()) {
        await dispatch(commitCreditNote({selectDraft: () => creditNote}));
        onRefunded(creditNoteId);
      }
    },
  });

  async function submit(): Promise<void> {
    setIsSubmitAttempted(true);
    if (!selectionError) {
      await submitForm.submit();
    }
  }

  const splitRefunds = isExchange || refunds.length < 2 ? [] : refunds;
  return {
    ...submitForm,
    submit,
    isDirty: submitForm.isDirty || hasSelection,
    errorMessage:
      (isSubmitAttempted && selectionError) || submitForm.errorMessage,
    lines,
    bulkAction,
    commonReasons: COMMON_REASONS.map(reason => {
      const label = t(`reasons.${reason}`);
      return {
        label,
        fillReason: () =>
          submitForm.form.setValue('reason', label, {shouldValidate: true}),
      };
    }),
    outcome: {
      label: t('fields.outcome'),
      options: OUTCOMES.map(value => ({value, label: t(`outcomes.${value}`)})),
      value: outcome,
      onChange: setOutcome,
    },
    refundMode: {
      label: t(isExchange ? 'fields.differenceMode' : 'fields.refundMode'),
      options: refundModes.map(value => ({
        value,
        label: t(value === 'asPaid' ? value : `common:paymentModes.${value}`),
      })),
      value: refundMode,
      onChange: setRefundMode,
    },
    totals: hasSelection
      ? [
          ...listTotals(calculatedReturn, context),
          ...splitRefunds.map(({mode, amount}) => ({
            label: t(`refunds.${mode}`),
            value: context.formatAmount(amount),
          })),
        ]
      : [],
    hint: isExchange ? t('exchangeHint') : balanceHint,
    submitLabel: t(`submit.${outcome}`, {
      amount: context.formatMoney(calculatedReturn.grandTotal),
    }),
    shiftPrompt,
  };
}
