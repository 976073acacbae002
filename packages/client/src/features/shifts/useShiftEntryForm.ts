import {compareDecimals, subtractDecimals} from '@counterfoil/domain/money';
import type {ShiftEntryKind} from '@counterfoil/domain/schemas';
import {
  createShiftEntryInputSchema,
  isCashCount,
  isCashWithdrawal,
  type ShiftEntryInput,
} from '@counterfoil/domain/shifts';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector, useCreateId} from '../../store';
import {useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {addShiftEntry} from '../outbox';
import {selectLatestShift} from './shiftSelectors';
import {useCountResultFormatter, type ShiftStatus} from './useShiftSummarizer';

export interface ShiftEntryFormProps {
  kind: ShiftEntryKind;
  onClose(): void;
  /** Called after onClose, once the entry is stored on the device. */
  onSaved?(): void;
}

interface ShiftEntryValues {
  amount: string;
  note: string;
}

interface ShiftEntryForm extends SubmitForm<ShiftEntryValues, ShiftEntryInput> {
  title: string;
  description: string;
  submitLabel: string;
  amountField: {label: string; hint: string | undefined};
  /** Null for the opening cash, which has no note. */
  noteField: {label: string; isOptional: boolean} | null;
  /** How the typed closing count compares with the expected cash. */
  countResult: ShiftStatus | null;
}

/** It needs no connection. */
export function useShiftEntryForm({
  kind,
  onClose,
  onSaved,
}: ShiftEntryFormProps): ShiftEntryForm {
  const {t} = useTranslation(['shifts', 'common']);
  const dispatch = useAppDispatch();
  const {formatMoney} = useFormatters();
  const formatCountResult = useCountResultFormatter();
  const [id] = useState(useCreateId());
  const {expectedCash = '0', countedCash: lastCount} =
    useAppSelector(selectLatestShift) ?? {};

  const schema = createShiftEntryInputSchema(kind).refine(
    ({amount}) =>
      !isCashWithdrawal(kind) || compareDecimals(amount, expectedCash) <= 0,
    {
      path: ['amount'],
      message: t('exceedsDrawer', {amount: formatMoney(expectedCash)}),
    },
  );
  const submitForm = useSubmitForm<ShiftEntryValues, ShiftEntryInput>({
    schema,
    defaultValues: {amount: '', note: ''},
    async onSubmit(input) {
      await dispatch(addShiftEntry({...input, id, kind}));
      onClose();
      onSaved?.();
    },
  });
  const amountText = useWatch({control: submitForm.control, name: 'amount'});
  const count =
    kind === 'close' && schema.safeParse({amount: amountText}).data?.amount;

  function getAmountHint(): string | undefined {
    if (kind !== 'open') {
      return t('expectedHint', {amount: formatMoney(expectedCash)});
    }
    return lastCount
      ? t('lastCountHint', {amount: formatMoney(lastCount)})
      : undefined;
  }

  const isCount = isCashCount(kind);
  return {
    ...submitForm,
    title: t(`forms.${kind}.title`),
    description: t(`forms.${kind}.description`),
    submitLabel: t(isCount ? `forms.${kind}.submit` : 'common:actions.save'),
    amountField: {
      label: t(isCount ? `entries.${kind}` : 'common:fields.amount'),
      hint: getAmountHint(),
    },
    noteField:
      kind === 'open'
        ? null
        : {
            label: t(isCount ? 'common:fields.note' : 'purpose'),
            isOptional: isCount,
          },
    countResult: count
      ? formatCountResult(subtractDecimals(count, expectedCash))
      : null,
  };
}
