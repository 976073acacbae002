import {customerChanged} from '@counterfoil/client/features/cart';
import {useAppDispatch} from '@counterfoil/client/store';
import {useOpenForResult} from '../../navigation';

/** Returns a function that opens the customer picker and puts its result on the cart. */
export function useCustomerChooser(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const openForResult = useOpenForResult();
  return async () => {
    const customer = await openForResult('CustomerPicker');
    if (customer) {
      dispatch(customerChanged(customer.id));
    }
  };
}
