import {listPaymentParts} from '@counterfoil/domain/billing';
import {
  findCancellationBlocker,
  type BillDetail,
} from '@counterfoil/domain/bills';
import {findIndianState, isIndianStore} from '@counterfoil/domain/india';
import {
  findReturnBlocker,
  getReturnableLines,
} from '@counterfoil/domain/returns';
import {omitVoidNotes, type CreditNote} from '@counterfoil/domain/schemas';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {joinDetails, listLabeledValues, type LabeledValue} from '../formatting';
import {selectRole} from '../session';
import {listPayments, listTaxSplit, listTotals} from './billAmountViews';
import {createLineView, type BillLineView} from './billLineViews';
import {useBillSummarizer, type BillSummary} from './useBillSummarizer';
import {useRejectionMessage} from './useRejectionMessage';
import {useViewContext, type ViewContext} from './viewContext';

export interface CreditNoteView {
  creditNote: CreditNote;
  /** The time, and the reason if there is one. */
  caption: string;
  /** The returned lines, then the refunds. */
  rows: LabeledValue[];
}

export interface BillView {
  createdAt: string;
  lines: BillLineView[];
  totals: LabeledValue[];
  /** Payment, tax split and details, without the empty ones. */
  sections: {title: string; rows: LabeledValue[]}[];
  creditNotes: CreditNoteView[];
  /** Why the server refused the bill or its cancellation, if it did. */
  rejectionMessage: string | null;
  canReturn: boolean;
  /** Null unless an owner views a completed bill. */
  cancellation: {blockedReason: string | null} | null;
}

function listDetails(
  {seller, buyer, placeOfSupply, cancelReason, createdByEmail}: BillDetail,
  summary: BillSummary,
  {t}: ViewContext,
): LabeledValue[] {
  return listLabeledValues([
    {label: t('fields.counter'), value: summary.counterName},
    {label: t('fields.billedBy'), value: createdByEmail},
    {label: t('fields.customer'), value: summary.customerName},
    {label: t('common:fields.phone'), value: buyer?.phone},
    {label: t('common:fields.address'), value: buyer?.address},
    {
      label: t(isIndianStore(seller) ? 'fields.gstin' : 'fields.taxId'),
      value: buyer?.taxId,
    },
    {
      label: t('fields.placeOfSupply'),
      value:
        placeOfSupply &&
        `${findIndianState(placeOfSupply)?.name ?? ''} (${placeOfSupply})`,
    },
    {label: t('fields.cancelReason'), value: cancelReason},
  ]);
}

function createCreditNoteView(
  creditNote: CreditNote,
  {t, formatAmount, formatDateTime, formatQty}: ViewContext,
): CreditNoteView {
  return {
    creditNote,
    caption: joinDetails([
      creditNote.isVoid ? t('status.cancelled') : null,
      formatDateTime(creditNote.createdAt),
      creditNote.reason,
    ]),
    rows: [
      ...creditNote.lines.map(({name, qty, unit, lineTotal}) => ({
        label: `${name} × ${formatQty(qty, unit)}`,
        value: formatAmount(lineTotal),
      })),
      ...listPaymentParts(creditNote.refunds).map(({mode, amount}) => ({
        label: t('amounts.refund', {mode: t(`common:paymentModes.${mode}`)}),
        value: formatAmount(amount),
      })),
    ],
  };
}

/** Returns the translated and formatted content of a bill's detail screen. */
export function useBillView(bill: BillDetail): BillView {
  const context = useViewContext(bill);
  const {t} = context;
  const summarizeBill = useBillSummarizer();
  const role = useAppSelector(selectRole);
  const blocker = findCancellationBlocker(
    bill,
    bill.creditNotes.length,
    useCurrentStore(),
  );

  return {
    createdAt: context.formatDateTime(bill.createdAt),
    lines: getReturnableLines(bill.lines, omitVoidNotes(bill.creditNotes)).map(
      line => createLineView(line, context),
    ),
    totals: listTotals(bill, context),
    sections: [
      {title: t('fields.payment'), rows: listPayments(bill, context)},
      {title: t('sections.tax'), rows: listTaxSplit(bill, context)},
      {
        title: t('sections.details'),
        rows: listDetails(bill, summarizeBill(bill), context),
      },
    ].filter(section => section.rows.length > 0),
    creditNotes: bill.creditNotes.map(note =>
      createCreditNoteView(note, context),
    ),
    rejectionMessage: useRejectionMessage(bill.id),
    canReturn: role !== 'accountant' && findReturnBlocker(bill) === null,
    cancellation:
      role === 'owner' && bill.status === 'completed'
        ? {blockedReason: blocker && t(`cancel.${blocker}`)}
        : null,
  };
}
