import {
  useCartActions,
  type CartActions,
} from '@counterfoil/client/features/cart';
import {usePrintSettings} from '@counterfoil/client/features/delivery';
import {usePrint} from '../../../printing';
import {useConfirm, useToast} from '../../../ui';

export function useCounterActions(): CartActions {
  const showToast = useToast();
  const print = usePrint();
  const [{browserPaper}] = usePrintSettings();
  return useCartActions({
    confirm: useConfirm(),
    showMessage: (message, tone) => showToast(message, {tone}),
    async outputTicket(content) {
      // The print layouts are not part of the counter's first load.
      const {renderDocument} = await import('../../delivery/renderDocument');
      await print(renderDocument(content, browserPaper), browserPaper);
      return true;
    },
  });
}
