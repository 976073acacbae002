import {
  calculateRegisterFigures,
  REGISTERS,
  type BookRow,
  type RegisterName,
} from '@counterfoil/domain/accounting';
import {findIndianState, isIndianStore} from '@counterfoil/domain/india';
import {sql} from 'kysely';
import {matchAny} from '../../database';
import {readPage} from '../../http/readPage';
import type {SheetColumn} from '../../spreadsheets/Sheet';
import {
  generateVouchers,
  listPostings,
  listVouchers,
  matchDates,
  sumVouchers,
  voucherKeySchema,
  type Condition,
  type Voucher,
} from '../vouchers/repository';
import {getTaxIdHeader, VOUCHER_COLUMNS, type Book} from './Book';

type RegisterRow = BookRow<RegisterName>;

const GST_COLUMNS: SheetColumn<RegisterRow>[] = [
  ['CGST', 'amount', row => row.cgstAmount],
  ['SGST/UTGST', 'amount', row => row.sgstAmount],
  ['IGST', 'amount', row => row.igstAmount],
];

function formatState({stateCode}: RegisterRow): string | null {
  const state = findIndianState(stateCode ?? '');
  return state ? `${state.code}-${state.name}` : stateCode;
}

function createRegister(
  name: RegisterName,
  title: string,
  stateHeader: string,
): Book<RegisterName, RegisterRow> {
  const isInRegister: Condition = sql`kind = ${matchAny(REGISTERS[name].kinds)}`;
  const addFigures = (voucher: Voucher): Voucher & RegisterRow =>
    Object.assign(voucher, calculateRegisterFigures(name, voucher.postings));
  const stateColumn: SheetColumn<RegisterRow> = [
    stateHeader,
    'text',
    formatState,
  ];

  return {
    title,

    async readPage(query, cursor) {
      const page = await readPage(cursor, voucherKeySchema, (lastKey, limit) =>
        listVouchers(query, isInRegister, lastKey, limit),
      );
      const sums = await sumVouchers(query, {
        condition: sql`${matchDates(query)} AND ${isInRegister}`,
      });
      return {
        ...page,
        rows: page.rows.map(addFigures),
        totals: calculateRegisterFigures(name, listPostings(sums)),
      };
    },

    listColumns: query => [
      ...VOUCHER_COLUMNS,
      [getTaxIdHeader(query), 'text', row => row.partyTaxId],
      ...(isIndianStore(query.store) ? [stateColumn] : []),
      ['Value', 'amount', row => row.netAmount],
      ...(isIndianStore(query.store) ? GST_COLUMNS : []),
      ['Total tax', 'amount', row => row.taxAmount],
      ['Round off', 'amount', row => row.roundOff],
      ['Total', 'amount', row => row.total],
    ],

    async *generateRows(query) {
      for await (const voucher of generateVouchers(query, isInRegister)) {
        yield addFigures(voucher);
      }
    },
  };
}

export const salesRegister = createRegister(
  'sales-register',
  'Sales register',
  'Place of supply',
);
export const purchaseRegister = createRegister(
  'purchase-register',
  'Purchase register',
  'Supplier state',
);
