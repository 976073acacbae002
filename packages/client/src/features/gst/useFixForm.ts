import {createCustomerFieldSchemas} from '@counterfoil/domain/customers';
import {
  voidGapSchema,
  type NumberGap,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import {hsnSchema, type Customer, type Item} from '@counterfoil/domain/schemas';
import * as z from 'zod';
import {useAppDispatch} from '../../store';
import {useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {saveCustomer, saveItem} from '../outbox';
import {gstApi} from './gstApi';

/** A fault of the return that one typed value fixes. */
export type Fix =
  | {kind: 'missingHsn'; item: Item}
  | {kind: 'wrongHsn'; item: Item; period: ReturnPeriod}
  | {kind: 'buyerGstin'; customer: Customer}
  | {kind: 'numberGap'; gap: NumberGap; period: ReturnPeriod};

interface FixValues {
  value?: string | null;
}

function getDefaultValue(fix: Fix): FixValues['value'] {
  switch (fix.kind) {
    case 'wrongHsn':
      return fix.item.hsn;
    case 'buyerGstin':
      return fix.customer.taxId;
    default:
      return '';
  }
}

export function useFixForm(
  fix: Fix,
  onSaved: () => void,
): SubmitForm<FixValues> {
  const dispatch = useAppDispatch();
  const [voidNumberGap] = gstApi.useVoidNumberGapMutation();
  const [correctHsn] = gstApi.useCorrectHsnMutation();
  const valueSchemas = {
    missingHsn: hsnSchema,
    wrongHsn: hsnSchema,
    buyerGstin: createCustomerFieldSchemas(useCurrentStore()).taxId,
    numberGap: voidGapSchema.shape.reason,
  };

  async function saveValue(value: string): Promise<unknown> {
    switch (fix.kind) {
      case 'missingHsn':
        return dispatch(saveItem({...fix.item, hsn: value}));
      case 'wrongHsn':
        await correctHsn({
          period: fix.period,
          itemId: fix.item.id,
          hsn: value,
        }).unwrap();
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
    defaultValues: {value: getDefaultValue(fix)},
    async onSubmit({value}) {
      await saveValue(value ?? '');
      onSaved();
    },
  });
}
