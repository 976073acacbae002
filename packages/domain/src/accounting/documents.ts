import type {GstComponentName} from '../billing';
import type {Decimal} from '../money';
import type {PurchasePaymentMode} from '../purchases';

/** The names are those of exported files. */
export const DOCUMENT_KIND_NAMES = {
  sale: 'Sale',
  cancellation: 'Bill cancelled',
  creditNote: 'Credit note',
  purchase: 'Purchase',
  purchaseReturn: 'Purchase return',
  customerPayment: 'Payment received',
  customerRefund: 'Paid back to customer',
  supplierPayment: 'Payment to supplier',
  supplierRefund: 'Refund from supplier',
  retainedPayment: 'Received for a cancelled bill',
  voidRefund: 'Refund on a cancelled bill',
  customerOpening: 'Customer opening balance',
  supplierOpening: 'Supplier opening balance',
  openingStock: 'Opening stock',
  cashIn: 'Cash in',
  cashOut: 'Cash out',
  expense: 'Expense',
  cashDifference: 'Cash short or over',
} as const;

export type DocumentKind = keyof typeof DOCUMENT_KIND_NAMES;
export const DOCUMENT_KINDS = Object.keys(DOCUMENT_KIND_NAMES) as [
  DocumentKind,
  ...DocumentKind[],
];

export interface DocumentPayment {
  mode: PurchasePaymentMode;
  amount: Decimal;
}

export interface TaxedAmounts {
  subtotal: Decimal;
  taxTotal: Decimal;
  roundOff: Decimal;
  /** Empty outside India. */
  gstComponentNames: readonly GstComponentName[];
}

/** A cancellation has the amounts of its bill. A credit note's payments are its refunds. */
export interface SaleDocument extends TaxedAmounts {
  kind: 'sale' | 'cancellation' | 'creditNote';
  payments: readonly DocumentPayment[];
}

/** It always goes to the supplier's ledger; paying it is another document. */
export interface PurchaseDocument extends TaxedAmounts {
  kind: 'purchase' | 'purchaseReturn';
  total: Decimal;
  hasInputCredit: boolean;
}

export interface SettlementDocument {
  kind:
    | 'customerPayment'
    | 'customerRefund'
    | 'supplierPayment'
    | 'supplierRefund'
    | 'retainedPayment'
    | 'voidRefund';
  total: Decimal;
  payments: readonly DocumentPayment[];
}

export type JournalKind = Exclude<
  DocumentKind,
  (SaleDocument | PurchaseDocument | SettlementDocument)['kind']
>;

/** total is negative for an advance, and for a cash shortage. */
interface JournalDocument {
  kind: JournalKind;
  total: Decimal;
}

export type AccountingDocument =
  SaleDocument | PurchaseDocument | SettlementDocument | JournalDocument;
