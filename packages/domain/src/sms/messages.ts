import {getLocalDate} from '../dates';
import {formatMoney, roundToUnit, toDecimal, type Decimal} from '../money';
import {
  describeBill,
  formatDocumentDate,
  formatLineQty,
  removeEmpty,
  replaceCurrencySymbols,
  type DocumentRow,
} from '../receipt';
import type {BillWithLines, Customer, Store} from '../schemas';
import {countSmsSegments, MAX_SMS_SEGMENTS} from './segments';
import {fillTemplate} from './templates';

/** A numeric DLT variable holds digits only. */
function formatWholeAmount(amount: Decimal): string {
  return toDecimal(roundToUnit(amount));
}

function formatRow({label, value}: DocumentRow): string {
  return `${label}: ${value}`;
}

/** Lists the items, totals and payments. Past MAX_SMS_SEGMENTS, the item count replaces the items and the tax split. */
export function composeBillSms(
  bill: BillWithLines,
  timeZone: string,
  template?: string,
): string {
  const date = formatDocumentDate(getLocalDate(bill.createdAt, timeZone));
  if (template) {
    return fillTemplate<'bill'>(template, {
      store: bill.seller.name,
      customer: bill.buyer?.name ?? '',
      billNo: bill.billNo,
      date,
      amount: formatWholeAmount(bill.grandTotal),
    });
  }
  const {title, sections} = describeBill(bill, timeZone);
  const header = [bill.seller.name, `${title} ${bill.billNo}, ${date}`];
  const formatMessage = (rows: DocumentRow[]): string =>
    replaceCurrencySymbols([...header, ...rows.map(formatRow)].join('\n'));
  const [itemRows = [], totalRows = [], settlementRows = []] = sections.map(
    section => section.rows,
  );
  const itemized = formatMessage([
    ...bill.lines.map((line, index) => ({
      label: `${line.name} (${formatLineQty(line)})`,
      value: itemRows[index]?.value,
    })),
    ...totalRows,
    ...settlementRows,
  ]);
  return countSmsSegments(itemized) <= MAX_SMS_SEGMENTS
    ? itemized
    : formatMessage([
        {label: 'Items', value: String(bill.lines.length)},
        ...totalRows.filter(row => row.isEmphasized),
        ...settlementRows,
      ]);
}

export function composeDuesReminder(
  customer: Pick<Customer, 'name' | 'balance'>,
  store: Pick<Store, 'name' | 'currency' | 'upiId'>,
  template?: string,
): string {
  if (template) {
    return fillTemplate<'reminder'>(template, {
      store: store.name,
      customer: customer.name,
      amount: formatWholeAmount(customer.balance),
    });
  }
  const amount = formatMoney(customer.balance, store.currency);
  return replaceCurrencySymbols(
    removeEmpty([
      `Dear ${customer.name}, ${amount} is due at ${store.name}.`,
      store.upiId && `You can pay by UPI to ${store.upiId}.`,
      'Thank you.',
    ]).join(' '),
  );
}
