import * as z from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  priceSchema,
  stockDeltaSchema,
  stockLevelSchema,
  timestampSchema,
} from '../validation';
import {labelSchema} from './item';

/** "return" is a purchase return; "saleReturn" belongs to a credit note. */
const STOCK_MOVE_REASONS = [
  'sale',
  'cancel',
  'purchase',
  'return',
  'adjust',
  'saleReturn',
] as const;

/** The server writes "countCorrection" (see countedQty) and "batchCorrection" (see isWholeBatch and calculateBatchCorrections). */
const ADJUSTMENT_REASONS = [
  'opening',
  'count',
  'countCorrection',
  'batchCorrection',
  'damage',
  'expiry',
  'production',
] as const;

export const stockMoveSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  delta: stockDeltaSchema,
  reason: z.enum(STOCK_MOVE_REASONS),
  /** The id of the bill, credit note or purchase. An adjustment may have any reference or none. */
  refId: createTextSchema(100).nullish(),
  at: timestampSchema,
  adjustmentReason: z.enum(ADJUSTMENT_REASONS).nullish(),
  /** The unit cost of stock that an adjustment adds. It defaults to the item's cost. */
  cost: priceSchema.nullish(),
  batchNo: labelSchema.nullish(),
  expiryDate: dateSchema.nullish(),
  /** The qty on the shelf at `at`. The server adds corrections so that the item's moves up to `at` always sum to it. */
  countedQty: stockLevelSchema.nullish(),
  /** Set on a write-off of all that was left of batchNo. The server reduces it by earlier sales that its device lacked. */
  isWholeBatch: z.boolean().nullish(),
});
export type StockMove = z.infer<typeof stockMoveSchema>;
