import {
  useCartActions,
  type CartActions,
} from '@counterfoil/client/features/cart';
import {useConfirm, useToast} from '../../../ui';

export function useCounterActions(): CartActions {
  const showToast = useToast();
  return useCartActions({
    confirm: useConfirm(),
    showMessage: (message, tone) => showToast(message, {tone}),
  });
}
