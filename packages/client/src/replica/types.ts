import type {
  BillWithLines,
  Counter,
  CounterSeries,
  CreditNote,
  Customer,
  CustomerEntry,
  CustomerEdit,
  Item,
  ItemInput,
  Rejection,
  Role,
  ShiftEntry,
  StockMove,
  Store,
  TaxRate,
} from '@counterfoil/domain/schemas';
import type {Table} from './table';

/** A record that the server never replaces. The device keeps it for some days after it syncs. */
export type LedgerRecord =
  | {kind: 'bill'; row: BillWithLines}
  | {kind: 'creditNote'; row: CreditNote}
  | {kind: 'customerEntry'; row: CustomerEntry}
  | {kind: 'shiftEntry'; row: ShiftEntry}
  | {kind: 'adjustment'; row: StockMove};

export type OutboxRecord = (
  | LedgerRecord
  | {kind: 'item'; row: ItemInput}
  | {kind: 'customer'; row: CustomerEdit}
  | {kind: 'cancellation'; row: BillWithLines}
) & {
  /** The stock moves of a bill, a cancellation or a credit note. */
  moves?: StockMove[];
  /** Sent with a cancellation, so that a database without the sale can store it first. */
  saleMoves?: StockMove[];
  /** Set on a customer whose creditLimit or priceList an owner changed. The server ignores both in a biller's push. */
  isOwnerOnly?: boolean;
  /** Set on an owner-only customer that is queued for those two fields alone, beside any later edit. */
  isSuperseded?: boolean;
  /** Set on a record that is sent again after a database restore. The pulled figures may already include it. */
  isReplay?: boolean;
};

export type RecordKind = OutboxRecord['kind'];
export type RecordRow<Kind extends RecordKind> = {
  [Variant in OutboxRecord as Variant['kind']]: Variant['row'];
}[Kind];

export type OutboxEntry = OutboxRecord & {
  /** The row's id, except for a cancellation and a superseded record: see getEntryId. */
  id: string;
  /** Orders the entries as they were queued, whatever the clock did. */
  sequence: number;
  /** An acknowledged entry stays until the next complete pull, whose figures include it. */
  status: 'pending' | 'acknowledged' | 'rejected';
  /** The server's last refusal. With UNKNOWN_REFERENCE or FORBIDDEN, the entry is still pending. */
  rejection?: Pick<Rejection, 'code' | 'message'>;
};

export type HistoryEntry = LedgerRecord & {
  id: string;
  /** False for a record that another device made. */
  isOwn: boolean;
  syncedAt: string;
};

export interface StoreSettings {
  store: Store | null;
  counters: Counter[];
  taxRates: TaxRate[];
  noticeCount: number;
}

/** Describes the last complete pull. The fields are null before the first one. */
export interface PullCheckpoint {
  since: string | null;
  databaseEpoch: string | null;
  /** Rows differ by role, so a member with another role pulls afresh. */
  role: Role | null;
}

export interface Installation {
  /** Stored in one value with the sequences, so that the two are lost together. */
  id: string | null;
  /** The session's deviceMarker when id was created. */
  deviceMarker: string | null;
  counterId: string | null;
  seriesByCounterId: Record<string, CounterSeries>;
  /** The counters whose series a restored database may not know. */
  unregisteredCounterIds: string[];
  latestShift: {openingEntry: ShiftEntry; isOpen: boolean} | null;
}

/** What a device stores of one store. */
export interface ReplicaData {
  settings: StoreSettings;
  checkpoint: PullCheckpoint;
  installation: Installation;
  pulledItems: Table<Item>;
  pulledCustomers: Table<Customer>;
  outbox: Table<OutboxEntry>;
  nextEntrySequence: number;
  history: Table<HistoryEntry>;
}

export interface Replica {
  /** Null while no store is loaded. */
  storeId: string | null;
  data: ReplicaData;
  /** The pulled rows with the outbox applied. They are derived and never stored. */
  items: Table<Item>;
  customers: Table<Customer>;
}
