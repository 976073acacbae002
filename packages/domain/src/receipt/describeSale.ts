import {isInterStateSupply} from '../billing';
import {getLocalDate, type IsoDate} from '../dates';
import {findIndianState} from '../india';
import {isPositive} from '../money';
import type {
  Bill,
  BillWithLines,
  CreditNote,
  CreditNoteInput,
} from '../schemas';
import {describeLines} from './describeLines';
import {
  describeBuyer,
  describeSeller,
  isGstRegistered,
} from './describeParties';
import {
  describeRefunds,
  describeSettlement,
  describeTotals,
  type Sale,
} from './describeTotals';
import type {
  DocumentContent,
  DocumentField,
  DocumentRow,
} from './documentContent';
import {formatDocumentDate, formatDocumentTime, removeEmpty} from './format';

const COMPOSITION_DECLARATION =
  'Composition taxable person, not eligible to collect tax on supplies';

interface SaleDetails {
  title: string;
  fields: DocumentField[];
  settlementRows?: DocumentRow[];
  warrantyStartDate?: IsoDate;
}

function hasTaxedLine({lines}: Sale): boolean {
  return lines.some(line => isPositive(line.taxPercent));
}

/** The titles follow CGST Rules 46, 46A and 49. */
function getBillTitle(bill: Sale): string {
  if (!isGstRegistered(bill.seller)) {
    return 'Invoice';
  }
  if (!hasTaxedLine(bill)) {
    return 'Bill of Supply';
  }
  const hasUntaxedLine = bill.lines.some(line => !isPositive(line.taxPercent));
  return hasUntaxedLine && !bill.buyer?.taxId
    ? 'Invoice-cum-Bill of Supply'
    : 'Tax Invoice';
}

function describeSupply(sale: Sale): DocumentField[] {
  if (!isGstRegistered(sale.seller)) {
    return [];
  }
  const state = findIndianState(sale.placeOfSupply ?? '');
  const needsPlaceOfSupply =
    isInterStateSupply(sale) ||
    Boolean(sale.buyer?.taxId || sale.buyer?.stateCode);
  return removeEmpty([
    needsPlaceOfSupply &&
      state && {
        label: 'Place of supply',
        value: `${state.name} (${state.code})`,
      },
    hasTaxedLine(sale) && {label: 'Reverse charge', value: 'No'},
  ]);
}

function describeDate(
  sale: {createdAt: string},
  timeZone: string,
): DocumentField {
  return {label: 'Date', value: formatDocumentTime(sale.createdAt, timeZone)};
}

/** Decides what a bill, credit note or quotation says, from its stored amounts and parties. */
function describeSale(
  sale: Sale,
  {title, fields, settlementRows = [], warrantyStartDate}: SaleDetails,
): DocumentContent {
  const {seller, buyer} = sale;
  const isComposition =
    isGstRegistered(seller) && seller.registration === 'composition';
  const isTaxVisible = hasTaxedLine(sale);
  return {
    title,
    issuer: describeSeller(seller),
    recipient: buyer ? describeBuyer(buyer, seller) : undefined,
    declaration: isComposition ? COMPOSITION_DECLARATION : undefined,
    fields,
    sections: [
      describeLines(sale.lines, {seller, isTaxVisible, warrantyStartDate}),
      {rows: describeTotals(sale)},
      {rows: settlementRows},
    ].filter(section => section.rows.length > 0),
    signatory: [`For ${seller.name}`, 'Authorised signatory'],
  };
}

export function describeBill(
  bill: BillWithLines,
  timeZone: string,
): DocumentContent {
  const isCancelled = bill.status === 'cancelled';
  const content = describeSale(bill, {
    title: getBillTitle(bill),
    fields: [
      {label: 'Bill no', value: bill.billNo},
      describeDate(bill, timeZone),
      ...describeSupply(bill),
    ],
    settlementRows: describeSettlement(bill),
    warrantyStartDate: isCancelled
      ? undefined
      : getLocalDate(bill.createdAt, timeZone),
  });
  return isCancelled
    ? {...content, stamp: 'CANCELLED', notes: ['This bill was cancelled.']}
    : {...content, notes: ['Thank you!']};
}

export function describeCreditNote(
  note: CreditNoteInput & Pick<CreditNote, 'isVoid'>,
  bill: Bill,
  timeZone: string,
): DocumentContent {
  const {seller, buyer, placeOfSupply} = bill;
  const sale = {...note, seller, buyer, placeOfSupply};
  const billDate = getLocalDate(bill.createdAt, timeZone);
  const content = describeSale(sale, {
    title: 'Credit Note',
    fields: removeEmpty([
      {label: 'Note no', value: note.noteNo},
      describeDate(note, timeZone),
      {label: 'Against bill', value: bill.billNo},
      {label: 'Bill date', value: formatDocumentDate(billDate)},
      ...describeSupply(sale),
      note.reason && {label: 'Reason', value: note.reason},
    ]),
    settlementRows: describeRefunds(note.refunds, seller.currency),
  });
  return note.isVoid
    ? {
        ...content,
        stamp: 'CANCELLED',
        notes: ['This credit note was cancelled with its bill.'],
      }
    : content;
}

export function describeQuotation(
  quotation: Sale & {name?: string},
  timeZone: string,
): DocumentContent {
  const content = describeSale(quotation, {
    title: 'Quotation',
    fields: removeEmpty([
      quotation.name && {label: 'Reference', value: quotation.name},
      describeDate(quotation, timeZone),
    ]),
  });
  return {...content, notes: ['This is not a bill.']};
}
