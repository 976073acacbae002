import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../store';
import {selectHasCartLines} from '../state/cartSelectors';
import type {OrderKind} from '../state/cartSlice';
import type {CartActions} from './useCartActions';
import {useCartStatus} from './useCartStatus';

export type CartFormName = OrderKind | 'discount';

export interface CartCommand {
  name: CartFormName | 'clear';
  label: string;
  isEnabled: boolean;
  run(): void;
}

/** Returns the commands that apply to the whole bill. */
export function useCartCommands(
  {holdBill, clearBill}: CartActions,
  openForm: (name: CartFormName) => void,
): CartCommand[] {
  const {t} = useTranslation(['billing', 'orders']);
  const hasLines = useAppSelector(selectHasCartLines);
  const {hasOpenBill, order, canStartOrder} = useCartStatus();
  const orderKinds = canStartOrder ? (['table', 'quotation'] as const) : [];
  return [
    {
      name: 'discount',
      label: t('discount.title'),
      isEnabled: hasLines,
      run: () => openForm('discount'),
    },
    {
      name: 'held',
      label: t('orders:held.action'),
      isEnabled: hasOpenBill,
      run: () => (order ? holdBill() : openForm('held')),
    },
    ...orderKinds.map(kind => ({
      name: kind,
      label: t(`orders:${kind}.action`),
      isEnabled: true,
      run: () => openForm(kind),
    })),
    {name: 'clear', label: t('clear'), isEnabled: hasOpenBill, run: clearBill},
  ];
}
