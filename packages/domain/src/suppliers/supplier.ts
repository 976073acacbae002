import * as z from 'zod';
import {isIndianStore, isValidGstin} from '../india';
import {
  addressSchema,
  phoneSchema,
  stateCodeSchema,
  taxIdSchema,
} from '../schemas';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  nameSchema,
  positiveAmountSchema,
  signedAmountSchema,
} from '../validation';

export const SUPPLIER_PAYMENT_MODES = ['cash', 'upi', 'bank', 'card'] as const;

/** name is unique within a store, ignoring letter case. */
export const supplierProfileSchema = z.object({
  name: nameSchema,
  phone: phoneSchema.nullish(),
  taxId: taxIdSchema.nullish(),
  stateCode: stateCodeSchema.nullish(),
  address: addressSchema.nullish(),
  /** What the store owed before its first recorded purchase. Negative for an advance. */
  openingBalance: signedAmountSchema.default('0'),
});
export type SupplierProfile = z.infer<typeof supplierProfileSchema>;

/** An Indian store's supplier has a GSTIN or no tax ID. */
export function isValidSupplierTaxId(
  taxId: SupplierProfile['taxId'],
  store: {currency: string},
): boolean {
  return !taxId || !isIndianStore(store) || isValidGstin(taxId);
}

export const supplierSchema = supplierProfileSchema.extend({
  id: idSchema,
  /** What the store owes: openingBalance + purchases − returns − payments + refunds. */
  balance: signedAmountSchema,
});
export type Supplier = z.infer<typeof supplierSchema>;

/** A "refund" is money that the supplier pays back. */
export const supplierPaymentSchema = z.object({
  id: idSchema,
  kind: z.enum(['payment', 'refund']).default('payment'),
  amount: positiveAmountSchema,
  paymentMode: z.enum(SUPPLIER_PAYMENT_MODES),
  date: dateSchema,
  note: createTextSchema(200).nullish(),
});
export type SupplierPayment = z.infer<typeof supplierPaymentSchema>;

/** One row of a supplier's statement. For a purchase or a return, id is the purchase's. */
export const supplierEntrySchema = z.object({
  id: idSchema,
  kind: z.enum(['purchase', 'return', 'payment', 'refund']),
  date: dateSchema,
  /** The invoice number of a purchase or return, or the note of a payment. */
  reference: z.string().nullable(),
  paymentMode: z.enum(SUPPLIER_PAYMENT_MODES).nullable(),
  /** The change in the balance. */
  amount: signedAmountSchema,
  /** The balance after this entry. */
  balance: signedAmountSchema,
});
export type SupplierEntry = z.infer<typeof supplierEntrySchema>;
