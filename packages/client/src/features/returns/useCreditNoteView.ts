import {listPaymentParts} from '@counterfoil/domain/billing';
import {formatMoney} from '@counterfoil/domain/money';
import type {Payment} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {
  listStockDetails,
  listTotals,
  useRejectionMessage,
  useViewContext,
} from '../bills';
import {selectCounters} from '../catalog';
import {joinDetails, listLabeledValues, type LabeledValue} from '../formatting';
import {selectIsRecordUnsynced} from '../outbox';
import type {CreditNoteDetail} from './useCreditNote';

interface CreditNoteView {
  total: string;
  statusBadge: {label: string; tone: 'accent' | 'success' | 'danger'};
  /** Says why the note is void, or why the server refused it. */
  errorMessage: string | null;
  refunds: LabeledValue[];
  lines: {id: string; title: string; subtitle: string; value: string}[];
  totals: LabeledValue[];
  details: LabeledValue[];
}

/** Returns a function that gives a text such as "UPI + Cash". */
export function useRefundModesFormatter(): (refunds: Payment[]) => string {
  const {t} = useTranslation('common');
  return refunds =>
    listPaymentParts(refunds)
      .map(({mode}) => t(`paymentModes.${mode}`))
      .join(' + ');
}

/** Returns the translated and formatted content of a credit note's screen. */
export function useCreditNoteView({
  creditNote,
  bill,
}: CreditNoteDetail): CreditNoteView {
  const {t} = useTranslation(['returns', 'billing', 'bills', 'common']);
  const context = useViewContext(bill);
  const {formatAmount, formatDateTime, formatQty} = context;
  const counter = useAppSelector(selectCounters).find(
    ({id}) => id === creditNote.counterId,
  );
  const isUnsynced = useAppSelector(state =>
    selectIsRecordUnsynced(state, creditNote.id),
  );
  const syncBadge: CreditNoteView['statusBadge'] = isUnsynced
    ? {label: t('billing:done.local'), tone: 'accent'}
    : {label: t('billing:done.synced'), tone: 'success'};
  const rejectionMessage = useRejectionMessage(creditNote.id);
  return {
    total: formatMoney(creditNote.grandTotal, bill.seller.currency),
    statusBadge: creditNote.isVoid
      ? {label: t('bills:status.cancelled'), tone: 'danger'}
      : syncBadge,
    errorMessage: creditNote.isVoid ? t('void') : rejectionMessage,
    refunds: listPaymentParts(creditNote.refunds).map(({mode, amount}) => ({
      label: t(`refunds.${mode}`),
      value: formatAmount(amount),
    })),
    lines: creditNote.lines.map(line => ({
      id: line.id,
      title: line.name,
      subtitle: joinDetails([
        formatQty(line.qty, line.unit),
        ...listStockDetails(line, context),
      ]),
      value: formatAmount(line.lineTotal),
    })),
    totals: listTotals(creditNote, context),
    details: listLabeledValues([
      {
        label: t('common:fields.date'),
        value: formatDateTime(creditNote.createdAt),
      },
      {label: t('fields.reason'), value: creditNote.reason},
      {label: t('bills:fields.customer'), value: bill.buyer?.name},
      {label: t('bills:fields.counter'), value: counter?.name},
    ]),
  };
}
