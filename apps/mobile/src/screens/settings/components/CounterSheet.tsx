import {useCounterForm} from '@counterfoil/client/features/settings';
import type {Counter} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, RowGroup, SwitchField, TextField} from '../../../components';

interface CounterSheetProps {
  /** Null creates a counter. */
  counter: Counter | null;
  onClose: () => void;
  onSaved?: (counter: Counter) => void;
}

export function CounterSheet({
  counter,
  onClose,
  onSaved,
}: CounterSheetProps): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const form = useCounterForm(counter, savedCounter => {
    onClose();
    onSaved?.(savedCounter);
  });
  return (
    <FormSheet
      title={t(counter ? 'counters.edit' : 'counters.add')}
      form={form}
      onClose={onClose}>
      <TextField
        control={form.control}
        name="name"
        label={t('counters.name')}
        autoCapitalize="words"
        selectTextOnFocus
        onSubmitEditing={form.submit}
      />
      {counter && (
        <RowGroup>
          <SwitchField
            control={form.control}
            name="active"
            label={t('common:states.active')}
            hint={t('counters.activeHint')}
          />
        </RowGroup>
      )}
    </FormSheet>
  );
}
