import type {Decimal} from '@counterfoil/domain/money';
import type {TFunction} from 'i18next';
import type {Formatters} from '../formatting';

export interface ViewContext extends Formatters {
  t: TFunction<['bills', 'common']>;
  /** Formats in the currency of the bill, which the store may have changed since. */
  formatAmount: (amount: Decimal) => string;
}

export interface LabeledValue {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** Omits the entries that have no value. */
export function listLabeledValues(
  entries: [label: string, value: string | false | null | undefined][],
): LabeledValue[] {
  return entries.flatMap(([label, value]) => (value ? [{label, value}] : []));
}
