import {calculateTicketLines} from '@counterfoil/domain/cart';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../../store';
import {selectPricedCart} from '../state/cartSelectors';
import {selectCart} from '../state/cartSlice';
import {recordTicketedLines} from '../state/heldBills';
import {useTicketContent, type OutputTicket} from './useTicketContent';

interface KitchenTicket {
  label: string;
  /** True when a line has changed since the last ticket. */
  hasNewLines: boolean;
  isSending: boolean;
  sendTicket(): Promise<void>;
}

/** The lines count as sent only when outputTicket resolves to true. */
export function useKitchenTicket(outputTicket: OutputTicket): KitchenTicket {
  const {t} = useTranslation('orders');
  const describeTicket = useTicketContent();
  const dispatch = useAppDispatch();
  const {order, ticketedLines} = useAppSelector(selectCart);
  const lines = calculateTicketLines(
    useAppSelector(selectPricedCart).lines,
    ticketedLines,
  );
  const [isSending, setIsSending] = useState(false);

  async function sendTicket(): Promise<void> {
    if (isSending || lines.length === 0) {
      return;
    }
    setIsSending(true);
    if (await outputTicket(describeTicket(order, lines))) {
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
