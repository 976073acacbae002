import {
  customerInputSchema,
  itemInputSchema,
} from '@counterfoil/domain/schemas';
import {findChangedFields, pickFields} from '../audit/compareValues';
import {recordAudit, type AuditEvent} from '../audit/recordAudit';
import {matchAny, type StoreTransaction} from '../database';

interface Edit {
  id: string;
  name: string;
  updatedAt: string;
}

export const AUDITED_FIELDS = {
  item: Object.keys(itemInputSchema.omit({id: true, updatedAt: true}).shape),
  customer: Object.keys(
    customerInputSchema.omit({id: true, updatedAt: true}).shape,
  ),
};
type EditedTable = keyof typeof AUDITED_FIELDS;

function getEditKey(id: string, updatedAt: string | null): string {
  return `${id} ${updatedAt}`;
}

/** Returns the keys of the edits to these rows that the audit log already holds. */
async function findLoggedEditKeys(
  {db, storeId}: StoreTransaction,
  ids: string[],
): Promise<Set<string>> {
  const entries = await db
    .selectFrom('auditEntry')
    .select(['entityId', 'editedAt'])
    .where('storeId', '=', storeId)
    .where('entityId', '=', matchAny(ids))
    .execute();
  return new Set(
    entries.map(entry => getEditKey(entry.entityId, entry.editedAt)),
  );
}

/** For "lostEdit", oldValues are the values that stay and newValues those that were discarded. */
function describeEdit(
  table: EditedTable,
  action: string,
  edit: Edit,
  current?: Edit,
): AuditEvent {
  const fields = AUDITED_FIELDS[table].filter(
    field => current || Reflect.get(edit, field) != null,
  );
  return {
    entity: table,
    entityId: edit.id,
    entityName: edit.name,
    action,
    oldValues: current,
    newValues: pickFields(edit, fields),
    editedAt: edit.updatedAt,
  };
}

/** A device skips pulled changes to a row that it has edited, so after losing it needs the winner again. */
async function markRowsChanged(
  {db, storeId, changedAt}: StoreTransaction,
  table: EditedTable,
  ids: string[],
): Promise<void> {
  if (ids.length > 0) {
    await db
      .updateTable(table)
      .set({changedAt})
      .where('storeId', '=', storeId)
      .where('id', '=', matchAny(ids))
      .execute();
  }
}

/**
 * Returns the edits that are newer than their stored rows, with a future updatedAt
 * clamped to now. Winning and losing edits are audited once; a replay is not.
 */
export async function selectWinningEdits<Row extends Edit>(
  transaction: StoreTransaction,
  table: EditedTable,
  edits: readonly Row[],
  storedRows: ReadonlyMap<string, NoInfer<Row>>,
): Promise<Row[]> {
  const {now} = transaction;
  // An edit between its stored row's time and now is certainly new; any other may be a replay.
  const possibleReplays = edits.filter(({id, updatedAt}) => {
    const stored = storedRows.get(id);
    return stored && (updatedAt <= stored.updatedAt || updatedAt > now);
  });
  const loggedKeys = await findLoggedEditKeys(
    transaction,
    possibleReplays.map(edit => edit.id),
  );
  const winners = new Map<string, Row>();
  const loserIds: string[] = [];
  const events: AuditEvent[] = [];

  for (const edit of edits) {
    const {id, updatedAt} = edit;
    const current = winners.get(id) ?? storedRows.get(id);
    const isReplay = loggedKeys.has(getEditKey(id, updatedAt));
    if (!current || (!isReplay && updatedAt > current.updatedAt)) {
      winners.set(id, updatedAt > now ? {...edit, updatedAt: now} : edit);
      events.push(
        describeEdit(table, current ? 'update' : 'create', edit, current),
      );
    } else if (
      findChangedFields(current, edit, AUDITED_FIELDS[table]).length > 0
    ) {
      loserIds.push(id);
      if (!isReplay) {
        events.push(describeEdit(table, 'lostEdit', edit, current));
      }
    }
  }

  await recordAudit(transaction, events);
  await markRowsChanged(transaction, table, loserIds);
  return [...winners.values()];
}
