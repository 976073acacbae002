import {
  isNegative,
  isZero,
  negateDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import {useTranslation} from 'react-i18next';
import {useFormatters, type StatusBadge} from '../formatting';

const TONES_BY_STATUS = {
  due: 'warning',
  advance: 'success',
  settled: 'neutral',
} as const;

function getBalanceStatus(balance: Decimal): keyof typeof TONES_BY_STATUS {
  if (isZero(balance)) {
    return 'settled';
  }
  return isNegative(balance) ? 'advance' : 'due';
}

/** The returned function gives the amount without its sign; label says whether it is owed or an advance. */
export function useDescribeCustomerBalance(): (
  balance: Decimal,
) => StatusBadge & {amount: string} {
  const {t} = useTranslation('credit');
  const {formatMoney} = useFormatters();
  return balance => {
    const status = getBalanceStatus(balance);
    return {
      label: t(`balance.${status}`),
      tone: TONES_BY_STATUS[status],
      amount: formatMoney(
        status === 'advance' ? negateDecimal(balance) : balance,
      ),
    };
  };
}

/** The returned function names a negative balance as an advance. */
export function useFormatBalance(): (balance: Decimal) => string {
  const describeBalance = useDescribeCustomerBalance();
  return balance => {
    const {label, amount} = describeBalance(balance);
    return isNegative(balance) ? `${label} ${amount}` : amount;
  };
}
