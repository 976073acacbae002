import {calculateTicketLines} from '@counterfoil/domain/cart';
import {isNegative} from '@counterfoil/domain/money';
import type {DocumentContent} from '@counterfoil/domain/receipt';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../store';
import {useFormatters} from '../../formatting';
import {getCurrentTime} from '../../session';
import {selectPricedCart} from '../state/cartSelectors';
import {selectCart} from '../state/cartSlice';
import {recordTicketedLines} from '../state/heldBills';

interface KitchenTicket {
  label: string;
  /** True when a line has changed since the last ticket. */
  hasNewLines: boolean;
  isSending: boolean;
  sendTicket(): Promise<void>;
}

/** The lines count as sent only when outputTicket resolves to true. */
export function useKitchenTicket(
  outputTicket: (content: DocumentContent) => Promise<boolean>,
): KitchenTicket {
  const {t} = useTranslation('orders');
  const {formatQty, formatDateTime} = useFormatters();
  const dispatch = useAppDispatch();
  const {order, ticketedLines} = useAppSelector(selectCart);
  const lines = calculateTicketLines(
    useAppSelector(selectPricedCart).lines,
    ticketedLines,
  );
  const [isSending, setIsSending] = useState(false);

  function describeTicket(): DocumentContent {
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
  }

  async function sendTicket(): Promise<void> {
    if (isSending || lines.length === 0) {
      return;
    }
    setIsSending(true);
    if (await outputTicket(describeTicket())) {
      dispatch(recordTicketedLines(order, lines));
    }
    setIsSending(false);
  }

  const hasNewLines = lines.length > 0;
  return {
    label: hasNewLines
      ? t('ticket.send', {lineCount: lines.length})
      : t('ticket.upToDate'),
    hasNewLines,
    isSending,
    sendTicket,
  };
}
