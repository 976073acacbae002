import {getCurrencySymbol} from '@counterfoil/domain/money';
import type {ChartPoint} from './charts';

const MAX_INTERVAL_COUNT = 4;
const INDIAN_MAGNITUDES = [
  [1e7, 'Cr'],
  [1e5, 'L'],
  [1e3, 'K'],
] as const;
const INTERNATIONAL_MAGNITUDES = [
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'K'],
] as const;

/** Returns ascending, evenly spaced round numbers that span zero and every value. */
export function calculateAxisTicks(values: readonly number[]): number[] {
  const min = Math.min(0, ...values);
  const max = Math.max(MAX_INTERVAL_COUNT, ...values);
  const minStep = (max - min) / MAX_INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step =
    magnitude * ([1, 2, 5].find(factor => factor * magnitude >= minStep) ?? 10);
  const firstIndex = Math.floor(min / step);
  return Array.from(
    {length: Math.ceil(max / step) - firstIndex + 1},
    (_, index) => (firstIndex + index) * step,
  );
}

/** Abbreviates an axis tick: ₹1.5L or $150K. */
export function formatAxisAmount(value: number, currency: string): string {
  const size = Math.abs(value);
  const magnitudes =
    currency === 'INR' ? INDIAN_MAGNITUDES : INTERNATIONAL_MAGNITUDES;
  const [divisor, suffix] = magnitudes.find(
    ([threshold]) => size >= threshold,
  ) ?? [1, ''];
  return `${value < 0 ? '-' : ''}${getCurrencySymbol(currency)}${Number((size / divisor).toFixed(2))}${suffix}`;
}

/** Returns a bar's length as a percentage of the longest bar. A negative value has no length. */
export function calculateBarPercent(
  {value}: ChartPoint,
  points: readonly ChartPoint[],
): number {
  return value > 0
    ? (100 * value) / Math.max(...points.map(point => point.value))
    : 0;
}

/** Returns a point's share of all points, from 0 to 1. */
export function calculateShare(
  {value}: ChartPoint,
  points: readonly ChartPoint[],
): number {
  return value > 0
    ? value / points.reduce((sum, point) => sum + point.value, 0)
    : 0;
}
