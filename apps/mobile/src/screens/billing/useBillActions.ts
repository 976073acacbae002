import {
  useCartActions,
  type CartActions,
} from '@counterfoil/client/features/cart';
import {useConfirm, useToast} from '../../components';
import {useDocumentOutput} from '../delivery';

export function useBillActions(): CartActions {
  const {canPrint, print, sendWhatsApp} = useDocumentOutput();
  return useCartActions({
    confirm: useConfirm(),
    showMessage: useToast(),
    outputTicket: canPrint ? print : sendWhatsApp,
  });
}
