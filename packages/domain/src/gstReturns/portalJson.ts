// The shapes follow GSTN's "Save GSTR1" schema v4.1. It limits a number to 15 significant
// digits, and JSON.stringify(Number(text)) reproduces every such decimal exactly.
import type {IsoDate} from '../dates';
import {groupRows} from './groupRows';
import {getPeriodRange, type ReturnPeriod} from './period';
import type {
  DocumentSection,
  Gstr1,
  HsnRow,
  RateRow,
  SectionDocument,
  SeriesRow,
} from './schemas';
import {getUnitCode} from './unitCodes';

interface PortalFile {
  gstin: string;
  period: ReturnPeriod;
  /** Each section's documents, ordered by buyerGstin or, without one, by placeOfSupply. */
  sections: [DocumentSection, AsyncIterable<SectionDocument>][];
  /** A return that is split has its summary sections in only one file. */
  summary?: Gstr1;
}

const INVOICE_TYPE = {doc_num: 1, doc_typ: 'Invoices for outward supply'};
const CREDIT_NOTE_TYPE = {doc_num: 5, doc_typ: 'Credit Note'};

export function getDocumentType(row: SeriesRow): typeof INVOICE_TYPE {
  return row.isCreditNote ? CREDIT_NOTE_TYPE : INVOICE_TYPE;
}

/** Returns MMYYYY of the period's last month. */
export function formatPortalPeriod(period: ReturnPeriod): string {
  const {to} = getPeriodRange(period);
  return to.slice(5, 7) + to.slice(0, 4);
}

function formatPortalDate(date: IsoDate): string {
  return date.split('-').reverse().join('-');
}

/** The portal refuses an empty section, so this drops empty arrays and returns undefined if none is left. */
function omitEmptyArrays(arrays: Record<string, object[]>): object | undefined {
  const entries = Object.entries(arrays).filter(([, rows]) => rows.length > 0);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function describeRate(row: RateRow, isInterState: boolean): object {
  return {
    txval: Number(row.taxableAmount),
    rt: Number(row.taxPercent),
    ...(isInterState
      ? {iamt: Number(row.igstAmount)}
      : {camt: Number(row.cgstAmount), samt: Number(row.sgstAmount)}),
    csamt: 0,
  };
}

function describeDocument(
  section: DocumentSection,
  source: SectionDocument,
): object {
  const {number, buyerGstin, placeOfSupply: pos} = source;
  const date = formatPortalDate(source.businessDate);
  // With a spread first, Node.js 20 would create a hidden class for each document, which fills the heap.
  return {
    val: Number(source.grandTotal),
    ...(source.isCreditNote
      ? {ntty: 'C', nt_num: number, nt_dt: date}
      : {inum: number, idt: date}),
    ...(buyerGstin && {pos, rchrg: 'N', inv_typ: 'R'}),
    ...(section === 'cdnur' && {pos, typ: 'B2CL'}),
    itms: source.rates.map((rate, index) => ({
      num: index + 1,
      itm_det: describeRate(rate, source.isInterState),
    })),
  };
}

/** Returns the JSON text before and after the documents of source's group. */
function getGroupDelimiters(
  section: DocumentSection,
  {buyerGstin, placeOfSupply}: SectionDocument,
): {start: string; end: string} {
  switch (section) {
    case 'b2b':
      return {
        start: `{"ctin":${JSON.stringify(buyerGstin)},"inv":[`,
        end: ']}',
      };
    case 'b2cl':
      return {
        start: `{"pos":${JSON.stringify(placeOfSupply)},"inv":[`,
        end: ']}',
      };
    case 'cdnr':
      return {start: `{"ctin":${JSON.stringify(buyerGstin)},"nt":[`, end: ']}'};
    case 'cdnur':
      return {start: '', end: ''};
  }
}

/** Yields the section as a further member of an object, or nothing if it has no documents. */
async function* generateDocumentSection(
  section: DocumentSection,
  documents: AsyncIterable<SectionDocument>,
): AsyncGenerator<string> {
  let openGroup;
  for await (const source of documents) {
    const group = getGroupDelimiters(section, source);
    if (!openGroup) {
      yield `,"${section}":[${group.start}`;
    } else {
      yield group.start === openGroup.start
        ? ','
        : `${openGroup.end},${group.start}`;
    }
    yield JSON.stringify(describeDocument(section, source));
    openGroup = group;
  }
  if (openGroup) {
    yield `${openGroup.end}]`;
  }
}

function describeHsnRows(rows: HsnRow[]): object[] {
  return rows
    .filter(row => row.hsn)
    .map((row, index) => ({
      num: index + 1,
      hsn_sc: row.hsn,
      uqc: getUnitCode(row.unitLabel),
      qty: Number(row.qty),
      ...describeRate(row, true),
      ...describeRate(row, false),
    }));
}

function describeSeries(series: SeriesRow[]): object[] {
  return groupRows(series, row => String(row.isCreditNote)).map(group => ({
    ...getDocumentType(group[0]),
    docs: group.map((row, index) => ({
      num: index + 1,
      from: row.firstNumber,
      to: row.lastNumber,
      totnum: row.totalCount,
      cancel: row.cancelledCount,
      net_issue: row.totalCount - row.cancelledCount,
    })),
  }));
}

function describeSummarySections(summary: Gstr1): object {
  return {
    ...omitEmptyArrays({
      b2cs: summary.b2cs.map(row => ({
        sply_ty: row.isInterState ? 'INTER' : 'INTRA',
        typ: 'OE',
        pos: row.placeOfSupply,
        ...describeRate(row, row.isInterState),
      })),
    }),
    nil: omitEmptyArrays({
      inv: summary.nil.map(row => ({
        sply_ty: row.supplyType,
        nil_amt: Number(row.nilRated),
        expt_amt: Number(row.exempt),
        ngsup_amt: Number(row.nonGst),
      })),
    }),
    hsn: omitEmptyArrays({
      hsn_b2b: describeHsnRows(summary.hsnB2b),
      hsn_b2c: describeHsnRows(summary.hsnB2c),
    }),
    doc_issue: omitEmptyArrays({doc_det: describeSeries(summary.series)}),
  };
}

export async function* generatePortalJson({
  gstin,
  period,
  sections,
  summary,
}: PortalFile): AsyncGenerator<string> {
  const headerAndSummary = JSON.stringify({
    gstin,
    fp: formatPortalPeriod(period),
    version: 'GST3.2.4',
    hash: 'hash',
    ...(summary && describeSummarySections(summary)),
  });
  yield headerAndSummary.replace(/}$/, '');
  for (const [section, documents] of sections) {
    yield* generateDocumentSection(section, documents);
  }
  yield '}';
}
