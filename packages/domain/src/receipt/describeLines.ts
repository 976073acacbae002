import {addMonths} from 'date-fns/addMonths';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {calculateLineDiscount, getLineNet} from '../billing';
import type {IsoDate} from '../dates';
import {isIndianStore} from '../india';
import {isPositive, toDecimal, type Decimal} from '../money';
import type {BatchQty, BillLine, Seller, ZeroTaxKind} from '../schemas';
import {isExpiryOnlyBatch} from '../stock/isExpiryOnlyBatch';
import type {DocumentSection} from './documentContent';
import {
  formatDocumentDate,
  formatFigure,
  formatLineQty,
  removeEmpty,
} from './format';
import {isGstRegistered} from './describeParties';

/** A line of a bill or quotation, or a credit note line, which has no price. */
export type SaleLine = Partial<BillLine> &
  Pick<
    BillLine,
    'name' | 'unit' | 'qty' | 'taxPercent' | 'taxAmount' | 'lineTotal'
  >;

interface LineContext {
  seller: Seller;
  isTaxVisible: boolean;
  /** Absent when the document starts no warranty. */
  warrantyStartDate?: IsoDate;
}

const CELL_NAMES = [
  'hsn',
  'qty',
  'mrp',
  'price',
  'discount',
  'taxable',
  'taxRate',
  'tax',
] as const;
type LineCells = Record<(typeof CELL_NAMES)[number], string>;

export const ZERO_TAX_LABELS: Record<ZeroTaxKind, string> = {
  nilRated: '0%',
  exempt: 'Exempt',
  nonGst: 'Non-GST',
};

function getTaxName(seller: Seller): string {
  return isIndianStore(seller) ? 'GST' : 'Tax';
}

function getHeaders(seller: Seller): LineCells {
  return {
    hsn: 'HSN',
    qty: 'Qty',
    mrp: isIndianStore(seller) ? 'MRP' : 'List price',
    price: 'Price',
    discount: 'Discount',
    taxable: 'Taxable',
    taxRate: 'Rate',
    tax: getTaxName(seller),
  };
}

function formatTaxRate(line: SaleLine, seller: Seller): string {
  return isPositive(line.taxPercent) || !isIndianStore(seller)
    ? `${toDecimal(line.taxPercent)}%`
    : ZERO_TAX_LABELS[line.zeroTaxKind ?? 'nilRated'];
}

export function getLineDiscount(line: SaleLine): Decimal {
  const {unitPrice, priceIncludesTax = true} = line;
  return unitPrice
    ? calculateLineDiscount({...line, unitPrice, priceIncludesTax})
    : '0';
}

function formatCells(
  line: SaleLine,
  {seller, isTaxVisible}: LineContext,
): LineCells {
  const formatCell = (amount?: Decimal | null | false): string =>
    amount ? formatFigure(amount, seller.currency) : '';
  const discount = getLineDiscount(line);
  return {
    hsn: isGstRegistered(seller) ? (line.hsn ?? '') : '',
    qty: formatLineQty(line),
    mrp: formatCell(line.mrp),
    price: formatCell(line.unitPrice),
    discount: formatCell(isPositive(discount) && discount),
    taxable: formatCell(isTaxVisible && getLineNet(line)),
    taxRate: isTaxVisible ? formatTaxRate(line, seller) : '',
    tax: formatCell(isTaxVisible && line.taxAmount),
  };
}

function formatDetails(
  line: SaleLine,
  cells: LineCells,
  headers: LineCells,
): string[] {
  const isTaxAdded =
    line.priceIncludesTax === false && isPositive(line.taxPercent);
  const taxRate = cells.taxRate.endsWith('%')
    ? `${isTaxAdded ? '+' : ''}${headers.tax} ${cells.taxRate}`
    : cells.taxRate;
  const formatLabeledCell = (name: keyof LineCells): string =>
    cells[name] && `${headers[name]} ${cells[name]}`;
  return removeEmpty([
    removeEmpty([cells.qty, cells.price]).join(' x '),
    removeEmpty([formatLabeledCell('mrp'), formatLabeledCell('discount')]).join(
      ', ',
    ),
    removeEmpty([taxRate, formatLabeledCell('hsn')]).join(', '),
  ]);
}

function formatWarranty(monthCount: number, startDate: IsoDate): string {
  const endDate = formatISO(addMonths(parseISO(startDate), monthCount), {
    representation: 'date',
  });
  return `Warranty until ${formatDocumentDate(endDate)}`;
}

function formatBatch(batch: BatchQty): string {
  const {batchNo, expiryDate} = batch;
  if (!expiryDate) {
    return `Batch ${batchNo}`;
  }
  const date = formatDocumentDate(expiryDate);
  return isExpiryOnlyBatch(batch)
    ? `Expires ${date}`
    : `Batch ${batchNo}, expires ${date}`;
}

function formatNotes(
  line: SaleLine,
  {warrantyStartDate}: LineContext,
): string[] {
  const serialNumbers = line.serialNumbers?.join(', ');
  return removeEmpty([
    line.packSize && `${toDecimal(line.packSize)} per ${line.unit}`,
    ...(line.batches ?? []).map(formatBatch),
    serialNumbers && `Serial no. ${serialNumbers}`,
    line.warrantyMonths && warrantyStartDate
      ? formatWarranty(line.warrantyMonths, warrantyStartDate)
      : null,
  ]);
}

/** Describes the item table. A column that is empty on every line is left out. */
export function describeLines(
  lines: readonly SaleLine[],
  context: LineContext,
): DocumentSection {
  const headers = getHeaders(context.seller);
  const entries = lines.map(line => ({
    line,
    cells: formatCells(line, context),
  }));
  const names = CELL_NAMES.filter(name =>
    entries.some(({cells}) => cells[name]),
  );
  return {
    columns: ['Item', ...names.map(name => headers[name]), 'Amount'],
    rows: entries.map(({line, cells}) => ({
      label: line.name,
      value: formatFigure(line.lineTotal, context.seller.currency),
      cells: names.map(name => cells[name]),
      details: formatDetails(line, cells, headers),
      notes: formatNotes(line, context),
    })),
  };
}
