import type {CartError} from '@counterfoil/domain/cart';
import {toDecimal} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../formatting';

export function useCartErrorMessage(): (error: CartError) => string {
  const {t} = useTranslation('billing');
  const {formatMoney} = useFormatters();
  return error =>
    t(`errors.${error.code}`, {
      name: 'line' in error ? error.line.name : undefined,
      amount: 'amount' in error ? formatMoney(error.amount) : undefined,
      percent: 'percent' in error ? toDecimal(error.percent) : undefined,
    });
}
