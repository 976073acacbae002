import {
  useAdjustmentForm,
  type AdjustmentFormOptions,
} from '@counterfoil/client/features/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  DecimalField,
  FormSheet,
  SelectField,
  TextField,
} from '../../../components';

interface AdjustmentSheetProps extends Omit<AdjustmentFormOptions, 'onSaved'> {
  onClose: () => void;
}

export function AdjustmentSheet({
  item,
  listReason,
  onClose,
}: AdjustmentSheetProps): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const form = useAdjustmentForm({item, listReason, onSaved: onClose});
  const {control} = form;
  return (
    <FormSheet title={item.name} form={form} onClose={onClose}>
      {!listReason && (
        <SelectField
          control={control}
          name="reason"
          label={t('adjust.reason')}
          options={form.reasonOptions}
        />
      )}
      <DecimalField
        autoFocus
        control={control}
        name="qty"
        label={form.qtyLabel}
        hint={form.qtyHint}
        suffix={item.unit}
        onSubmitEditing={form.submit}
      />
      {form.hasBatchFields && (
        <>
          <TextField
            optional
            control={control}
            name="batchNo"
            label={t('items:fields.batchNo')}
            autoCapitalize="characters"
          />
          <DateField
            optional
            control={control}
            name="expiryDate"
            label={t('items:fields.expiryDate')}
          />
        </>
      )}
    </FormSheet>
  );
}
