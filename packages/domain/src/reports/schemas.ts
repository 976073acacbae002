import * as z from 'zod';
import {PAYMENT_MODES} from '../schemas';

export const REGULAR_CUSTOMER_MIN_VISITS = 3;
export const REGULAR_CUSTOMER_WINDOW_DAYS = 30;
export const DEFAULT_RANKED_ITEM_COUNT = 100;
export const MAX_RANKED_ITEM_COUNT = 100_000;

/** In order of urgency. */
export const STOCK_REPORT_STATUSES = [
  'negative',
  'out',
  'low',
  'available',
] as const;
export type StockReportStatus = (typeof STOCK_REPORT_STATUSES)[number];

// Sums can exceed the bounds that amountSchema and qtySchema put on one document.
const decimalSchema = z.string();

/** The fields up to grandTotal cover completed bills. A credit note counts on its own day and counter. */
const salesFiguresSchema = z.object({
  billCount: z.int(),
  discountTotal: decimalSchema,
  subtotal: decimalSchema,
  taxTotal: decimalSchema,
  roundOff: decimalSchema,
  grandTotal: decimalSchema,
  returnCount: z.int(),
  returnTotal: decimalSchema,
  /** grandTotal − returnTotal */
  netTotal: decimalSchema,
});
export type SalesFigures = z.infer<typeof salesFiguresSchema>;

const itemReferenceSchema = z.object({
  itemId: z.string(),
  name: z.string(),
  code: z.string().nullable(),
  unit: z.string(),
});

/** Quantities are in the item's own unit, also for lines that sold a pack. */
const itemSalesRowSchema = itemReferenceSchema.extend({
  qty: decimalSchema,
  returnedQty: decimalSchema,
  netQty: decimalSchema,
  /** Line totals less returns. It includes tax and excludes round-off. */
  netTotal: decimalSchema,
  /** Null for an item without stock. */
  stockQty: decimalSchema.nullable(),
});

export const REPORT_ROW_SCHEMAS = {
  'sales-by-day': salesFiguresSchema.extend({date: z.string()}),
  'sales-by-counter': salesFiguresSchema.extend({
    counterId: z.string(),
    name: z.string(),
  }),
  'payment-modes': z.object({
    mode: z.enum(PAYMENT_MODES),
    /** A bill with a split payment counts once for each of its modes. */
    billCount: z.int(),
    amount: decimalSchema,
    returnTotal: decimalSchema,
    netTotal: decimalSchema,
  }),
  'tax-summary': z.object({
    taxPercent: decimalSchema,
    taxableAmount: decimalSchema,
    taxAmount: decimalSchema,
    returnedTaxableAmount: decimalSchema,
    returnedTaxAmount: decimalSchema,
    netTaxableAmount: decimalSchema,
    netTaxAmount: decimalSchema,
    /** The four GST parts of netTaxAmount: exact, so up to 3 decimal places, and zero outside India. */
    cgstAmount: decimalSchema,
    sgstAmount: decimalSchema,
    utgstAmount: decimalSchema,
    igstAmount: decimalSchema,
  }),
  stock: itemReferenceSchema.extend({
    stockQty: decimalSchema,
    reorderLevel: decimalSchema,
    /** stockQty × cost. Null without a cost or without positive stock. */
    stockValue: decimalSchema.nullable(),
    status: z.enum(STOCK_REPORT_STATUSES),
    isNegative: z.boolean(),
    /** Also true at the reorder level itself. */
    isBelowReorderLevel: z.boolean(),
  }),
  'top-items': itemSalesRowSchema,
  'slow-items': itemSalesRowSchema,
  'regular-customers': z.object({
    customerId: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    visitCount: z.int(),
    /** Completed bills less credit notes, in the same days as visitCount. */
    totalSpent: decimalSchema,
    lastVisitDate: z.string(),
  }),
};

export type ReportName = keyof typeof REPORT_ROW_SCHEMAS;
export type ReportRow<Name extends ReportName> = z.infer<
  (typeof REPORT_ROW_SCHEMAS)[Name]
>;

export const REPORT_NAMES = Object.keys(REPORT_ROW_SCHEMAS) as ReportName[];
