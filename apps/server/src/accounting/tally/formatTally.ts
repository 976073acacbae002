import {
  ACCOUNT_NAMES,
  isPartyAccount,
  type Account,
  type DocumentKind,
} from '@counterfoil/domain/accounting';
import type {IsoDate} from '@counterfoil/domain/dates';
import {
  isPositive,
  negateDecimal,
  toMoney,
  type Decimal,
} from '@counterfoil/domain/money';
import {escapeXml, formatElements, XML_DECLARATION} from '../../xml/formatXml';

type Elements = Parameters<typeof formatElements>[0];

/** amount is positive for a debit, and has at most 2 decimal places. */
export interface LedgerEntry {
  ledgerName: string;
  amount: Decimal;
}

interface TallyVoucher {
  remoteId: string;
  type: string;
  date: IsoDate;
  elements: Elements;
  entries: LedgerEntry[];
}

const PARTY_SUFFIX_LENGTH = 6;
const TAX_GROUP = 'Duties & Taxes';

/** Tally's predefined group of each account and, for a GST account, its duty head. */
const LEDGER_CLASSES: Record<Account, [group: string, dutyHead?: string]> = {
  cash: ['Cash-in-Hand'],
  bank: ['Bank Accounts'],
  card: ['Bank Accounts'],
  upi: ['Bank Accounts'],
  customers: ['Sundry Debtors'],
  suppliers: ['Sundry Creditors'],
  sales: ['Sales Accounts'],
  salesReturns: ['Sales Accounts'],
  // Vouchers cannot post to a ledger under Stock-in-Hand. This group is also in the trading account.
  openingStock: ['Direct Expenses'],
  purchases: ['Purchase Accounts'],
  purchaseReturns: ['Purchase Accounts'],
  outputCgst: [TAX_GROUP, 'CGST'],
  outputSgst: [TAX_GROUP, 'SGST/UTGST'],
  outputUtgst: [TAX_GROUP, 'SGST/UTGST'],
  outputIgst: [TAX_GROUP, 'IGST'],
  outputTax: [TAX_GROUP],
  inputCgst: [TAX_GROUP, 'CGST'],
  inputSgst: [TAX_GROUP, 'SGST/UTGST'],
  inputUtgst: [TAX_GROUP, 'SGST/UTGST'],
  inputIgst: [TAX_GROUP, 'IGST'],
  inputTax: [TAX_GROUP],
  expenses: ['Indirect Expenses'],
  cashDifferences: ['Indirect Expenses'],
  roundOff: ['Indirect Expenses'],
  cashTransfers: ['Suspense A/c'],
  voidRefunds: ['Suspense A/c'],
  openingBalances: ['Capital Account'],
};

export const VOUCHER_TYPES: Record<DocumentKind, string> = {
  sale: 'Sales',
  // A reversing journal, because an import with ACTION="Cancel" can create a second voucher instead.
  cancellation: 'Journal',
  creditNote: 'Credit Note',
  purchase: 'Purchase',
  purchaseReturn: 'Debit Note',
  customerPayment: 'Receipt',
  customerRefund: 'Payment',
  supplierPayment: 'Payment',
  supplierRefund: 'Receipt',
  retainedPayment: 'Receipt',
  voidRefund: 'Payment',
  customerOpening: 'Journal',
  supplierOpening: 'Journal',
  openingStock: 'Journal',
  cashIn: 'Receipt',
  cashOut: 'Payment',
  expense: 'Payment',
  cashDifference: 'Journal',
};

/** Tally identifies a ledger by name alone, so a party's name ends with part of its id. */
export function getLedgerName(
  account: Account,
  party?: {id: string; name: string} | null,
): string {
  return party && isPartyAccount(account)
    ? `${party.name.replace(/\s+/g, ' ')} (${party.id.slice(-PARTY_SUFFIX_LENGTH).toUpperCase()})`
    : ACCOUNT_NAMES[account];
}

function formatMessage(content: string): string {
  return `<TALLYMESSAGE xmlns:UDF="TallyUDF">${content}</TALLYMESSAGE>\n`;
}

export function formatLedger(
  account: Account,
  name: string,
  elements: Elements = {},
): string {
  const [group, dutyHead] = LEDGER_CLASSES[account];
  const content = formatElements({
    NAME: name,
    PARENT: group,
    TAXTYPE: dutyHead && 'GST',
    GSTDUTYHEAD: dutyHead,
    ...elements,
  });
  return formatMessage(
    `<LEDGER NAME="${escapeXml(name)}" ACTION="Create">${content}</LEDGER>`,
  );
}

/** In Tally a debit is "deemed positive", and its amount is negative. */
function formatLedgerEntry({ledgerName, amount}: LedgerEntry): string {
  const content = formatElements({
    LEDGERNAME: ledgerName,
    ISDEEMEDPOSITIVE: isPositive(amount) ? 'Yes' : 'No',
    AMOUNT: toMoney(negateDecimal(amount)),
  });
  return `<ALLLEDGERENTRIES.LIST>${content}</ALLLEDGERENTRIES.LIST>`;
}

function formatTallyDate(date: IsoDate): string {
  return date.replaceAll('-', '');
}

export function formatDeletion({
  remoteId,
  type,
  date,
}: Pick<TallyVoucher, 'remoteId' | 'type' | 'date'>): string {
  const header = formatElements({
    DATE: formatTallyDate(date),
    VOUCHERTYPENAME: type,
  });
  return formatMessage(
    `<VOUCHER REMOTEID="${remoteId}" VCHTYPE="${type}" ACTION="Delete">${header}</VOUCHER>`,
  );
}

/** Returns "" for a voucher without entries, which Tally would refuse. */
export function formatVoucher({
  remoteId,
  type,
  date,
  elements,
  entries,
}: TallyVoucher): string {
  if (entries.length === 0) {
    return '';
  }
  const compactDate = formatTallyDate(date);
  const header = formatElements({
    DATE: compactDate,
    EFFECTIVEDATE: compactDate,
    VOUCHERTYPENAME: type,
    ...elements,
  });
  return formatMessage(
    `<VOUCHER REMOTEID="${remoteId}" VCHTYPE="${type}" ACTION="Create" OBJVIEW="Accounting Voucher View">${header}${entries.map(formatLedgerEntry).join('')}</VOUCHER>`,
  );
}

export async function* generateEnvelope(
  reportName: 'All Masters' | 'Vouchers',
  companyName: string,
  messages: AsyncIterable<string>,
): AsyncGenerator<string> {
  const variables = formatElements({SVCURRENTCOMPANY: companyName});
  yield `${XML_DECLARATION}<ENVELOPE>
<HEADER><TALLYREQUEST>Import Data</TALLYREQUEST></HEADER>
<BODY><IMPORTDATA>
<REQUESTDESC><REPORTNAME>${reportName}</REPORTNAME><STATICVARIABLES>${variables}</STATICVARIABLES></REQUESTDESC>
<REQUESTDATA>\n`;
  yield* messages;
  yield '</REQUESTDATA></IMPORTDATA></BODY></ENVELOPE>\n';
}
