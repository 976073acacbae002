import type {Dashboard, DayTotals} from '@counterfoil/domain/dashboard';
import {useTranslation} from 'react-i18next';
import {
  createRowChart,
  REPORT_DEFINITIONS,
  useReportFormatters,
  type Chart,
} from '../reports';
import {calculateChangePercent, listHourlyAmounts} from './comparison';

export interface DashboardFigure {
  label: string;
  value: string;
  lastWeekUntilNow: string;
  lastWeekWholeDay: string;
  /** Against lastWeekUntilNow. Null when that day had no sale by this time. */
  change: {trend: 'up' | 'down' | 'flat'; label: string} | null;
}

export interface HourlyPoint {
  label: string;
  /** Approximations for the chart's geometry. today is null for an hour that has not begun. */
  today: number | null;
  lastWeek: number;
  todayText: string;
  lastWeekText: string;
}

export interface DashboardView {
  figures: Record<keyof DayTotals, DashboardFigure>;
  /** Null on a day without returns. */
  returnsNote: string | null;
  /** Empty when neither day has a bill. */
  hourlyPoints: HourlyPoint[];
  paymentChart: Chart;
  topItemsChart: Chart;
}

export function useDashboardView({
  today,
  lastWeek,
  lastWeekUntilNow,
  currentHour,
  paymentModes,
  topItems,
}: Dashboard): DashboardView {
  const {t} = useTranslation('dashboard');
  const formatters = useReportFormatters();
  const {formatCount, formatMoney} = formatters;

  function describeChange(percent: number): DashboardFigure['change'] {
    const direction = percent > 0 ? 'up' : 'down';
    const trend = percent === 0 ? 'flat' : direction;
    return {
      trend,
      label: t(`comparison.${trend}`, {
        percent: formatCount(Math.abs(percent)),
      }),
    };
  }

  function createFigure(name: keyof DayTotals): DashboardFigure {
    const formatFigure = (totals: DayTotals): string =>
      name === 'billCount'
        ? formatCount(totals[name])
        : formatMoney(totals[name]);
    const percent = calculateChangePercent(
      String(today[name]),
      String(lastWeekUntilNow[name]),
    );
    return {
      label: t(`figures.${name}`),
      value: formatFigure(today),
      lastWeekUntilNow: formatFigure(lastWeekUntilNow),
      lastWeekWholeDay: formatFigure(lastWeek),
      change: percent === null ? null : describeChange(percent),
    };
  }

  return {
    figures: {
      grandTotal: createFigure('grandTotal'),
      billCount: createFigure('billCount'),
      averageBill: createFigure('averageBill'),
    },
    returnsNote:
      today.returnCount > 0
        ? t('afterReturns', {
            netTotal: formatMoney(today.netTotal),
            returnTotal: formatMoney(today.returnTotal),
          })
        : null,
    hourlyPoints: listHourlyAmounts(today, lastWeek, currentHour).map(
      amounts => ({
        label: t(amounts.hour < 12 ? 'hourly.am' : 'hourly.pm', {
          hour: amounts.hour % 12 || 12,
        }),
        today: amounts.today === null ? null : Number(amounts.today),
        lastWeek: Number(amounts.lastWeek),
        todayText: formatMoney(amounts.today ?? '0'),
        lastWeekText: formatMoney(amounts.lastWeek),
      }),
    ),
    paymentChart: createRowChart(
      REPORT_DEFINITIONS['payment-modes'],
      paymentModes,
      formatters,
    ),
    topItemsChart: createRowChart(
      REPORT_DEFINITIONS['top-items'],
      topItems,
      formatters,
    ),
  };
}
