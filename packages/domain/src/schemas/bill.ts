import * as z from 'zod';
import {
  amountSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  percentSchema,
  priceSchema,
  qtySchema,
  signedAmountSchema,
  timestampSchema,
} from '../validation';
import {customerInputSchema} from './customer';
import {batchQtySchema, itemInputSchema, labelSchema} from './item';
import {stateCodeSchema, storeProfileSchema} from './store';

export const MAX_LINES_PER_BILL = 1000;

export const PAYMENT_MODES = ['cash', 'card', 'upi', 'credit'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const SMS_STATES = ['none', 'queued', 'sent', 'failed'] as const;
export type SmsState = (typeof SMS_STATES)[number];

export const paymentSchema = z.object({
  mode: z.enum(PAYMENT_MODES),
  amount: amountSchema,
  /** The part of a cash amount that the other document of an exchange offsets. It changes only what is shown and printed. */
  exchangeAmount: amountSchema.optional(),
});
export type Payment = z.infer<typeof paymentSchema>;

export const documentNumberSchema = z.string().regex(/^[A-Za-z0-9/-]{1,16}$/);

/** The store as it was when the bill was made. */
const sellerSchema = storeProfileSchema.pick({
  name: true,
  taxId: true,
  state: true,
  currency: true,
  address: true,
  phone: true,
  registration: true,
});
export type Seller = z.infer<typeof sellerSchema>;

/** The customer as they were when the bill was made. */
const buyerSchema = customerInputSchema.pick({
  name: true,
  phone: true,
  address: true,
  taxId: true,
  stateCode: true,
});
export type Buyer = z.infer<typeof buyerSchema>;

/** The fields of every record that is made at a counter. */
export const counterRecordSchema = z.object({
  id: idSchema,
  counterId: idSchema,
  shiftId: idSchema.nullish(),
  /** A userId. It defaults to the member who pushes the record. */
  createdBy: idSchema.nullish(),
  createdAt: timestampSchema,
});

export const documentTotalsSchema = z.object({
  subtotal: amountSchema,
  taxTotal: amountSchema,
  roundOff: signedAmountSchema,
  grandTotal: amountSchema,
});
export type DocumentTotals = z.infer<typeof documentTotalsSchema>;

/** A bill as a device pushes it. The server fills seller, buyer and placeOfSupply when seller is absent. */
export const billInputSchema = counterRecordSchema.extend({
  ...documentTotalsSchema.shape,
  billNo: documentNumberSchema,
  customerId: idSchema.nullish(),
  status: z.enum(['completed', 'cancelled']),
  cancelReason: createTextSchema(200).nullish(),
  /** With a split payment, the mode of the largest part. */
  paymentMode: z.enum(PAYMENT_MODES),
  /** Present only for a split payment or an exchange. Read it through getBillPayments. */
  payments: z.array(paymentSchema).max(PAYMENT_MODES.length).nullish(),
  cashTendered: amountSchema.nullish(),
  seller: sellerSchema.nullish(),
  buyer: buyerSchema.nullish(),
  placeOfSupply: stateCodeSchema.nullish(),
});
export type BillInput = z.infer<typeof billInputSchema>;

export const billSchema = billInputSchema.extend({
  createdBy: idSchema,
  seller: sellerSchema,
  /** The day that reports count the bill on: its local date, or the day it arrived if that is earlier. */
  businessDate: dateSchema,
  syncState: z.enum(['local', 'synced']),
  smsState: z.enum(SMS_STATES),
});
export type Bill = z.infer<typeof billSchema>;

/** Lines keep the order in which they are pushed. */
export const billLineSchema = itemInputSchema
  .pick({
    id: true,
    name: true,
    unit: true,
    priceIncludesTax: true,
    mrp: true,
    hsn: true,
    zeroTaxKind: true,
    stockTracking: true,
    warrantyMonths: true,
  })
  .extend({
    billId: idSchema,
    itemId: idSchema,
    qty: qtySchema,
    unitPrice: priceSchema,
    discountPercent: percentSchema.nullish(),
    discountAmount: amountSchema.nullish(),
    /** This line's share of a discount on the whole bill. */
    billDiscountAmount: amountSchema.nullish(),
    taxPercent: percentSchema,
    taxAmount: amountSchema,
    lineTotal: amountSchema,
    /** Stock units per sold unit, when the line sells a pack. unit, unitPrice and mrp are then the pack's. */
    packSize: qtySchema.nullish(),
    /** The unit that packSize counts. Absent, the server takes the item's unit when the bill arrives. */
    stockUnit: itemInputSchema.shape.unit.nullish(),
    /** The batches that supplied the line, in stock units. Any remainder has no batch. */
    batches: z.array(batchQtySchema).max(100).nullish(),
    serialNumbers: z.array(labelSchema).max(1000).nullish(),
  });
export type BillLine = z.infer<typeof billLineSchema>;

export const billWithLinesSchema = billSchema.extend({
  lines: z.array(billLineSchema),
});
export type BillWithLines = z.infer<typeof billWithLinesSchema>;
