import type {Store} from '@counterfoil/domain/schemas';
import type {ServerContext} from '../context';
import {
  formatJsonFields,
  formatJsonObject,
  toJsonb,
  type Db,
  type StoreRow,
} from '../database';

const STORE_COLUMNS = {
  id: 'uuid',
  name: 'text',
  taxId: 'text',
  state: 'text',
  currency: 'text',
  timeZone: 'text',
  smsEnabled: 'boolean',
  billPrefix: 'text',
  nextBillSeq: 'integer',
  address: 'text',
  phone: 'text',
  upiId: 'text',
  registration: 'text',
  maxBillerDiscountPercent: 'numeric',
  shiftsEnabled: 'boolean',
  shopType: 'text',
  capabilities: 'text[]',
  scaleLabelLayouts: 'jsonb',
  lockedThrough: 'date',
  createdAt: 'timestamptz',
} satisfies Record<keyof StoreRow, string>;

/** A subquery that selects store $1 as a StoreRow in JSON. */
export const STORE_JSON = formatJsonObject(
  `SELECT ${formatJsonFields(STORE_COLUMNS)} FROM store WHERE id = $1`,
);

export function getStoreRow(db: Db, storeId: string): Promise<StoreRow> {
  return db
    .selectFrom('store')
    .selectAll()
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
}

/** Adds the fields that come from the server's configuration. */
export function toStore({smsGateway}: ServerContext, row: StoreRow): Store {
  return {...row, smsAvailable: smsGateway !== null};
}

export async function insertStore(
  db: Db,
  store: Omit<Store, 'smsAvailable'>,
): Promise<StoreRow> {
  const row = await db
    .insertInto('store')
    .values({...store, scaleLabelLayouts: toJsonb(store.scaleLabelLayouts)})
    .returningAll()
    .executeTakeFirstOrThrow();
  await db.insertInto('storeClock').values({storeId: store.id}).execute();
  return row;
}

export function saveStore(
  db: Db,
  {id, ...fields}: StoreRow,
): Promise<StoreRow> {
  return db
    .updateTable('store')
    .set({...fields, scaleLabelLayouts: toJsonb(fields.scaleLabelLayouts)})
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
