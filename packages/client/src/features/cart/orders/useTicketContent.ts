import type {OrderedQty} from '@counterfoil/domain/cart';
import {isNegative} from '@counterfoil/domain/money';
import type {DocumentContent} from '@counterfoil/domain/receipt';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../../store';
import {useFormatters} from '../../formatting';
import {getCurrentTime} from '../../session';
import type {Order} from '../state/cartSlice';

/** Resolves to true once the ticket is printed or sent. */
export type OutputTicket = (content: DocumentContent) => Promise<boolean>;

/** Returns a function that describes a kitchen ticket. A negative qty is a cancellation. */
export function useTicketContent(): (
  order: Order | null,
  lines: readonly OrderedQty[],
) => DocumentContent {
  const {t} = useTranslation('orders');
  const {formatQty, formatDateTime} = useFormatters();
  const dispatch = useAppDispatch();
  return (order, lines) => {
    const rows = lines.map(({name, qty, unit}) => ({
      label: isNegative(qty) ? t('ticket.cancelled', {name}) : name,
      value: formatQty(qty, unit),
      isEmphasized: true,
    }));
    return {
      title: t('ticket.title'),
      issuer: {name: t('table.named', {name: order?.name}), details: []},
      fields: [
        {
          label: t('ticket.time'),
          value: formatDateTime(dispatch(getCurrentTime())),
        },
      ],
      sections: [{rows}],
    };
  };
}
