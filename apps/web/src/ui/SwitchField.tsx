import type {ReactElement} from 'react';
import {useController, type FieldValues} from 'react-hook-form';
import type {FormBinding} from './formFields';
import {Switch, type SwitchProps} from './Switch';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...switchProps
}: FormBinding<Values, Output> &
  Omit<SwitchProps, 'checked' | 'onChange'>): ReactElement {
  const {field} = useController({control, name});
  return (
    <Switch
      {...switchProps}
      checked={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
}
