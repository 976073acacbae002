import {
  isNegative,
  isZero,
  negateDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import type texts from '../../locales/en/accounting.json';
import {useFormatters} from '../formatting';

export type BookColumnName = keyof typeof texts.columns;

interface BookFormatters {
  /** 1,250.00 */
  formatAmount(amount: Decimal): string;
  /** 1,250.00 Dr for a positive balance, and 1,250.00 Cr for a negative one. */
  formatBalance(balance: Decimal): string;
}

export function useBookFormatters(): BookFormatters {
  const {t} = useTranslation('accounting');
  const {formatMoney} = useFormatters();
  const formatAmount = (amount: Decimal): string =>
    formatMoney(amount, {fixed: true, symbol: ''});
  return {
    formatAmount,
    formatBalance(balance) {
      if (isZero(balance)) {
        return formatAmount(balance);
      }
      return isNegative(balance)
        ? t('creditBalance', {amount: formatAmount(negateDecimal(balance))})
        : t('debitBalance', {amount: formatAmount(balance)});
    },
  };
}
