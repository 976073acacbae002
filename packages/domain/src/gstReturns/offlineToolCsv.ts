// File names, headers and values follow the templates of GSTN's Returns Offline Tool 3.2.4.
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatCsvRows, type CsvCell} from '../csv';
import {findIndianState} from '../india';
import {sumMoney} from '../money';
import {getDocumentType} from './portalJson';
import type {
  B2csRow,
  DocumentSection,
  Gstr1,
  HsnRow,
  NilRow,
  RateRow,
  SectionDocument,
  SeriesRow,
} from './schemas';
import {getTotalTax} from './taxAmounts';

export interface ReturnFile {
  /** The file name without its extension. */
  name: string;
  chunks: AsyncIterable<string> | Iterable<string>;
}

/** Cell getters by header, in column order. */
type Columns<Row> = Record<string, (row: Row) => CsvCell>;
type DocumentRow = SectionDocument &
  Pick<RateRow, 'taxPercent' | 'taxableAmount'>;

const NIL_DESCRIPTIONS: Record<NilRow['supplyType'], string> = {
  INTRB2B: 'Inter-State supplies to registered persons',
  INTRAB2B: 'Intra-State supplies to registered persons',
  INTRB2C: 'Inter-State supplies to unregistered persons',
  INTRAB2C: 'Intra-State supplies to unregistered persons',
};

function getBlankCell(): CsvCell {
  return '';
}

function formatDate({businessDate}: SectionDocument): string {
  return format(parseISO(businessDate), 'dd-MMM-yy');
}

/** Spells the state as the tool's list does. */
function formatPlaceOfSupply(row: {placeOfSupply: string}): string {
  const stateName = (findIndianState(row.placeOfSupply)?.name ?? '')
    .replace(/ and /g, ' & ')
    .replace('Lakshadweep', 'Lakshdweep');
  return `${row.placeOfSupply}-${stateName}`;
}

const BUYER_COLUMNS: Columns<DocumentRow> = {
  'GSTIN/UIN of Recipient': row => row.buyerGstin,
  'Receiver Name': row => row.buyerName,
};
const INVOICE_COLUMNS: Columns<DocumentRow> = {
  'Invoice Number': row => row.number,
  'Invoice date': formatDate,
  'Invoice Value': row => row.grandTotal,
  'Place Of Supply': formatPlaceOfSupply,
};
const NOTE_COLUMNS: Columns<DocumentRow> = {
  'Note Number': row => row.number,
  'Note Date': formatDate,
  'Note Type': () => 'C',
  'Place Of Supply': formatPlaceOfSupply,
};
const RATE_COLUMNS: Columns<DocumentRow> = {
  Rate: row => row.taxPercent,
  'Taxable Value': row => row.taxableAmount,
  'Cess Amount': getBlankCell,
};
const NOTE_VALUE_COLUMNS: Columns<DocumentRow> = {
  'Note Value': row => row.grandTotal,
  'Applicable % of Tax Rate': getBlankCell,
  ...RATE_COLUMNS,
};

const DOCUMENT_COLUMNS: Record<DocumentSection, Columns<DocumentRow>> = {
  b2b: {
    ...BUYER_COLUMNS,
    ...INVOICE_COLUMNS,
    'Reverse Charge': () => 'N',
    'Applicable % of Tax Rate': getBlankCell,
    'Invoice Type': () => 'Regular B2B',
    'E-Commerce GSTIN': getBlankCell,
    ...RATE_COLUMNS,
  },
  b2cl: {
    ...INVOICE_COLUMNS,
    'Applicable % of Tax Rate': getBlankCell,
    ...RATE_COLUMNS,
    'E-Commerce GSTIN': getBlankCell,
  },
  cdnr: {
    ...BUYER_COLUMNS,
    ...NOTE_COLUMNS,
    'Reverse Charge': () => 'N',
    'Note Supply Type': () => 'Regular B2B',
    ...NOTE_VALUE_COLUMNS,
  },
  cdnur: {'UR Type': () => 'B2CL', ...NOTE_COLUMNS, ...NOTE_VALUE_COLUMNS},
};

