import {getLocalDate} from '../dates';
import {formatMoney, roundToUnit, toDecimal, type Decimal} from '../money';
import {
  describeBill,
  formatDocumentDate,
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

function formatRow({label, details, value}: DocumentRow): string {
  return details?.[0]
    ? `${label}: ${details[0]} = ${value}`
    : `${label}: ${value}`;
}

/** Lists every item, or only the item count and the total when that would pass MAX_SMS_SEGMENTS. */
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
  const allRows = sections.flatMap(section => section.rows);
  const itemized = formatMessage(allRows);
  return countSmsSegments(itemized) <= MAX_SMS_SEGMENTS
    ? itemized
    : formatMessage([
        {label: 'Items', value: String(bill.lines.length)},
        ...allRows.filter(row => row.isEmphasized),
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
