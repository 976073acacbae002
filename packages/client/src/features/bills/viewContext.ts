import {formatMoney, type Decimal} from '@counterfoil/domain/money';
import type {Bill} from '@counterfoil/domain/schemas';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {
  useFormatBatch,
  useFormatters,
  type FormatBatch,
  type Formatters,
} from '../formatting';

export interface ViewContext extends Formatters {
  t: TFunction<['bills', 'common']>;
  /** Formats in the currency of the bill, which the store may have changed since. */
  formatAmount: (amount: Decimal) => string;
  formatBatch: FormatBatch;
}

export function useViewContext({seller}: Bill): ViewContext {
  const {t} = useTranslation(['bills', 'common']);
  return {
    ...useFormatters(),
    t,
    formatBatch: useFormatBatch(),
    formatAmount: amount => formatMoney(amount, seller.currency, {fixed: true}),
  };
}
