import type {PartyAccount} from '@counterfoil/domain/accounting';
import {sql, type RawBuilder} from 'kysely';
import {matchAny} from '../database';
import {requireFound} from '../http';
import type {StoreQuery} from './bookQuery';

const PARTIES_PER_BATCH = 200;

export interface Party {
  id: string;
  name: string;
  phone: string | null;
  taxId: string | null;
  stateCode: string | null;
  /** id, and the ids of the customers that were merged into this one. */
  documentPartyIds: string[];
}

const PARTY_TABLES = {
  customers: sql`
    SELECT *, id || ARRAY(
      SELECT id FROM customer AS merged WHERE store_id = customer.store_id AND merged_into_id = customer.id
    ) AS document_party_ids
    FROM customer WHERE merged_into_id IS NULL`,
  suppliers: sql`SELECT *, ARRAY[id] AS document_party_ids FROM supplier`,
};

async function listParties(
  {db, store}: StoreQuery,
  account: PartyAccount,
  condition: RawBuilder<unknown>,
): Promise<Party[]> {
  const {rows} = await sql<Party>`
    SELECT id, name, phone, tax_id, state_code, document_party_ids
    FROM (${PARTY_TABLES[account]}) AS party
    WHERE store_id = ${store.id} AND ${condition}
    ORDER BY lower(name), id`.execute(db);
  return rows;
}

export async function getParty(
  query: StoreQuery,
  account: PartyAccount,
  id: string,
): Promise<Party> {
  const [party] = await listParties(query, account, sql`id = ${id}`);
  return requireFound(party, 'party', id);
}

/** Yields, by name, the parties after lastParty whose name contains search. It sorts them once, not once per batch. */
export async function* generatePartyBatches(
  query: StoreQuery & {search?: string},
  account: PartyAccount,
  lastParty: Party | undefined,
): AsyncGenerator<Party[]> {
  const {db, store, search = ''} = query;
  const isAfterLast = lastParty
    ? sql`(lower(name), id) > (lower(${lastParty.name}), ${lastParty.id})`
    : sql`true`;
  const {rows} = await sql<{ids: string[] | null}>`
    SELECT json_agg(id ORDER BY lower(name), id) AS ids
    FROM (${PARTY_TABLES[account]}) AS party
    WHERE store_id = ${store.id} AND strpos(lower(name), lower(${search})) > 0 AND ${isAfterLast}`.execute(
    db,
  );
  const ids = rows[0]?.ids ?? [];
  for (let start = 0; start < ids.length; start += PARTIES_PER_BATCH) {
    const batchIds = ids.slice(start, start + PARTIES_PER_BATCH);
    yield await listParties(query, account, sql`id = ${matchAny(batchIds)}`);
  }
}
