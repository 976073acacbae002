import * as z from 'zod';
import {
  createTextSchema,
  dateSchema,
  describeRule,
  idSchema,
  nameSchema,
  priceSchema,
  qtySchema,
  stockDeltaSchema,
  stockLevelSchema,
  timestampSchema,
} from '../validation';

/** The units that forms offer. `unit` itself is free text. */
export const UNITS = [
  'pcs',
  'kg',
  'g',
  'l',
  'ml',
  'm',
  'pack',
  'box',
  'bag',
  'bottle',
  'dozen',
  'pair',
  'set',
  'carton',
] as const;

/** Why a 0% item carries no GST. Absent, a 0% item is nil-rated. */
export const ZERO_TAX_KINDS = ['nilRated', 'exempt', 'nonGst'] as const;
export type ZeroTaxKind = (typeof ZERO_TAX_KINDS)[number];

/** Absent, stock is one plain quantity. With "none", the item writes no stock moves. */
export const STOCK_TRACKING_MODES = ['none', 'batch', 'serial'] as const;
export type StockTracking = (typeof STOCK_TRACKING_MODES)[number];

export const itemCodeSchema = createTextSchema(200).min(1);
export const unitSchema = createTextSchema(20).min(1);
export const labelSchema = createTextSchema(100).min(1);
export const hsnSchema = z
  .string()
  .trim()
  .refine(
    hsn => /^(\d{2}){2,4}$/.test(hsn),
    describeRule('hsn', 'must have 4, 6 or 8 digits'),
  );

export const batchQtySchema = z.object({
  batchNo: labelSchema,
  expiryDate: dateSchema.nullish(),
  qty: stockDeltaSchema,
});
export type BatchQty = z.infer<typeof batchQtySchema>;

/** A larger unit, such as a carton, that holds `size` of the item's own unit. */
export const packSchema = z.object({
  unit: unitSchema,
  size: qtySchema,
  /** Absent, the pack costs size × the unit price. */
  price: priceSchema.nullish(),
  code: itemCodeSchema.nullish(),
});
export type Pack = z.infer<typeof packSchema>;

/** A unit price from minQty upwards, for customers on priceList or, without one, for everyone. */
export const priceRuleSchema = z.object({
  priceList: labelSchema.nullish(),
  minQty: stockLevelSchema,
  price: priceSchema,
});
export type PriceRule = z.infer<typeof priceRuleSchema>;

export const MAX_LIST_LENGTHS = {extraCodes: 20, packs: 5, priceRules: 20};

export const warrantyMonthsSchema = z.int().min(0).max(600);

export const variantSchema = z.object({
  productName: nameSchema,
  size: labelSchema.nullish(),
  colour: labelSchema.nullish(),
});
export type Variant = z.infer<typeof variantSchema>;

/** An item as a device pushes it. In optional fields, null and absent mean the same. */
export const itemInputSchema = z.object({
  id: idSchema,
  name: nameSchema,
  code: itemCodeSchema.nullish(),
  unit: unitSchema,
  price: priceSchema,
  priceIncludesTax: z.boolean(),
  taxRateId: idSchema,
  reorderLevel: stockLevelSchema.default('0'),
  active: z.boolean().default(true),
  updatedAt: timestampSchema,
  /** The maximum retail price, which always includes tax. */
  mrp: priceSchema.nullish(),
  /** The unit cost before tax. A biller never receives it. */
  cost: priceSchema.nullish(),
  category: labelSchema.nullish(),
  hsn: hsnSchema.nullish(),
  zeroTaxKind: z.enum(ZERO_TAX_KINDS).nullish(),
  stockTracking: z.enum(STOCK_TRACKING_MODES).nullish(),
  warrantyMonths: warrantyMonthsSchema.nullish(),
  brand: labelSchema.nullish(),
  author: nameSchema.nullish(),
  extraCodes: z
    .array(itemCodeSchema)
    .max(MAX_LIST_LENGTHS.extraCodes)
    .nullish(),
  variant: variantSchema.nullish(),
  packs: z.array(packSchema).max(MAX_LIST_LENGTHS.packs).nullish(),
  priceRules: z
    .array(priceRuleSchema)
    .max(MAX_LIST_LENGTHS.priceRules)
    .nullish(),
  /** Shows a quick-pick tile although the item has a barcode. */
  isQuickPick: z.boolean().nullish(),
});
export type ItemInput = z.infer<typeof itemInputSchema>;

export const itemSchema = itemInputSchema.extend({
  stockQty: stockDeltaSchema,
  /** The batches whose moves do not sum to zero. */
  batches: z.array(batchQtySchema).nullish(),
});
export type Item = z.infer<typeof itemSchema>;
