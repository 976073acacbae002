import {
  getPeriodFrequency,
  getPeriodOfDate,
  getPeriodRange,
  getPreviousPeriod,
  type ReturnPeriod,
} from '@counterfoil/domain/gstReturns';
import {useCurrentStore} from '../catalog';
import {useFormatters} from '../formatting';
import {useToday} from '../session';

/** Returns a function that formats "November 2025" or "October – December 2025". */
export function useFormatPeriod(): (period: ReturnPeriod) => string {
  const {formatMonth} = useFormatters();
  return period => {
    const {from, to} = getPeriodRange(period);
    const firstMonthName = formatMonth(from)
      .replace(from.slice(0, 4), '')
      .trim();
    return getPeriodFrequency(period) === 'monthly'
      ? formatMonth(to)
      : `${firstMonthName} – ${formatMonth(to)}`;
  };
}

/** Returns the latest period that has ended. A composition store files by the quarter. */
export function useDefaultPeriod(): ReturnPeriod {
  const {registration} = useCurrentStore();
  return getPreviousPeriod(
    getPeriodOfDate(
      useToday(),
      registration === 'composition' ? 'quarterly' : 'monthly',
    ),
  );
}