const B2CS_COLUMNS: Columns<B2csRow> = {
  Type: () => 'OE',
  'Place Of Supply': formatPlaceOfSupply,
  Rate: row => row.taxPercent,
  'Applicable % of Tax Rate': getBlankCell,
  'Taxable Value': row => row.taxableAmount,
  'Cess Amount': getBlankCell,
  'E-Commerce GSTIN': getBlankCell,
};

const NIL_COLUMNS: Columns<NilRow> = {
  Description: row => NIL_DESCRIPTIONS[row.supplyType],
  'Nil Rated Supplies': row => row.nilRated,
  'Exempted(other than nil rated/non GST supply)': row => row.exempt,
  'Non-GST Supplies': row => row.nonGst,
};

const HSN_COLUMNS: Columns<HsnRow> = {
  HSN: row => row.hsn,
  Description: getBlankCell,
  UQC: row => row.unitLabel,
  'Total Quantity': row => row.qty,
  'Total Value': row => sumMoney([row.taxableAmount, getTotalTax(row)]),
  'Taxable Value': row => row.taxableAmount,
  'Integrated Tax Amount': row => row.igstAmount,
  'Central Tax Amount': row => row.cgstAmount,
  'State/UT Tax Amount': row => row.sgstAmount,
  'Cess Amount': () => '0.00',
  Rate: row => row.taxPercent,
};

const SERIES_COLUMNS: Columns<SeriesRow> = {
  'Nature of Document': row => getDocumentType(row).doc_typ,
  'Sr. No. From': row => row.firstNumber,
  'Sr. No. To': row => row.lastNumber,
  'Total Number': row => row.totalCount,
  Cancelled: row => row.cancelledCount,
};

function formatRows<Row>(columns: Columns<Row>, rows: Row[]): string {
  const getters = Object.values(columns);
  return formatCsvRows(rows.map(row => getters.map(getCell => getCell(row))));
}

/** Like the templates, a file has no byte order mark. */
function formatHeader(columns: object): string {
  return formatCsvRows([Object.keys(columns)]);
}

/** Returns no file for an empty section. */
function formatSection<Row>(
  name: string,
  columns: Columns<Row>,
  rows: Row[],
): ReturnFile[] {
  return rows.length > 0
    ? [{name, chunks: [formatHeader(columns), formatRows(columns, rows)]}]
    : [];
}

/** The file has one row for each rate of each document. */
export function formatDocumentCsv(
  section: DocumentSection,
  documents: AsyncIterable<SectionDocument>,
): ReturnFile {
  const columns = DOCUMENT_COLUMNS[section];

  async function* generateChunks(): AsyncGenerator<string> {
    yield formatHeader(columns);
    for await (const source of documents) {
      yield formatRows(
        columns,
        source.rates.map(({taxPercent, taxableAmount}) => ({
          taxPercent,
          taxableAmount,
          ...source,
        })),
      );
    }
  }
  return {
    name: section === 'b2b' ? 'b2b,sez,de' : section,
    chunks: generateChunks(),
  };
}

export function formatSummaryCsv(summary: Gstr1): ReturnFile[] {
  const hasHsn = (row: HsnRow): boolean => row.hsn !== null;
  return [
    ...formatSection('b2cs', B2CS_COLUMNS, summary.b2cs),
    ...formatSection('exemp', NIL_COLUMNS, summary.nil),
    ...formatSection('hsn(b2b)', HSN_COLUMNS, summary.hsnB2b.filter(hasHsn)),
    ...formatSection('hsn(b2c)', HSN_COLUMNS, summary.hsnB2c.filter(hasHsn)),
    ...formatSection('docs', SERIES_COLUMNS, summary.series),
  ];
}
