import * as z from 'zod';
import {createPageSchema} from '../paging';
import {createTextSchema, dateSchema, idSchema} from '../validation';
import {ACCOUNTS} from './accounts';
import {DOCUMENT_KINDS} from './documents';

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];

/** In the order of their import. */
export const TALLY_FILES = ['masters', 'opening-balances', 'vouchers'] as const;
export type TallyFile = (typeof TALLY_FILES)[number];

export const PROFIT_PERIODS = ['day', 'month'] as const;

export const bookFilterSchema = z.object({
  from: dateSchema,
  to: dateSchema,
  account: z.enum(ACCOUNTS).default('cash').describe('Applies to ledger'),
  partyId: idSchema
    .optional()
    .describe('Narrows the ledger of customers or suppliers to one of them'),
  search: createTextSchema(200)
    .default('')
    .describe('Part of the name of an item, customer or supplier'),
  sort: z
    .enum(['name', 'unitCost', 'stockValue', 'salesAmount', 'grossProfit'])
    .default('name')
    .describe('Applies to stock-valuation and profit-by-item'),
  direction: z.enum(['asc', 'desc']).default('asc'),
  period: z
    .enum(PROFIT_PERIODS)
    .default('day')
    .describe('Applies to profit-by-period'),
});
export type BookFilter = z.input<typeof bookFilterSchema>;

const decimalSchema = z.string();

const voucherHeaderSchema = z.object({
  /** A cancellation has the id of its bill. */
  id: z.string(),
  kind: z.enum(DOCUMENT_KINDS),
  date: z.string(),
  number: z.string().nullable(),
  note: z.string().nullable(),
  party: z.object({id: z.string(), name: z.string()}).nullable(),
});
export type VoucherHeader = z.infer<typeof voucherHeaderSchema>;

const registerFiguresSchema = z.object({
  /** The value before tax, plus any purchase tax that gave no input credit. */
  netAmount: decimalSchema,
  cgstAmount: decimalSchema,
  /** SGST or UTGST. */
  sgstAmount: decimalSchema,
  igstAmount: decimalSchema,
  taxAmount: decimalSchema,
  roundOff: decimalSchema,
  total: decimalSchema,
});
export type RegisterFigures = z.infer<typeof registerFiguresSchema>;

const registerPageSchema = createPageSchema(
  voucherHeaderSchema.extend({
    ...registerFiguresSchema.shape,
    partyTaxId: z.string().nullable(),
    /** The place of supply of a sale, or the supplier's state. */
    stateCode: z.string().nullable(),
  }),
).extend({totals: registerFiguresSchema});

/** opening and closing are positive for a debit balance. */
const balanceSchema = z.object({
  opening: decimalSchema,
  debit: decimalSchema,
  credit: decimalSchema,
  closing: decimalSchema,
});
export type Balance = z.infer<typeof balanceSchema>;

const partyBalancePageSchema = createPageSchema(
  balanceSchema.extend({
    id: z.string(),
    name: z.string(),
    phone: z.string().nullable(),
    taxId: z.string().nullable(),
  }),
).extend({totals: balanceSchema});

const profitFiguresSchema = z.object({
  salesAmount: decimalSchema,
  costOfSales: decimalSchema,
  grossProfit: decimalSchema,
});
export type ProfitFigures = z.infer<typeof profitFiguresSchema>;

/** stockValue = openingValue + purchaseValue + adjustmentValue − soldValue. */
export const itemAmountsSchema = profitFiguresSchema.extend({
  openingValue: decimalSchema,
  purchaseValue: decimalSchema,
  adjustmentValue: decimalSchema,
  soldValue: decimalSchema,
  stockValue: decimalSchema,
});
export type ItemAmounts = z.infer<typeof itemAmountsSchema>;

const itemPageSchema = createPageSchema(
  itemAmountsSchema.extend({
    id: z.string(),
    name: z.string(),
    code: z.string().nullable(),
    unit: z.string(),
    soldQty: decimalSchema,
    stockQty: decimalSchema,
    unitCost: decimalSchema.nullable(),
  }),
).extend({
  totals: itemAmountsSchema.extend({
    missingCostCount: z.int(),
    negativeStockCount: z.int(),
  }),
});

/** totals cover the whole date range, whichever page is read. */
export const BOOK_PAGE_SCHEMAS = {
  'day-book': createPageSchema(
    voucherHeaderSchema.extend({
      postings: z.array(
        z.object({account: z.enum(ACCOUNTS), amount: decimalSchema}),
      ),
    }),
  ).extend({totals: balanceSchema.pick({debit: true, credit: true})}),
  'sales-register': registerPageSchema,
  'purchase-register': registerPageSchema,
  ledger: createPageSchema(
    voucherHeaderSchema.extend({
      /** Positive for a debit, like balance. */
      amount: decimalSchema,
      balance: decimalSchema,
      oppositeAccounts: z.array(z.enum(ACCOUNTS)),
    }),
  ).extend({totals: balanceSchema, partyName: z.string().nullable()}),
  'customer-balances': partyBalancePageSchema,
  'supplier-balances': partyBalancePageSchema,
  'trial-balance': createPageSchema(
    balanceSchema.extend({account: z.enum(ACCOUNTS)}),
  ).extend({
    totals: z.object({
      debit: decimalSchema,
      credit: decimalSchema,
      closingDebit: decimalSchema,
      closingCredit: decimalSchema,
    }),
  }),
  'stock-valuation': itemPageSchema,
  'profit-by-item': itemPageSchema,
  'profit-by-period': createPageSchema(
    profitFiguresSchema.extend({periodStart: z.string()}),
  ).extend({totals: profitFiguresSchema}),
};

export type BookName = keyof typeof BOOK_PAGE_SCHEMAS;
export const BOOK_NAMES = Object.keys(BOOK_PAGE_SCHEMAS) as BookName[];

export type BookPage<Name extends BookName> = z.infer<
  (typeof BOOK_PAGE_SCHEMAS)[Name]
>;
export type BookRow<Name extends BookName> = BookPage<Name>['rows'][number];
export type PartyBookName = 'customer-balances' | 'supplier-balances';
export type ItemBookName = 'stock-valuation' | 'profit-by-item';
