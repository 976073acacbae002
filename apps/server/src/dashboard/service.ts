import type {Dashboard} from '@counterfoil/domain/dashboard';
import {addDaysToDate} from '@counterfoil/domain/dates';
import {subtractDecimals, sumMoney, toMoney} from '@counterfoil/domain/money';
import type {ServerContext} from '../context';
import {listCounters} from '../counters/repository';
import {listTopItems} from '../reports/itemRankings';
import {prepareReportQuery, type ReportQuery} from '../reports/reportQuery';
import {listPaymentModes, listSalesByCounter} from '../reports/salesReports';
import {getStockAlerts} from '../reports/stockReport';
import {getDaySales, getLocalHour} from './daySales';

const LISTED_ITEM_COUNT = 5;
const DAYS_PER_WEEK = 7;

async function hasAnyBill({db, storeId}: ReportQuery): Promise<boolean> {
  // Without the ORDER BY, PostgreSQL may scan other stores' bills instead of using the index.
  return Boolean(
    await db
      .selectFrom('bill')
      .select('id')
      .where('storeId', '=', storeId)
      .orderBy('id')
      .limit(1)
      .executeTakeFirst(),
  );
}

export async function getDashboard(
  context: ServerContext,
  storeId: string,
): Promise<Dashboard> {
  const query = await prepareReportQuery(context, storeId, {
    limit: LISTED_ITEM_COUNT,
  });
  // The queries run in sequence, so that one dashboard does not take most of the pool from pushes.
  const today = await getDaySales(query, query.today);
  const lastWeek = await getDaySales(
    query,
    addDaysToDate(query.today, -DAYS_PER_WEEK),
  );
  const counterSales = await listSalesByCounter(query);
  const counters = await listCounters(context.db, storeId);
  const returnTotal = sumMoney(counterSales.map(row => row.returnTotal));

  return {
    hasBills: today.billCount > 0 || (await hasAnyBill(query)),
    currentHour: getLocalHour(query.now, query.timeZone),
    today: {
      ...today,
      returnCount: counterSales.reduce((sum, row) => sum + row.returnCount, 0),
      returnTotal,
      netTotal: toMoney(subtractDecimals(today.grandTotal, returnTotal)),
    },
    lastWeek,
    lastWeekUntilNow: lastWeek.untilNow,
    counters: counters
      .map(counter => {
        const {billCount = 0, grandTotal = '0.00'} =
          counterSales.find(row => row.counterId === counter.id) ?? {};
        return {...counter, billCount, grandTotal};
      })
      .filter(({active, billCount}) => active || billCount > 0),
    paymentModes: await listPaymentModes(query),
    topItems: await listTopItems(query),
    stockAlerts: await getStockAlerts(query),
  };
}
