import {hasCapability} from '@counterfoil/domain/capabilities';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../store';
import {useCurrentStore} from '../../catalog';
import {useFormatters} from '../../formatting';
import {
  selectCart,
  selectHasOpenBill,
  type OrderKind,
} from '../state/cartSlice';
import {selectHeldBills} from '../state/heldBills';

interface CartStatus {
  hasOpenBill: boolean;
  order: {kind: OrderKind; title: string} | null;
  /** True when the open cart can become a table or a quotation. */
  canStartOrder: boolean;
  exchangeText: string | null;
  heldBillCount: number;
  heldBillsTitle: string;
}

export function useCartStatus(): CartStatus {
  const {t} = useTranslation(['orders', 'billing']);
  const {formatMoney} = useFormatters();
  const hasOpenOrders = hasCapability(useCurrentStore(), 'openOrders');
  const order = useAppSelector(state => selectCart(state).order);
  const pendingReturn = useAppSelector(
    state => selectCart(state).pendingReturn,
  );
  const isPlainBill = !pendingReturn && (!order || order.kind === 'held');
  return {
    hasOpenBill: useAppSelector(selectHasOpenBill),
    order: order && {
      kind: order.kind,
      title: order.name
        ? t(`${order.kind}.named`, {name: order.name})
        : t(`${order.kind}.title`),
    },
    canStartOrder: hasOpenOrders && isPlainBill,
    exchangeText:
      pendingReturn &&
      t('billing:exchange', {
        billNo: pendingReturn.billNo,
        amount: formatMoney(pendingReturn.creditNote.grandTotal),
      }),
    heldBillCount: useAppSelector(state => selectHeldBills(state).bills.length),
    heldBillsTitle: t(hasOpenOrders ? 'openOrders' : 'heldBills'),
  };
}
