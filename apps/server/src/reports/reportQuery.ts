import {
  getLocalDate,
  type DateRange,
  type IsoDate,
} from '@counterfoil/domain/dates';
import type {Seller} from '@counterfoil/domain/schemas';
import type {ServerContext} from '../context';
import type {Db} from '../database';
import {getStoreRow} from '../stores/repository';
import {refreshSummaries} from './summaries/refreshSummaries';

export interface ReportQuery extends DateRange {
  db: Db;
  storeId: string;
  store: Seller;
  timeZone: string;
  now: Date;
  today: IsoDate;
  /** The number of rows of an item ranking. */
  limit: number;
}

/** Refreshes the store's summaries and completes the parameters. to defaults to today, and from to to. */
export async function prepareReportQuery(
  {db, clock}: ServerContext,
  storeId: string,
  {from, to, limit}: Partial<DateRange> & {limit: number},
): Promise<ReportQuery> {
  const [store] = await Promise.all([
    getStoreRow(db, storeId),
    refreshSummaries(db, storeId),
  ]);
  const {timeZone} = store;
  const now = clock.now();
  const today = getLocalDate(now, timeZone);
  return {
    db,
    storeId,
    store,
    timeZone,
    now,
    today,
    limit,
    from: from ?? to ?? today,
    to: to ?? today,
  };
}
