import {
  DOCUMENT_KIND_NAMES,
  type Balance,
  type BookName,
  type BookPage,
  type VoucherHeader,
} from '@counterfoil/domain/accounting';
import {isIndianStore} from '@counterfoil/domain/india';
import {
  isNegative,
  isPositive,
  negateDecimal,
  type Decimal,
} from '@counterfoil/domain/money';
import type {Sheet, SheetColumn} from '../../spreadsheets/Sheet';
import type {BookQuery, StoreQuery} from '../bookQuery';

export interface Book<Name extends BookName, SheetRow> {
  title: Sheet<SheetRow>['title'];
  readPage(query: BookQuery, cursor?: string): Promise<BookPage<Name>>;
  listColumns(query: BookQuery): SheetColumn<SheetRow>[];
  generateRows(query: BookQuery): AsyncIterable<SheetRow>;
}

export const VOUCHER_COLUMNS: SheetColumn<Partial<VoucherHeader>>[] = [
  ['Date', 'date', row => row.date],
  ['Type', 'text', row => row.kind && DOCUMENT_KIND_NAMES[row.kind]],
  ['Number', 'text', row => row.number],
  ['Party', 'text', row => row.party?.name],
];

/** Returns two columns that show a signed amount on its side. */
export function listSideColumns<Row>(
  [debitHeader, creditHeader]: [string, string],
  getAmount: (row: Row) => Decimal,
): SheetColumn<Row>[] {
  const getDebit = (amount: Decimal): Decimal | null =>
    isPositive(amount) ? amount : null;
  const getCredit = (amount: Decimal): Decimal | null =>
    isNegative(amount) ? negateDecimal(amount) : null;
  return [
    [debitHeader, 'amount', row => getDebit(getAmount(row))],
    [creditHeader, 'amount', row => getCredit(getAmount(row))],
  ];
}

export const BALANCE_COLUMNS: SheetColumn<Balance>[] = [
  ...listSideColumns<Balance>(
    ['Opening debit', 'Opening credit'],
    row => row.opening,
  ),
  ['Debit', 'amount', row => row.debit],
  ['Credit', 'amount', row => row.credit],
  ...listSideColumns<Balance>(
    ['Closing debit', 'Closing credit'],
    row => row.closing,
  ),
];

export function getTaxIdHeader({store}: StoreQuery): string {
  return isIndianStore(store) ? 'GSTIN' : 'Tax ID';
}
