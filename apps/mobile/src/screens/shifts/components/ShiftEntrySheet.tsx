import {useFormatters} from '@counterfoil/client/features/formatting';
import {
  useShiftEntryForm,
  type ShiftEntryFormProps,
} from '@counterfoil/client/features/shifts';
import type {ReactElement} from 'react';
import {
  AppText,
  Banner,
  DecimalField,
  FormSheet,
  TextField,
} from '../../../components';

export function ShiftEntrySheet(props: ShiftEntryFormProps): ReactElement {
  const {currencySymbol} = useFormatters();
  const form = useShiftEntryForm(props);
  const {control, noteField, countResult} = form;
  return (
    <FormSheet
      title={form.title}
      form={form}
      submitLabel={form.submitLabel}
      onClose={props.onClose}>
      <AppText color="secondaryText">{form.description}</AppText>
      <DecimalField
        {...form.amountField}
        autoFocus
        control={control}
        name="amount"
        prefix={currencySymbol}
      />
      {countResult && (
        <Banner tone={countResult.tone} message={countResult.label} />
      )}
      {noteField && (
        <TextField
          control={control}
          name="note"
          label={noteField.label}
          optional={noteField.isOptional}
        />
      )}
    </FormSheet>
  );
}
