import {createTextSchema} from '@counterfoil/domain/validation';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useSubmitForm, type SubmitForm} from '../../forms';
import {selectCartCustomer} from '../state/cartSelectors';
import {
  orderChanged,
  selectCart,
  type Order,
  type OrderKind,
} from '../state/cartSlice';
import {selectHeldBills} from '../state/heldBills';
import type {CartActions} from './useCartActions';

const MAX_NAME_LENGTH = 60;
const orderNameSchema = createTextSchema(MAX_NAME_LENGTH);

/** Titles add the word for "table" themselves, so "Table 4" is stored as "4". */
function removeLeadingWord(name: string, word: string): string {
  return name.toLowerCase().startsWith(`${word.toLowerCase()} `)
    ? name.slice(word.length).trim()
    : name;
}

/** Names the open cart as a held bill, a table or a quotation. A table or quotation stays open. */
export function useOrderForm(
  kind: OrderKind,
  {holdBill}: CartActions,
  onSaved: () => void,
): SubmitForm<Pick<Order, 'name'>> {
  const {t} = useTranslation('orders');
  const dispatch = useAppDispatch();
  const {order} = useAppSelector(selectCart);
  const customer = useAppSelector(selectCartCustomer);
  const {bills} = useAppSelector(selectHeldBills);
  const isTableFree = (name: string): boolean =>
    !bills.some(
      ({cart}) =>
        cart.order?.kind === 'table' &&
        cart.order.name?.toLowerCase() === name.toLowerCase(),
    );

  return useSubmitForm<Pick<Order, 'name'>>({
    schema: z.object({
      name:
        kind === 'table'
          ? orderNameSchema
              .overwrite(name => removeLeadingWord(name, t('table.title')))
              .refine(isTableFree, t('tableInUse'))
          : orderNameSchema.optional(),
    }),
    defaultValues: {
      name:
        kind === 'table'
          ? ''
          : (order?.name ?? customer?.name.slice(0, MAX_NAME_LENGTH) ?? ''),
    },
    onSubmit: async ({name}) => {
      dispatch(orderChanged({kind, name}));
      onSaved();
      if (kind === 'held') {
        holdBill();
      }
    },
  });
}
