import type {IsoDate} from '../dates';
import {
  getMinDecimal,
  isPositive,
  subtractDecimals,
  sumDecimals,
  type Decimal,
} from '../money';
import type {BatchIdentity} from '../scanning';
import type {BatchQty, Item} from '../schemas';
import {listBatchesInStock} from './batchesInStock';

interface BatchRequest {
  stockUnitQty: Decimal;
  batch?: BatchIdentity;
}

interface StockSource {
  /** Null for stock that belongs to no batch. */
  batch: BatchIdentity | null;
  availableQty: Decimal;
}

export function isBatchExpired(
  {expiryDate}: BatchIdentity,
  today: IsoDate,
): boolean {
  return expiryDate != null && expiryDate < today;
}

/** Orders the stock for sale: batches by expiry date, then stock without a batch, then expired batches. */
function listStockSources(item: Item, today: IsoDate): StockSource[] {
  const sources = listBatchesInStock(item).map(({qty, ...batch}) => ({
    batch,
    availableQty: qty,
  }));
  const batchedQty = sumDecimals(sources.map(source => source.availableQty));
  return [
    ...sources.filter(({batch}) => !isBatchExpired(batch, today)),
    {batch: null, availableQty: subtractDecimals(item.stockQty, batchedQty)},
    ...sources.filter(({batch}) => isBatchExpired(batch, today)),
  ];
}

function takeScannedBatch(
  item: Item,
  sources: StockSource[],
  batch: BatchIdentity,
  qty: Decimal,
): BatchQty[] {
  const source = sources.find(
    candidate => candidate.batch?.batchNo === batch.batchNo,
  );
  if (source) {
    source.availableQty = subtractDecimals(source.availableQty, qty);
  }
  const recordedBatch = item.batches?.find(
    ({batchNo}) => batchNo === batch.batchNo,
  );
  return [{...(recordedBatch ?? batch), qty}];
}

function takeInOrder(
  sources: StockSource[],
  stockUnitQty: Decimal,
): BatchQty[] {
  const batches: BatchQty[] = [];
  let remainingQty = stockUnitQty;
  for (const source of sources) {
    const qty = getMinDecimal(source.availableQty, remainingQty);
    if (isPositive(qty)) {
      source.availableQty = subtractDecimals(source.availableQty, qty);
      remainingQty = subtractDecimals(remainingQty, qty);
      if (source.batch) {
        batches.push({...source.batch, qty});
      }
    }
  }
  return batches;
}

/** Returns the batches that supply each request. Scanned batches are reserved first. */
export function allocateBatches(
  item: Item,
  requests: readonly BatchRequest[],
  today: IsoDate,
): BatchQty[][] {
  const sources = listStockSources(item, today);
  const reservations = requests.map(
    ({batch, stockUnitQty}) =>
      batch && takeScannedBatch(item, sources, batch, stockUnitQty),
  );
  return requests.map(
    ({stockUnitQty}, index) =>
      reservations[index] ?? takeInOrder(sources, stockUnitQty),
  );
}
