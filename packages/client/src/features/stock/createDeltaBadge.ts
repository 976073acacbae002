import {
  isNegative,
  isPositive,
  toDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import type {StatusBadge} from '../formatting';

export function createDeltaBadge(delta: Decimal, unit: string): StatusBadge {
  const label = `${toDecimal(delta)} ${unit}`;
  if (isPositive(delta)) {
    return {label: `+${label}`, tone: 'success'};
  }
  return {label, tone: isNegative(delta) ? 'warning' : 'neutral'};
}
