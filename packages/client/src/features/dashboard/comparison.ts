import type {DaySales} from '@counterfoil/domain/dashboard';
import {
  divideMoney,
  isPositive,
  subtractDecimals,
  type Decimal,
} from '@counterfoil/domain/money';

const DEFAULT_OPENING_HOUR = 9;
const DEFAULT_CLOSING_HOUR = 21;

export interface HourlyAmounts {
  hour: number;
  /** Null for an hour that has not begun. */
  today: Decimal | null;
  lastWeek: Decimal;
}

/** Returns the change in whole percent, or null when there is no base to compare with. */
export function calculateChangePercent(
  current: Decimal,
  base: Decimal,
): number | null {
  return isPositive(base)
    ? divideMoney(subtractDecimals(current, base), base).times(100).toNumber()
    : null;
}

function getHourAmount(
  {hours}: Pick<DaySales, 'hours'>,
  hour: number,
): Decimal {
  return hours.find(row => row.hour === hour)?.grandTotal ?? '0';
}

/** Covers usual shop hours, extended to each hour that has a bill on either day. */
export function listHourlyAmounts(
  today: Pick<DaySales, 'hours'>,
  lastWeek: Pick<DaySales, 'hours'>,
  currentHour: number,
): HourlyAmounts[] {
  const billedHours = [...today.hours, ...lastWeek.hours].map(({hour}) => hour);
  if (billedHours.length === 0) {
    return [];
  }
  const firstHour = Math.min(DEFAULT_OPENING_HOUR, ...billedHours);
  const lastHour = Math.max(DEFAULT_CLOSING_HOUR, ...billedHours);
  // A device with a fast clock can date a bill after currentHour.
  const lastElapsedHour = Math.max(
    currentHour,
    ...today.hours.map(({hour}) => hour),
  );
  return Array.from({length: lastHour - firstHour + 1}, (_, index) => {
    const hour = firstHour + index;
    return {
      hour,
      today: hour <= lastElapsedHour ? getHourAmount(today, hour) : null,
      lastWeek: getHourAmount(lastWeek, hour),
    };
  });
}
