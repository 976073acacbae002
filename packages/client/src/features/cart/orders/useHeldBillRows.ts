import {calculateTicketLines} from '@counterfoil/domain/cart';
import {useTranslation} from 'react-i18next';
import {useAppSelector, useAppStore} from '../../../store';
import {useFormatters} from '../../formatting';
import {selectCustomerOfCart, selectLinesOfCart} from '../state/cartSelectors';
import type {OrderKind} from '../state/cartSlice';
import {selectHeldBills} from '../state/heldBills';
import {priceCart} from '../state/priceCart';

const PREVIEW_LINE_COUNT = 5;

export interface HeldBillRow {
  id: string;
  kind: OrderKind;
  title: string;
  details: string;
  /** The first item names, which tell unnamed bills apart. */
  preview: string;
  total: string;
  needsTicket: boolean;
}

export function useHeldBillRows(): HeldBillRow[] {
  const {t} = useTranslation(['orders', 'billing']);
  const {formatMoney, formatShortDate, formatTime} = useFormatters();
  const {bills} = useAppSelector(selectHeldBills);
  const state = useAppStore().getState();

  return bills.map(({id, heldAt, cart}) => {
    const kind = cart.order?.kind ?? 'held';
    const name = cart.order?.name ?? selectCustomerOfCart(state, cart)?.name;
    const {lines, grandTotal} = priceCart(
      selectLinesOfCart(state, cart),
      cart.discount,
    );
    return {
      id,
      kind,
      title: name ? t(`${kind}.named`, {name}) : t(`${kind}.title`),
      details: `${t('billing:itemCount', {count: lines.length})} · ${formatShortDate(heldAt)}, ${formatTime(heldAt)}`,
      preview: lines
        .slice(0, PREVIEW_LINE_COUNT)
        .map(line => line.name)
        .join(', '),
      total: formatMoney(grandTotal),
      needsTicket:
        kind === 'table' &&
        calculateTicketLines(lines, cart.ticketedLines).length > 0,
    };
  });
}
