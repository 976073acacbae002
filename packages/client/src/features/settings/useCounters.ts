import {counterSchema, type Counter} from '@counterfoil/domain/schemas';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useCreateId} from '../../store';
import {selectCounters} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {settingsApi} from './settingsApi';

type CounterValues = Pick<Counter, 'name' | 'active'>;

const counterValuesSchema = counterSchema.pick({name: true, active: true});

/** Edits counter, or creates one when it is null. */
export function useCounterForm(
  counter: Counter | null,
  onSaved: (counter: Counter) => void,
): SubmitForm<CounterValues> {
  const {t} = useTranslation('settings');
  const [newId] = useState(useCreateId());
  const counterCount = useAppSelector(selectCounters).length;
  const [createCounter] = settingsApi.useCreateCounterMutation();
  const [updateCounter] = settingsApi.useUpdateCounterMutation();
  return useSubmitForm<CounterValues>({
    schema: counterValuesSchema,
    defaultValues: {
      name:
        counter?.name ?? t('counters.defaultName', {number: counterCount + 1}),
      active: counter?.active ?? true,
    },
    onSubmit: async ({name, active}) => {
      const request = counter
        ? updateCounter({id: counter.id, name, active})
        : createCounter({id: newId, name});
      onSaved(await request.unwrap());
    },
  });
}
