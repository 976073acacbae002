import {isIndianStore} from '../india';

/** The chart of accounts, in trial balance order. The names are those of exported files. */
export const ACCOUNT_NAMES = {
  cash: 'Cash',
  bank: 'Bank',
  card: 'Card',
  upi: 'UPI',
  customers: 'Customers',
  suppliers: 'Suppliers',
  sales: 'Sales',
  salesReturns: 'Sales Returns',
  openingStock: 'Opening Stock',
  purchases: 'Purchases',
  purchaseReturns: 'Purchase Returns',
  outputCgst: 'Output CGST',
  outputSgst: 'Output SGST',
  outputUtgst: 'Output UTGST',
  outputIgst: 'Output IGST',
  outputTax: 'Output Tax',
  inputCgst: 'Input CGST',
  inputSgst: 'Input SGST',
  inputUtgst: 'Input UTGST',
  inputIgst: 'Input IGST',
  inputTax: 'Input Tax',
  expenses: 'Shop Expenses',
  cashDifferences: 'Cash Short or Over',
  roundOff: 'Round Off',
  cashTransfers: 'Cash In and Out',
  voidRefunds: 'Refunds on Cancelled Bills',
  openingBalances: 'Opening Balances',
} as const;

export type Account = keyof typeof ACCOUNT_NAMES;
export const ACCOUNTS = Object.keys(ACCOUNT_NAMES) as [Account, ...Account[]];

/** A posting to one of these also belongs to the ledger of its document's customer or supplier. */
export type PartyAccount = 'customers' | 'suppliers';

export function isPartyAccount(account: Account): account is PartyAccount {
  return account === 'customers' || account === 'suppliers';
}

/** "plain" is the undivided tax of a store outside India. */
export const TAX_ACCOUNTS = {
  output: {
    CGST: 'outputCgst',
    SGST: 'outputSgst',
    UTGST: 'outputUtgst',
    IGST: 'outputIgst',
    plain: 'outputTax',
  },
  input: {
    CGST: 'inputCgst',
    SGST: 'inputSgst',
    UTGST: 'inputUtgst',
    IGST: 'inputIgst',
    plain: 'inputTax',
  },
} as const satisfies Record<string, Record<string, Account>>;

export function isTaxAccount(account: Account): boolean {
  return Object.values(TAX_ACCOUNTS).some(accounts =>
    Object.values<Account>(accounts).includes(account),
  );
}

/** Leaves out the tax accounts that a store of this country does not use. */
export function listStoreAccounts(store: {currency: string}): Account[] {
  const plainAccounts: Account[] = [
    TAX_ACCOUNTS.output.plain,
    TAX_ACCOUNTS.input.plain,
  ];
  return ACCOUNTS.filter(
    account =>
      !isTaxAccount(account) ||
      plainAccounts.includes(account) !== isIndianStore(store),
  );
}
