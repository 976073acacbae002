import {
  useShiftEntryForm,
  type ShiftEntryFormProps,
} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {Banner, DecimalField, FormDialog, TextField} from '../../ui';

export function ShiftEntryDialog(props: ShiftEntryFormProps): ReactElement {
  const form = useShiftEntryForm(props);
  const {control, amountField, noteField, countResult} = form;
  return (
    <FormDialog
      size="small"
      title={form.title}
      description={form.description}
      formState={form}
      submitLabel={form.submitLabel}
      errorMessage={form.errorMessage}
      onSubmit={form.submit}
      onClose={props.onClose}>
      <DecimalField {...amountField} control={control} name="amount" />
      {countResult && (
        <Banner tone={countResult.tone} title={countResult.label} />
      )}
      {noteField && <TextField {...noteField} control={control} name="note" />}
    </FormDialog>
  );
}
