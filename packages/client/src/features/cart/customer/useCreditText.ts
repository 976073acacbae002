import {isNegative, isPositive, negateDecimal} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../formatting';

/** Returns the customer's dues or advance and credit limit, or an empty string when they have none. */
export function useCreditText(customer: Customer | null): string {
  const {t} = useTranslation('billing');
  const {formatMoney} = useFormatters();
  const {balance = '0', creditLimit} = customer ?? {};
  return [
    isPositive(balance) && t('customer.dues', {amount: formatMoney(balance)}),
    isNegative(balance) &&
      t('customer.advance', {amount: formatMoney(negateDecimal(balance))}),
    creditLimit &&
      t('customer.creditLimit', {amount: formatMoney(creditLimit)}),
  ]
    .filter(Boolean)
    .join(' · ');
}
