import {calculateChange, getBillPayments} from '@counterfoil/domain/billing';
import {
  isPositive,
  negateDecimal,
  sumMoney,
  type Decimal,
} from '@counterfoil/domain/money';
import type {BillWithLines} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../../store';
import {useFormatters} from '../../formatting';
import {selectLocalBillById} from '../../outbox';
import type {CompletedSale} from '../state/completeSale';
import type {PaymentFigure} from './usePayment';
import {useSummaryRows, type SummaryRow} from './useSummaryRows';

interface CompletedSaleView {
  bill: BillWithLines;
  total: string;
  /** The change or refund that the biller must hand over. */
  payout: PaymentFigure | null;
  rows: SummaryRow[];
  syncLabel: string;
  warning: string | null;
}

/** Returns null once the device no longer holds the bill. */
export function useCompletedSale({
  billId,
  exchange,
  hasLateEdit,
}: CompletedSale): CompletedSaleView | null {
  const {t} = useTranslation(['billing', 'common']);
  const {formatMoney} = useFormatters();
  const bill =
    useAppSelector(state => selectLocalBillById(state, billId)) ?? null;
  const summaryRows = useSummaryRows(bill);
  if (!bill) {
    return null;
  }
  const createRow = (label: string, amount: Decimal): SummaryRow => ({
    label,
    value: formatMoney(amount),
  });
  const {payments = getBillPayments(bill), refunds = []} = exchange ?? {};
  const payoutAmount = sumMoney([
    calculateChange(bill),
    ...refunds.filter(({mode}) => mode !== 'credit').map(({amount}) => amount),
  ]);

  return {
    bill,
    total: formatMoney(bill.grandTotal),
    payout: isPositive(payoutAmount)
      ? createRow(
          t(refunds.length > 0 ? 'payment.toRefund' : 'payment.change'),
          payoutAmount,
        )
      : null,
    rows: [
      ...(bill.buyer
        ? [{label: t('customer.title'), value: bill.buyer.name}]
        : []),
      ...summaryRows,
      ...(exchange
        ? [
            createRow(
              t('done.creditNote', {noteNo: exchange.noteNo}),
              negateDecimal(exchange.returnTotal),
            ),
          ]
        : []),
      ...payments.map(({mode, amount}) =>
        createRow(t(`common:paymentModes.${mode}`), amount),
      ),
      ...refunds.map(({mode, amount}) =>
        createRow(
          t('done.refund', {mode: t(`common:paymentModes.${mode}`)}),
          amount,
        ),
      ),
    ],
    syncLabel: t(`done.${bill.syncState}`),
    warning: hasLateEdit ? t('done.lateEdit') : null,
  };
}
