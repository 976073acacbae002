import type {PullQuery, PullResponse} from '@counterfoil/domain/schemas';
import * as z from 'zod';
import type {ServerContext} from '../../context';
import {markCounterSeen} from '../../counters/activity';
import {decodeCursor, encodeCursor, requireFound, type Actor} from '../../http';
import {attachBatches} from '../../items/repository';
import {toBill} from '../../sales/billRepository';
import {attachCreditNoteLines} from '../../sales/creditNoteRepository';
import {toStore} from '../../stores/repository';
import {
  findFirstPositions,
  findNextPositions,
  positionsSchema,
} from './positions';
import {selectPage} from './selectPage';

const cursorSchema = z.object({
  nextSince: z.iso.datetime(),
  positions: positionsSchema,
});

/**
 * Sets a row's changedAt, and its null fields apart from keptFields, to undefined, which JSON omits.
 * It changes row, because copying each row takes as long as parsing it.
 */
function trimRow<Row extends object>(
  row: Row,
  keptFields: readonly (keyof Row)[] = [],
): Row {
  for (const field in row) {
    if (
      field === 'changedAt' ||
      (row[field] === null && !keptFields.includes(field))
    ) {
      (row as Partial<Row>)[field] = undefined;
    }
  }
  return row;
}

export async function pullChanges(
  context: ServerContext,
  actor: Actor,
  query: PullQuery,
): Promise<PullResponse> {
  const {db} = context;
  const {installationId, ...member} = actor;
  const {storeId, role} = actor;
  const cursor = query.cursor ? decodeCursor(query.cursor, cursorSchema) : null;
  const positions =
    cursor?.positions ?? (await findFirstPositions(db, storeId, query));
  const page = requireFound(
    await selectPage(db, [storeId, positions, query.billsFrom, installationId]),
    'store',
    storeId,
  );
  const {counters, items, customers, bills, creditNotes} = page;
  const claimedCounter = counters.find(({id}) => id === page.claimedCounterId);
  if (claimedCounter) {
    await markCounterSeen(context, storeId, claimedCounter);
  }
  // The first page fixes nextSince, so every change up to it is in this pull.
  const nextSince = cursor?.nextSince ?? page.changedAt;
  const nextPositions = findNextPositions(positions, page);
  if (role === 'biller') {
    items.forEach(item => (item.cost = null));
  }

  return {
    store: toStore(context, page.store),
    member,
    counters,
    taxRates: page.taxRates,
    items: await attachBatches(
      db,
      storeId,
      items.map(item => trimRow(item, ['code'])),
    ),
    customers: customers.map(customer =>
      trimRow(customer, ['phone', 'lastVisitAt']),
    ),
    bills: bills.map(({changedAt, lines, ...bill}) => toBill(bill)),
    billLines: bills.flatMap(bill => bill.lines).map(line => trimRow(line)),
    creditNotes: await attachCreditNoteLines(
      db,
      storeId,
      creditNotes.map(({changedAt, ...note}) => note),
    ),
    noticeCount: role === 'owner' ? page.noticeCount : 0,
    databaseEpoch: page.databaseEpoch,
    nextCursor:
      nextPositions && encodeCursor({nextSince, positions: nextPositions}),
    nextSince,
    serverTime: context.clock.now().toISOString(),
  };
}
