import type {Discount} from '@counterfoil/domain/billing';
import * as z from 'zod';
import {useAppStore} from '../../../store';
import {useSubmitForm, type SubmitForm} from '../../forms';
import {billDiscountChanged, selectCart, type Cart} from '../state/cartSlice';
import {selectDiscountError} from '../state/checkoutSelectors';
import {useCartErrorMessage} from '../useCartErrorMessage';
import {BLANK_DISCOUNT, discountSchema} from './discountFields';

export function useBillDiscountForm(
  onSaved: () => void,
): SubmitForm<{discount: Discount}, Pick<Cart, 'discount'>> {
  const {dispatch, getState} = useAppStore();
  const getCartErrorMessage = useCartErrorMessage();
  const schema = z
    .object({discount: discountSchema})
    .transform(({discount = null}, context) => {
      const error = selectDiscountError(getState(), {
        ...selectCart(getState()),
        discount,
      });
      if (discount && error) {
        context.addIssue({
          code: 'custom',
          path: ['discount', 'value'],
          message: getCartErrorMessage(error),
        });
      }
      return {discount};
    });

  return useSubmitForm<{discount: Discount}, Pick<Cart, 'discount'>>({
    schema,
    defaultValues: {
      discount: selectCart(getState()).discount ?? BLANK_DISCOUNT,
    },
    onSubmit: async ({discount}) => {
      dispatch(billDiscountChanged(discount));
      onSaved();
    },
  });
}
