import type {IsoDate} from '@counterfoil/domain/dates';
import type {Decimal} from '@counterfoil/domain/money';
import type {NoticeDetails} from '@counterfoil/domain/notices';
import type {
  BatchQty,
  Bill,
  BillLine,
  Counter,
  CounterSeries,
  CreditNote,
  CreditNoteLine,
  Customer,
  CustomerEntry,
  Item,
  Member,
  SettlementMode,
  ShiftEntry,
  StockMove,
  Store,
  TaxRate,
} from '@counterfoil/domain/schemas';
import type {Generated, Kysely} from 'kysely';

/** An entity as a table row: an optional field becomes a nullable column. */
export type Row<Entity> = {
  [Field in keyof Entity]-?: Exclude<Entity[Field], undefined>;
};

/** A row of a table that belongs to a store. */
export type StoreScoped<Entity> = Row<Entity> & {storeId: string};

export type StoreRow = Row<Omit<Store, 'smsAvailable'>>;

/** Devices pull a row again when changedAt is set to its transaction's changedAt. */
interface Pulled {
  changedAt: string;
}

/** What the server records about each document that a device pushes. */
export interface Arrival {
  createdBy: string;
  uploadedBy: string;
  receivedAt: string;
  businessDate: IsoDate;
}

type DocumentRow<Entity> = StoreScoped<Entity> &
  Arrival &
  Pulled & {creditAmount: Decimal};

interface AuditEntryTable {
  storeId: string;
  id: Generated<number>;
  at: string;
  userId: string;
  userEmail: string;
  installationId: string | null;
  entity: string;
  entityId: string;
  entityName: string;
  action: string;
  oldValues: Record<string, unknown> | null;
  newValues: Record<string, unknown> | null;
  editedAt: string | null;
}

interface NoticeTable {
  storeId: string;
  id: Generated<string>;
  details: NoticeDetails;
  createdAt: string;
  resolvedAt: string | null;
  resolvedBy: string | null;
}

interface SessionTable {
  id: Generated<string>;
  userId: string;
  storeId: string | null;
  usedGeneration: Generated<number>;
  expiresAt: string;
}

/** The core tables. A feature adds its own by augmenting this interface. */
export interface Tables {
  store: StoreRow;
  storeClock: {storeId: string; changedAt: Generated<string>};
  appUser: {id: Generated<string>; email: string};
  member: Omit<Member, 'id'> & {id: Generated<string>};
  authCode: {
    email: string;
    codeHash: string;
    attemptCount: number;
    expiresAt: string;
  };
  session: SessionTable;
  rateLimit: {key: string; points: number; expire: number | null};
  counter: StoreScoped<Counter>;
  counterSeries: StoreScoped<CounterSeries> & {
    counterId: string;
    installationId: string;
    claimedAt: string;
  };
  taxRate: StoreScoped<TaxRate>;
  item: StoreScoped<Omit<Item, 'batches'>> & Pulled;
  itemCode: {storeId: string; codeKey: string; itemId: string};
  itemBatch: StoreScoped<BatchQty> & {itemId: string};
  stockMove: StoreScoped<StockMove> & {businessDate: IsoDate};
  customer: StoreScoped<Customer> &
    Pulled & {phoneKey: string | null; ownerFieldsUpdatedAt: string | null};
  bill: DocumentRow<Omit<Bill, 'syncState'>> & {cancelledAt: string | null};
  billLine: StoreScoped<BillLine> & {lineIndex: number};
  creditNote: DocumentRow<Omit<CreditNote, 'lines'>>;
  creditNoteLine: StoreScoped<CreditNoteLine> & {
    creditNoteId: string;
    lineIndex: number;
  };
  customerEntry: StoreScoped<Omit<CustomerEntry, 'paymentMode'>> &
    Arrival & {paymentMode: SettlementMode | null};
  shiftEntry: StoreScoped<ShiftEntry> & Arrival;
  auditEntry: AuditEntryTable;
  notice: NoticeTable;
}

/** The connection pool or a transaction. */
export type Db = Kysely<Tables>;
