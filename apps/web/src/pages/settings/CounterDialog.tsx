import {useCounterForm} from '@counterfoil/client/features/settings';
import type {Counter} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormDialog, SwitchField, TextField} from '../../ui';

interface CounterDialogProps {
  /** Null creates a counter. */
  counter: Counter | null;
  onClose: () => void;
}

export function CounterDialog({
  counter,
  onClose,
}: CounterDialogProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {control, submit, errorMessage, ...formState} = useCounterForm(
    counter,
    onClose,
  );
  return (
    <FormDialog
      title={t(counter ? 'counters.edit' : 'counters.add')}
      size="small"
      formState={formState}
      errorMessage={errorMessage}
      onSubmit={submit}
      onClose={onClose}>
      <TextField control={control} name="name" label={t('counters.name')} />
      {counter && (
        <SwitchField
          control={control}
          name="active"
          label={t('common:states.active')}
          hint={t('counters.activeHint')}
        />
      )}
    </FormDialog>
  );
}
