import {multiplyDecimals, sumDecimals, type Decimal} from '../money';
import {TAX_ACCOUNTS, type Account} from './accounts';
import {sumPostings} from './balances';
import type {Posting} from './createPostings';
import type {RegisterFigures} from './schemas';

export const REGISTERS = {
  'sales-register': {
    kinds: ['sale', 'cancellation', 'creditNote'],
    goodsAccounts: ['sales', 'salesReturns'],
    taxAccounts: TAX_ACCOUNTS.output,
    sign: '-1',
  },
  'purchase-register': {
    kinds: ['purchase', 'purchaseReturn'],
    goodsAccounts: ['purchases', 'purchaseReturns'],
    taxAccounts: TAX_ACCOUNTS.input,
    sign: '1',
  },
} as const;
export type RegisterName = keyof typeof REGISTERS;

/** Arranges postings as a register's columns. A sale or purchase is positive, and its reversal negative. */
export function calculateRegisterFigures(
  name: RegisterName,
  postings: readonly Posting[],
): RegisterFigures {
  const {goodsAccounts, taxAccounts, sign} = REGISTERS[name];
  const sumColumn = (...accounts: Account[]): Decimal =>
    multiplyDecimals(sumPostings(postings, ...accounts), sign);
  const netAmount = sumColumn(...goodsAccounts);
  const taxAmount = sumColumn(...Object.values(taxAccounts));
  const roundOff = sumColumn('roundOff');
  return {
    netAmount,
    cgstAmount: sumColumn(taxAccounts.CGST),
    sgstAmount: sumColumn(taxAccounts.SGST, taxAccounts.UTGST),
    igstAmount: sumColumn(taxAccounts.IGST),
    taxAmount,
    roundOff,
    total: sumDecimals([netAmount, taxAmount, roundOff]),
  };
}
