import type {BillFilter} from '@counterfoil/domain/bills';
import type {DateRange} from '@counterfoil/domain/dates';
import {PAYMENT_MODES} from '@counterfoil/domain/schemas';
import type {ReportRecord} from './cells';

/** Returns the bill list's filter for the bills of a report row, or null if it has none. */
export function getRowBillFilter(
  {date, counterId, mode, customerId}: ReportRecord,
  range: DateRange,
): BillFilter | null {
  if (typeof date === 'string') {
    return {from: date, to: date};
  }
  if (typeof counterId === 'string') {
    return {...range, counterId};
  }
  if (typeof customerId === 'string') {
    return {customerId};
  }
  const paymentMode = PAYMENT_MODES.find(candidate => candidate === mode);
  return paymentMode ? {...range, paymentMode} : null;
}
