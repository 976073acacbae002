import {isEqualDecimal} from '@counterfoil/domain/money';
import {stockMoveSchema, type Item} from '@counterfoil/domain/schemas';
import {
  COUNT_REASONS,
  getEnteredQty,
  type CountReason,
} from '@counterfoil/domain/stock';
import {stockLevelSchema} from '@counterfoil/domain/validation';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useAppDispatch, useAppSelector} from '../../store';
import {useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import {useItem} from '../items';
import type {SelectOption} from '../settings';
import {countEntrySet} from './countSlice';
import {
  createAdjustment,
  saveAdjustments,
  selectCountEntry,
} from './countThunks';

const adjustmentFormSchema = stockMoveSchema
  .pick({batchNo: true, expiryDate: true})
  .extend({reason: z.enum(COUNT_REASONS), qty: stockLevelSchema});
type AdjustmentValues = z.infer<typeof adjustmentFormSchema>;

export interface AdjustmentFormOptions {
  item: Item;
  /** Edits the item's entry in the list of this reason. Absent, the stock changes at once. */
  listReason?: CountReason;
  onSaved(): void;
}

interface AdjustmentForm extends SubmitForm<AdjustmentValues> {
  reasonOptions: SelectOption<CountReason>[];
  qtyLabel: string;
  qtyHint: string;
  hasBatchFields: boolean;
}

export function useAdjustmentForm({
  item,
  listReason,
  onSaved,
}: AdjustmentFormOptions): AdjustmentForm {
  const {t} = useTranslation('stock');
  const {formatQty} = useFormatters();
  const dispatch = useAppDispatch();
  // A sale can arrive while the form is open.
  const {id: itemId, stockQty} = useItem(item.id) ?? item;
  const listed = useAppSelector(
    state => listReason && selectCountEntry(state, listReason, itemId),
  );

  const submitForm = useSubmitForm<AdjustmentValues>({
    schema: adjustmentFormSchema,
    defaultValues: {
      reason: listReason ?? 'count',
      qty: listed ? getEnteredQty(listed) : '',
      batchNo: listed?.batchNo ?? '',
      expiryDate: listed?.expiryDate ?? '',
    },
    async onSubmit({reason, qty, ...batch}) {
      // Saving the listed qty again is not a new count.
      const earlier =
        listed && isEqualDecimal(qty, getEnteredQty(listed))
          ? listed
          : undefined;
      const entry = {
        ...dispatch(
          createAdjustment(reason, {id: itemId, stockQty}, qty, earlier),
        ),
        ...batch,
      };
      if (listReason) {
        dispatch(countEntrySet({reason, entry}));
      } else {
        // This count replaces an earlier one that is still in the list.
        await dispatch(
          saveAdjustments(reason, [entry], reason === 'count' ? [itemId] : []),
        );
      }
      onSaved();
    },
  });
  const reason = submitForm.form.watch('reason');

  return {
    ...submitForm,
    reasonOptions: COUNT_REASONS.map(value => ({
      value,
      label: t(`reasons.${value}`),
    })),
    qtyLabel: t(`qtyLabels.${reason}`),
    qtyHint: t('adjust.inRecords', {qty: formatQty(stockQty, item.unit)}),
    hasBatchFields: reason === 'production' && item.stockTracking === 'batch',
  };
}
