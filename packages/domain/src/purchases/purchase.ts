import * as z from 'zod';
import {
  labelSchema,
  stateCodeSchema,
  taxIdSchema,
  unitSchema,
  ZERO_TAX_KINDS,
} from '../schemas';
import {SUPPLIER_PAYMENT_MODES} from '../suppliers';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  percentSchema,
  priceSchema,
  qtySchema,
  signedAmountSchema,
  stockDeltaSchema,
  timestampSchema,
} from '../validation';

export const MAX_LINES_PER_PURCHASE = 1000;
const MAX_SERIAL_NUMBERS_PER_LINE = 1000;

export const PURCHASE_KINDS = ['purchase', 'return'] as const;

const PURCHASE_PAYMENT_MODES = ['credit', ...SUPPLIER_PAYMENT_MODES] as const;
export type PurchasePaymentMode = (typeof PURCHASE_PAYMENT_MODES)[number];

export const purchaseLineInputSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  qty: qtySchema,
  cost: priceSchema,
  /** Absent, the supplier charged no tax. */
  taxPercent: percentSchema.default('0'),
  /** Present when the line buys packs. qty and cost are then the pack's. */
  pack: z.object({unit: unitSchema, size: qtySchema}).nullish(),
  batchNo: labelSchema.nullish(),
  expiryDate: dateSchema.nullish(),
  serialNumbers: z
    .array(labelSchema)
    .max(MAX_SERIAL_NUMBERS_PER_LINE)
    .nullish(),
});
export type PurchaseLineInput = z.infer<typeof purchaseLineInputSchema>;

/** qty and cost are in the item's own unit. The tax rate and batch are those of the purchased line. */
const returnLineInputSchema = purchaseLineInputSchema
  .pick({id: true, itemId: true, qty: true, serialNumbers: true})
  .extend({
    /** The line is credited at what the purchase cost, or at this cost when it is lower. */
    cost: priceSchema.nullish(),
    /** Absent, qty comes from the purchase's lines of that item, in order. */
    purchaseLineId: idSchema.nullish(),
  });
export type ReturnLineInput = z.infer<typeof returnLineInputSchema>;

const purchaseHeaderSchema = z.object({
  id: idSchema,
  invoiceNo: createTextSchema(50).default(''),
  date: dateSchema,
  /** Any mode but "credit" also records a payment, or for a return a refund, of the total. */
  paymentMode: z.enum(PURCHASE_PAYMENT_MODES).default('credit'),
});

const inputHeaderSchema = purchaseHeaderSchema.extend({
  isBeforeCount: z.boolean().nullish().meta({
    description:
      'Whether the goods moved before the stock counts that were made on or after date. Absent, only counts of later days include them.',
  }),
});

export const purchaseInputSchema = inputHeaderSchema.extend({
  kind: z.literal('purchase'),
  /** Finds the supplier of that name, or creates one. */
  supplier: nameSchema,
  /** Defaults to the supplier's, and becomes the supplier's when they have none. */
  supplierTaxId: taxIdSchema.nullish(),
  costIncludesTax: z.boolean().default(false),
  /** True when the supplier rounded the invoice to a whole currency unit. */
  isTotalRounded: z.boolean().default(false),
  lines: z.array(purchaseLineInputSchema).min(1).max(MAX_LINES_PER_PURCHASE),
});
export type PurchaseInput = z.infer<typeof purchaseInputSchema>;

export const returnInputSchema = inputHeaderSchema.extend({
  kind: z.literal('return'),
  /** Ignored: a return has the supplier of its purchase. */
  supplier: z.string().optional(),
  linkedPurchaseId: idSchema,
  lines: z.array(returnLineInputSchema).min(1).max(MAX_LINES_PER_PURCHASE),
});
export type ReturnInput = z.infer<typeof returnInputSchema>;

export const createPurchaseSchema = z.discriminatedUnion('kind', [
  purchaseInputSchema,
  returnInputSchema,
]);
export type CreatePurchaseRequest = z.infer<typeof createPurchaseSchema>;

/** A stored purchase or purchase return. Amounts are positive in both. */
export const purchaseSchema = purchaseHeaderSchema.extend({
  kind: z.enum(PURCHASE_KINDS),
  linkedPurchaseId: idSchema.nullable(),
  supplierId: idSchema,
  /** The supplier's name, tax ID and state as they were when the purchase was recorded, or when its missing GSTIN was added. */
  supplier: nameSchema,
  supplierTaxId: taxIdSchema.nullable(),
  supplierStateCode: stateCodeSchema.nullable(),
  isInterState: z.boolean(),
  /** When false, the tax is part of the cost. */
  hasInputCredit: z.boolean(),
  /** True when only the supplier's missing GSTIN keeps hasInputCredit false. */
  isGstinMissing: z.boolean(),
  costIncludesTax: z.boolean(),
  isTotalRounded: z.boolean(),
  subtotal: signedAmountSchema,
  taxTotal: amountSchema,
  roundOff: signedAmountSchema,
  total: amountSchema,
});
export type Purchase = z.infer<typeof purchaseSchema>;

const purchaseLineSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  /** On a return, the purchased line that it reduces. */
  purchaseLineId: idSchema.nullable(),
  name: nameSchema,
  hsn: z.string().nullable(),
  zeroTaxKind: z.enum(ZERO_TAX_KINDS).nullable(),
  unit: unitSchema,
  /** The item's own unit at the time of the purchase. */
  stockUnit: unitSchema,
  /** Stock units per purchased unit, when the line buys packs. */
  packSize: qtySchema.nullable(),
  qty: qtySchema,
  cost: priceSchema,
  taxPercent: percentSchema,
  taxAmount: amountSchema,
  lineTotal: amountSchema,
  batchNo: labelSchema.nullable(),
  expiryDate: dateSchema.nullable(),
  serialNumbers: z.array(labelSchema),
});
export type PurchaseLine = z.infer<typeof purchaseLineSchema>;

export const purchaseDetailSchema = purchaseSchema.extend({
  lines: z.array(
    purchaseLineSchema.extend({
      /** Counted in stockUnit. */
      returnedQty: stockDeltaSchema,
      returnedSerialNumbers: z.array(labelSchema),
      /** The units that were sold and are not in stock again, which cannot be returned to the supplier. */
      soldSerialNumbers: z.array(labelSchema),
    }),
  ),
  returns: z.array(purchaseSchema),
});
export type PurchaseDetail = z.infer<typeof purchaseDetailSchema>;
export type PurchaseDetailLine = PurchaseDetail['lines'][number];

export const purchaseFilterSchema = z
  .object({
    from: dateSchema,
    to: dateSchema,
    kind: z.enum(PURCHASE_KINDS),
    /** Part of the supplier's name or of the invoice number. */
    search: createTextSchema(200),
  })
  .partial();
export type PurchaseFilter = z.infer<typeof purchaseFilterSchema>;

export const countedItemsQuerySchema = z.object({
  date: dateSchema,
  itemIds: z.array(idSchema).max(MAX_LINES_PER_PURCHASE),
});
export type CountedItemsQuery = z.infer<typeof countedItemsQuerySchema>;

/** An item with the time of its latest stock count. */
export const itemCountSchema = z.object({
  id: idSchema,
  name: nameSchema,
  countedAt: timestampSchema,
});
export type ItemCount = z.infer<typeof itemCountSchema>;
