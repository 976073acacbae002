import {getLocalDate, type IsoDate} from '@counterfoil/domain/dates';
import {
  getPeriodStatus,
  type LockPeriodRequest,
  type ReturnPeriod,
  type ReturnVersion,
} from '@counterfoil/domain/gstReturns';
import {sql} from 'kysely';
import {recordAudit} from '../audit/recordAudit';
import {formatClockValue, type StoreTransaction} from '../database';
import {HttpError} from '../http';
import {saveStore} from '../stores/repository';
import {
  loadPeriodScope,
  matchPeriod,
  selectCustomerTaxIds,
  selectItemDetails,
  type PeriodScope,
} from './periodScope';
import {DOCUMENT_SIGN} from './sources';

const MAX_VERSION_COUNT = 20;

/** Lists the return's latest states, newest first. A document can arrive between the download and the lock. */
export async function listReturnVersions(
  scope: PeriodScope,
): Promise<ReturnVersion[]> {
  const receivedThrough = sql`coalesce(
    next_received_at - interval '1 microsecond',
    (SELECT changed_at FROM store_clock WHERE store_id = ${scope.storeId}))`;
  const {rows} = await sql<ReturnVersion>`
    SELECT last_received_at, ${formatClockValue(receivedThrough)} AS received_through,
      document_count, taxable_amount, tax_amount
    FROM (
      SELECT received_at AS last_received_at, lead(received_at) OVER arrival AS next_received_at,
        (sum(count(*)) OVER arrival)::bigint AS document_count,
        sum(sum(${DOCUMENT_SIGN} * subtotal)) OVER arrival AS taxable_amount,
        sum(sum(${DOCUMENT_SIGN} * tax_total)) OVER arrival AS tax_amount
      FROM gst_document AS document
      WHERE ${matchPeriod(scope)} AND NOT is_cancelled
      GROUP BY received_at
      WINDOW arrival AS (ORDER BY received_at)
    ) AS version
    ORDER BY last_received_at DESC LIMIT ${MAX_VERSION_COUNT}`.execute(
    scope.db,
  );
  return rows;
}

async function saveLockedThrough(
  transaction: StoreTransaction,
  period: ReturnPeriod,
  action: 'lock' | 'unlock',
  lockedThrough: IsoDate | null,
): Promise<void> {
  const {db, store} = transaction;
  await saveStore(db, {...store, lockedThrough});
  await recordAudit(transaction, [
    {
      entity: 'gstPeriod',
      entityId: period,
      entityName: period,
      action,
      oldValues: store,
      newValues: {lockedThrough},
    },
  ]);
}

/** Fixes the contents of a period's return, and stops changes to its documents. A retry changes nothing. */
export async function lockPeriod(
  transaction: StoreTransaction,
  {period, receivedThrough}: LockPeriodRequest,
): Promise<void> {
  const {db, storeId, store, actor, now, changedAt} = transaction;
  const scope = await loadPeriodScope(db, storeId, period);
  const today = getLocalDate(now, store.timeZone);
  const status = getPeriodStatus(period, store.lockedThrough, today);
  if (status === 'locked') {
    return;
  }
  if (status !== 'lockable') {
    throw new HttpError(
      409,
      'PERIOD_OUT_OF_ORDER',
      status === 'running'
        ? `period ${period} has not ended`
        : `period ${period} must follow lockedThrough ${store.lockedThrough} without a gap`,
    );
  }
  const {from, to, earliestDate, gstin} = scope;
  await db
    .insertInto('gstFiling')
    .values({
      storeId,
      period,
      fromDate: from,
      toDate: to,
      earliestDate,
      gstin,
      receivedThrough: sql`LEAST(${receivedThrough ?? null}::timestamptz, ${changedAt})`,
      lockedAt: now,
      lockedBy: actor.email,
      followsFiledBills: true,
    })
    .execute();
  await sql`
    INSERT INTO gst_filing_item (store_id, to_date, item_id, hsn, unit)
    SELECT ${storeId}, ${to}, * FROM (${selectItemDetails(scope)}) AS source`.execute(
    db,
  );
  await sql`
    INSERT INTO gst_filing_customer (store_id, to_date, customer_id, tax_id)
    SELECT ${storeId}, ${to}, * FROM (${selectCustomerTaxIds(scope)}) AS source`.execute(
    db,
  );
  await saveLockedThrough(transaction, period, 'lock', to);
}

/** Reverses the latest lock. A retry changes nothing. */
export async function unlockPeriod(
  transaction: StoreTransaction,
  period: ReturnPeriod,
): Promise<void> {
  const {db, storeId, store} = transaction;
  const {filing} = await loadPeriodScope(db, storeId, period);
  if (!filing) {
    return;
  }
  if (filing.period !== period || filing.toDate !== store.lockedThrough) {
    throw new HttpError(
      409,
      'PERIOD_OUT_OF_ORDER',
      `period must be the one that was locked last; received ${period}`,
    );
  }
  const tables = ['gstFiling', 'gstFilingItem', 'gstFilingCustomer'] as const;
  for (const table of tables) {
    await db
      .deleteFrom(table)
      .where('storeId', '=', storeId)
      .where('toDate', '=', filing.toDate)
      .execute();
  }
  const {lockedThrough} = await db
    .selectFrom('gstFiling')
    .select(sql<IsoDate | null>`max(to_date)`.as('lockedThrough'))
    .where('storeId', '=', storeId)
    .executeTakeFirstOrThrow();
  await saveLockedThrough(transaction, period, 'unlock', lockedThrough);
}
