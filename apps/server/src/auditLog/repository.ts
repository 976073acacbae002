import type {
  AuditChange,
  AuditEntry,
  AuditFilter,
} from '@counterfoil/domain/audit';
import {addDaysToDate, getStartOfLocalDate} from '@counterfoil/domain/dates';
import type {TaxRate} from '@counterfoil/domain/schemas';
import {sql, type RawBuilder, type SqlBool} from 'kysely';
import {indexById, type Db, type StoreRow, type Tables} from '../database';
import {getStoreRow} from '../stores/repository';
import {listTaxRates} from '../taxRates/repository';

export interface AuditQuery {
  db: Db;
  store: StoreRow;
  taxRatesById: ReadonlyMap<string, TaxRate>;
  filter: AuditFilter;
}

/** jsonb orders keys by length, which would bury these. */
const LEADING_FIELDS = ['price', 'amount', 'total', 'stockQty'];

const COUNTER_LABEL = sql<string | null>`(
  SELECT counter.name || ' (' || counter_code || ')'
  FROM counter_series AS series JOIN counter ON counter.store_id = series.store_id AND counter.id = counter_id
  WHERE series.store_id = audit_entry.store_id AND installation_id = audit_entry.installation_id
  ORDER BY claimed_at <= audit_entry.at DESC, claimed_at DESC LIMIT 1)`;

export async function prepareAuditQuery(
  db: Db,
  storeId: string,
  filter: AuditFilter,
): Promise<AuditQuery> {
  const store = await getStoreRow(db, storeId);
  const taxRatesById = indexById(await listTaxRates(db, storeId));
  return {db, store, taxRatesById, filter};
}

function matchFilter({store, filter}: AuditQuery): RawBuilder<SqlBool> {
  const {from, to, entity, action, search} = filter;
  const conditions = [
    sql`store_id = ${store.id}`,
    from && sql`at >= ${getStartOfLocalDate(from, store.timeZone)}`,
    to &&
      sql`at < ${getStartOfLocalDate(addDaysToDate(to, 1), store.timeZone)}`,
    entity && sql`entity = ${entity}`,
    action && sql`action = ${action}`,
    search &&
      sql`strpos(lower(concat_ws(' ', entity_name, user_email, old_values, new_values)), lower(${search})) > 0`,
  ];
  return sql`${sql.join(conditions.filter(Boolean), sql` AND `)}`;
}

/** Replaces ids, which mean nothing to a reader, with names. */
function listChanges(
  {oldValues, newValues}: Pick<Tables['auditEntry'], 'oldValues' | 'newValues'>,
  taxRatesById: AuditQuery['taxRatesById'],
): AuditChange[] {
  const getRateLabel = (id: unknown): unknown =>
    taxRatesById.get(String(id))?.label ?? id;
  const fields = [
    ...new Set([
      ...LEADING_FIELDS,
      ...Object.keys({...oldValues, ...newValues}),
    ]),
  ];
  return fields
    .filter(field => field !== 'mergedIntoId')
    .map(field => {
      const oldValue = oldValues?.[field] ?? null;
      const newValue = newValues?.[field] ?? null;
      if (field === 'taxRateId') {
        return {
          field: 'taxRate',
          oldValue: getRateLabel(oldValue),
          newValue: getRateLabel(newValue),
        };
      }
      const isMergeTarget = field === 'name' && fields.includes('mergedIntoId');
      return {field: isMergeTarget ? 'mergedInto' : field, oldValue, newValue};
    })
    .filter(({oldValue, newValue}) => oldValue !== null || newValue !== null);
}

/** Lists entries from the newest. */
export async function listAuditEntries(
  query: AuditQuery,
  lastKey: Pick<AuditEntry, 'at' | 'id'> | undefined,
  limit: number,
): Promise<AuditEntry[]> {
  const rows = await query.db
    .selectFrom('auditEntry')
    .selectAll()
    .select(COUNTER_LABEL.as('counterLabel'))
    .where(matchFilter(query))
    .where(
      lastKey
        ? sql<SqlBool>`(at, id) < (${lastKey.at}, ${lastKey.id})`
        : sql.lit(true),
    )
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(row => ({
    changes: listChanges(row, query.taxRatesById),
    ...row,
  }));
}
