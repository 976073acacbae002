import {createHash} from 'node:crypto';
import type {Gstr1, OutdatedDownload} from '@counterfoil/domain/gstReturns';
import {sql} from 'kysely';
import {formatClockValue, type StoreTransaction} from '../database';
import type {ReturnScope} from './parties';
import {matchPeriod} from './periodScope';
import {getCorrectedGstins, matchRegistration} from './sources';
import type {DownloadRow} from './tables';
import {MAX_FINDING_ROWS} from './totals';

export type DownloadSnapshot = Omit<DownloadRow, 'downloadedAt'>;

/** Returns each distinct [customerId, gstin] that the return reports in place of an invalid GSTIN, sorted. */
function listReplacedGstins(scope: ReturnScope): (string | null)[][] {
  const pairs = [
    ...Object.entries(getCorrectedGstins(scope)),
    ...scope.filedBuyers
      .filter(({gstin}) => gstin)
      .map(({customerId, gstin}) => [customerId, gstin]),
  ];
  return [...new Map(pairs.map(pair => [pair.join(), pair])).values()].sort();
}

/** The summary counts every document. Of a listed document, only the buyer's corrected GSTIN can change. */
function hashReturn(scope: ReturnScope, summary: Gstr1): string {
  return createHash('sha256')
    .update(JSON.stringify([scope.gstin, summary, listReplacedGstins(scope)]))
    .digest('base64url');
}

export async function readDownloadSnapshot(
  scope: ReturnScope,
  summary: Gstr1,
): Promise<DownloadSnapshot> {
  const {db, storeId, period} = scope;
  const bounds = await db
    .selectFrom(sql`store_clock`.as('clock'))
    .select([
      formatClockValue(sql`changed_at`).as('receivedThrough'),
      sql<number>`(SELECT coalesce(max(id), 0) FROM audit_entry WHERE store_id = ${storeId})`.as(
        'lastAuditId',
      ),
    ])
    .where(sql<boolean>`store_id = ${storeId}`)
    .executeTakeFirstOrThrow();
  return {...bounds, storeId, period, contentHash: hashReturn(scope, summary)};
}

export async function saveDownload(
  {db, now}: StoreTransaction,
  snapshot: DownloadSnapshot,
): Promise<void> {
  const row = {...snapshot, downloadedAt: now};
  await db
    .insertInto('gstDownload')
    .values(row)
    .onConflict(conflict =>
      conflict.columns(['storeId', 'period']).doUpdateSet(row),
    )
    .execute();
}

/** Lists the bills that download reported as sales and that were cancelled after it. */
async function listCancelledBills(
  scope: ReturnScope,
  {
    lastAuditId,
    receivedThrough,
  }: Pick<DownloadRow, 'lastAuditId' | 'receivedThrough'>,
): Promise<OutdatedDownload['cancelledBills']> {
  const {rows} = await sql<{id: string; number: string; count: number}>`
    SELECT id, number, count(*) OVER () AS count FROM gst_document AS document
    WHERE ${matchPeriod(scope)} AND ${matchRegistration('regular')} AND is_cancelled
      AND received_at <= ${receivedThrough} AND changed_at > ${receivedThrough}
      AND EXISTS (
        SELECT FROM audit_entry AS entry
        WHERE entry.store_id = document.store_id AND entity_id = document.id::text
          AND action = 'cancel' AND entry.id > ${lastAuditId})
    ORDER BY number LIMIT ${MAX_FINDING_ROWS}`.execute(scope.db);
  return {count: rows[0]?.count ?? 0, rows};
}

/** Returns null unless the period's last download differs from the return that scope and summary describe. */
export async function findOutdatedDownload(
  scope: ReturnScope,
  summary: Gstr1,
): Promise<OutdatedDownload | null> {
  const download = await scope.db
    .selectFrom('gstDownload')
    .select(['downloadedAt', 'contentHash', 'lastAuditId'])
    .select(formatClockValue(sql`received_through`).as('receivedThrough'))
    .where('storeId', '=', scope.storeId)
    .where('period', '=', scope.period)
    .executeTakeFirst();
  return download && download.contentHash !== hashReturn(scope, summary)
    ? {
        downloadedAt: download.downloadedAt,
        cancelledBills: await listCancelledBills(scope, download),
      }
    : null;
}
