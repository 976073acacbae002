import type {DaySales, DayTotals} from '@counterfoil/domain/dashboard';
import {getStartOfLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import {
  divideMoney,
  sumMoney,
  toMoney,
  type Decimal,
} from '@counterfoil/domain/money';
import {formatInTimeZone} from 'date-fns-tz/formatInTimeZone';
import {sql} from 'kysely';
import type {ReportQuery} from '../reports/reportQuery';

interface IntervalSales {
  start: string;
  isUntilNow: boolean;
  billCount: number;
  grandTotal: Decimal;
}

export function getLocalHour(instant: Date | string, timeZone: string): number {
  return Number(formatInTimeZone(instant, timeZone, 'H'));
}

function sumIntervals(intervals: readonly IntervalSales[]): DayTotals {
  const billCount = intervals.reduce(
    (sum, interval) => sum + interval.billCount,
    0,
  );
  const grandTotal = sumMoney(intervals.map(interval => interval.grandTotal));
  return {
    billCount,
    grandTotal,
    averageBill: toMoney(divideMoney(grandTotal, String(billCount || 1))),
  };
}

/** Adds up the completed bills of date: in all, by hour, and up to the present time of day. */
export async function getDaySales(
  {db, storeId, timeZone, now, today}: ReportQuery,
  date: IsoDate,
): Promise<DaySales & {untilNow: DayTotals}> {
  const elapsedMs =
    now.getTime() - getStartOfLocalDate(today, timeZone).getTime();
  const sameTime = new Date(
    getStartOfLocalDate(date, timeZone).getTime() + elapsedMs,
  );
  // Every UTC offset is a multiple of 15 minutes. The hour is not calculated in SQL, because
  // PostgreSQL may lack a legacy zone name that browsers report, such as Asia/Calcutta.
  const {rows} = await sql<IntervalSales>`
    SELECT date_bin('15 minutes', created_at, 'epoch') AS start,
      created_at <= ${sameTime} AS is_until_now,
      count(*) AS bill_count,
      sum(grand_total) AS grand_total
    FROM bill
    WHERE store_id = ${storeId} AND business_date = ${date} AND status = 'completed'
    GROUP BY start, is_until_now`.execute(db);

  const intervals = rows.map(row => ({
    ...row,
    hour: getLocalHour(row.start, timeZone),
  }));
  const hours = [...new Set(intervals.map(({hour}) => hour))].sort(
    (left, right) => left - right,
  );
  return {
    date,
    ...sumIntervals(intervals),
    hours: hours.map(hour => ({
      hour,
      ...sumIntervals(intervals.filter(interval => interval.hour === hour)),
    })),
    untilNow: sumIntervals(intervals.filter(({isUntilNow}) => isUntilNow)),
  };
}
