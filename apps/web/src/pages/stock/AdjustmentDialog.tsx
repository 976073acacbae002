import {
  useAdjustmentForm,
  type AdjustmentFormOptions,
} from '@counterfoil/client/features/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  DecimalField,
  FieldGrid,
  FormDialog,
  SelectField,
  TextField,
} from '../../ui';

interface AdjustmentDialogProps extends Omit<AdjustmentFormOptions, 'onSaved'> {
  onClose: () => void;
}

export function AdjustmentDialog({
  onClose,
  ...options
}: AdjustmentDialogProps): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const form = useAdjustmentForm({...options, onSaved: onClose});
  const {control} = form;
  return (
    <FormDialog
      size="small"
      title={t(
        options.listReason ? `reasons.${options.listReason}` : 'adjust.title',
      )}
      description={options.item.name}
      formState={form}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={onClose}>
      {!options.listReason && (
        <SelectField
          control={control}
          name="reason"
          label={t('adjust.reason')}
          options={form.reasonOptions}
        />
      )}
      <DecimalField
        control={control}
        name="qty"
        label={form.qtyLabel}
        hint={form.qtyHint}
      />
      {form.hasBatchFields && (
        <FieldGrid>
          <TextField
            isOptional
            control={control}
            name="batchNo"
            label={t('items:fields.batchNo')}
          />
          <DateField
            isOptional
            control={control}
            name="expiryDate"
            label={t('items:fields.expiryDate')}
          />
        </FieldGrid>
      )}
    </FormDialog>
  );
}
