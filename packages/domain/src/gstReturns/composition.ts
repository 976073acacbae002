import {
  calculatePercentage,
  getMaxDecimal,
  roundToUnit,
  subtractDecimals,
  toMoney,
} from '../money';
import type {TaxAmounts, Turnover} from './schemas';

export const COMPOSITION_TRADES = [
  'trader',
  'manufacturer',
  'restaurant',
  'service',
] as const;
export type CompositionTrade = (typeof COMPOSITION_TRADES)[number];

/** The rate of CGST, and of SGST, under Rule 7. "service" is the scheme of section 10(2A). */
const HALF_PERCENTS: Record<CompositionTrade, string> = {
  trader: '0.5',
  manufacturer: '0.5',
  restaurant: '2.5',
  service: '3',
};

/** Returns the outward supplies of CMP-08, with tax in whole rupees. Only a trader leaves untaxed goods out. */
export function calculateCompositionTax(
  {sales, returns, untaxed}: Turnover,
  trade: CompositionTrade,
): TaxAmounts {
  const taxableAmount = toMoney(
    subtractDecimals(
      subtractDecimals(sales, returns),
      trade === 'trader' ? untaxed : '0',
    ),
  );
  const halfAmount = toMoney(
    roundToUnit(
      calculatePercentage(
        getMaxDecimal(taxableAmount, '0'),
        HALF_PERCENTS[trade],
      ),
    ),
  );
  return {
    taxableAmount,
    igstAmount: '0.00',
    cgstAmount: halfAmount,
    sgstAmount: halfAmount,
  };
}
