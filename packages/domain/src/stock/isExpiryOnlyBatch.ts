import type {IsoDate} from '../dates';

/** Goods that carry only an expiry date have it as their batchNo. */
export function isExpiryOnlyBatch(batch: {
  batchNo?: string | null;
  expiryDate?: IsoDate | null;
}): batch is {batchNo: IsoDate; expiryDate: IsoDate} {
  return Boolean(batch.expiryDate) && batch.batchNo === batch.expiryDate;
}
