import {createCustomerFieldSchemas} from '@counterfoil/domain/customers';
import {
  voidGapSchema,
  type NumberGap,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import {hsnSchema, type Customer, type Item} from '@counterfoil/domain/schemas';
import {z} from 'zod';
import {useAppDispatch} from '../../store';
import {useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {saveCustomer, saveItem} from '../outbox';
import {gstApi} from './gstApi';

/** A finding that one typed value fixes. */
export type Fix =
  | {kind: 'missingHsn'; item: Item}
  | {kind: 'buyerGstin'; customer: Customer}
  | {kind: 'numberGap'; gap: NumberGap; period: ReturnPeriod};

interface FixValues {
  value?: string | null;
}

export function useFixForm(
  fix: Fix,
  onSaved: () => void,
): SubmitForm<FixValues> {
  const dispatch = useAppDispatch();
  const [voidNumberGap] = gstApi.useVoidNumberGapMutation();
  const valueSchemas = {
    missingHsn: hsnSchema,
    buyerGstin: createCustomerFieldSchemas(useCurrentStore()).taxId,
    numberGap: voidGapSchema.shape.reason,
  };

  function saveValue(value: string): Promise<unknown> {
    switch (fix.kind) {
      case 'missingHsn':
        return dispatch(saveItem({...fix.item, hsn: value}));
      case 'buyerGstin':
        return dispatch(saveCustomer({...fix.customer, taxId: value || null}));
      case 'numberGap':
        return voidNumberGap({
          ...fix.gap,
          period: fix.period,
          reason: value,
        }).unwrap();
    }
  }

  return useSubmitForm<FixValues>({
    schema: z.object({value: valueSchemas[fix.kind]}),
    defaultValues: {value: fix.kind === 'buyerGstin' ? fix.customer.taxId : ''},
    async onSubmit({value}) {
      await saveValue(value ?? '');
      onSaved();
    },
  });
}
