import {
  useCartActions,
  type CartActions,
} from '@counterfoil/client/features/cart';
import {useConfirm, useToast} from '../../components';

export function useBillActions(): CartActions {
  return useCartActions({confirm: useConfirm(), showMessage: useToast()});
}
