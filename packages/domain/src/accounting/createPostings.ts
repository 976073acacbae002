import {
  addDecimals,
  isZero,
  multiplyDecimals,
  negateDecimal,
  toDecimal,
  type Decimal,
} from '../money';
import {TAX_ACCOUNTS, type Account} from './accounts';
import type {
  AccountingDocument,
  DocumentPayment,
  JournalKind,
  PurchaseDocument,
  SaleDocument,
  SettlementDocument,
  TaxedAmounts,
} from './documents';

/** amount is positive for a debit and negative for a credit. A GST half can have 3 decimal places. */
export interface Posting {
  account: Account;
  amount: Decimal;
}

const JOURNAL_ACCOUNTS: Record<JournalKind, [debit: Account, credit: Account]> =
  {
    customerOpening: ['customers', 'openingBalances'],
    supplierOpening: ['openingBalances', 'suppliers'],
    openingStock: ['openingStock', 'openingBalances'],
    cashIn: ['cash', 'cashTransfers'],
    cashOut: ['cashTransfers', 'cash'],
    expense: ['expenses', 'cash'],
    cashDifference: ['cash', 'cashDifferences'],
  };

function debitAccount(account: Account, amount: Decimal): Posting {
  return {account, amount: toDecimal(amount)};
}

function creditAccount(account: Account, amount: Decimal): Posting {
  return {account, amount: negateDecimal(amount)};
}

function reversePostings(postings: Posting[]): Posting[] {
  return postings.map(({account, amount}) => creditAccount(account, amount));
}

function debitPayments(payments: readonly DocumentPayment[]): Posting[] {
  return payments.map(({mode, amount}) =>
    debitAccount(mode === 'credit' ? 'customers' : mode, amount),
  );
}

function debitTax(
  direction: keyof typeof TAX_ACCOUNTS,
  {taxTotal, gstComponentNames}: TaxedAmounts,
): Posting[] {
  const accounts = TAX_ACCOUNTS[direction];
  const amount =
    gstComponentNames.length === 2
      ? multiplyDecimals(taxTotal, '0.5')
      : taxTotal;
  return gstComponentNames.length === 0
    ? [debitAccount(accounts.plain, amount)]
    : gstComponentNames.map(name => debitAccount(accounts[name], amount));
}

function postSale(sale: SaleDocument, account: Account): Posting[] {
  return [
    ...debitPayments(sale.payments),
    creditAccount(account, sale.subtotal),
    ...reversePostings(debitTax('output', sale)),
    creditAccount('roundOff', sale.roundOff),
  ];
}

function postPurchase(purchase: PurchaseDocument, account: Account): Posting[] {
  const {subtotal, taxTotal, roundOff, total, hasInputCredit} = purchase;
  return [
    creditAccount('suppliers', total),
    ...(hasInputCredit
      ? [debitAccount(account, subtotal), ...debitTax('input', purchase)]
      : [debitAccount(account, addDecimals(subtotal, taxTotal))]),
    debitAccount('roundOff', roundOff),
  ];
}

function postReceipt(
  {total, payments}: SettlementDocument,
  account: Account,
): Posting[] {
  return [creditAccount(account, total), ...debitPayments(payments)];
}

function postDocument(document: AccountingDocument): Posting[] {
  switch (document.kind) {
    case 'sale':
      return postSale(document, 'sales');
    case 'cancellation':
      return reversePostings(postSale(document, 'sales'));
    case 'creditNote':
      return reversePostings(postSale(document, 'salesReturns'));
    case 'purchase':
      return postPurchase(document, 'purchases');
    case 'purchaseReturn':
      return reversePostings(postPurchase(document, 'purchaseReturns'));
    case 'customerPayment':
      return postReceipt(document, 'customers');
    case 'customerRefund':
      return reversePostings(postReceipt(document, 'customers'));
    case 'supplierRefund':
      return postReceipt(document, 'suppliers');
    case 'supplierPayment':
      return reversePostings(postReceipt(document, 'suppliers'));
    case 'retainedPayment':
      return postReceipt(document, 'voidRefunds');
    case 'voidRefund':
      return reversePostings(postReceipt(document, 'voidRefunds'));
    default: {
      const [debited, credited] = JOURNAL_ACCOUNTS[document.kind];
      return [
        debitAccount(debited, document.total),
        creditAccount(credited, document.total),
      ];
    }
  }
}

/**
 * Maps a document's stored amounts to postings that sum to zero, under periodic inventory.
 * It never rounds, so the postings of a sum of documents equal the sum of their postings.
 */
export function createPostings(document: AccountingDocument): Posting[] {
  return postDocument(document).filter(({amount}) => !isZero(amount));
}
