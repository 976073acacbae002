import {
  describePaymentReceipt,
  getEntryNumber,
  type LedgerEntry,
} from '@counterfoil/domain/credit';
import {getAbsoluteDecimal} from '@counterfoil/domain/money';
import type {DocumentContent} from '@counterfoil/domain/receipt';
import type {Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {useCurrentStore} from '../catalog';
import {
  listLabeledValues,
  useFormatters,
  type LabeledValue,
  type StatusBadge,
} from '../formatting';
import {selectHasLocalUndo, selectIsRecordUnsynced} from '../outbox';
import {selectIsOwner} from '../session';
import {useFormatBalance} from './useDescribeCustomerBalance';

interface PaymentReceipt {
  title: string;
  canRefund: boolean;
  amount: string;
  syncBadge: StatusBadge;
  details: LabeledValue[];
  content: DocumentContent;
}

export function usePaymentReceipt(
  customer: Customer,
  payment: LedgerEntry,
): PaymentReceipt {
  const {t} = useTranslation(['credit', 'common']);
  const {formatDateTime, formatMoney} = useFormatters();
  const formatBalance = useFormatBalance();
  const {id, amount, createdAt, paymentMode, note, balance} = payment;
  const isUnsynced = useAppSelector(state => selectIsRecordUnsynced(state, id));
  const isOwner = useAppSelector(selectIsOwner);
  const hasLocalUndo = useAppSelector(state => selectHasLocalUndo(state, id));
  const isUndone = payment.isUndone || hasLocalUndo;
  const paymentTitle = t(isUndone ? 'receipt.undone' : 'receipt.title');
  const isRefund = payment.kind === 'refund';
  return {
    title: isRefund ? t('kinds.refund') : paymentTitle,
    canRefund: isOwner && !isRefund && !isUndone,
    amount: formatMoney(getAbsoluteDecimal(amount)),
    syncBadge: isUnsynced
      ? {label: t('receipt.unsynced'), tone: 'warning'}
      : {label: t('receipt.synced'), tone: 'success'},
    details: listLabeledValues([
      {label: t('receipt.number'), value: getEntryNumber(payment)},
      {label: t('common:fields.date'), value: formatDateTime(createdAt)},
      {
        label: t('payment.mode'),
        value: paymentMode && t(`common:paymentModes.${paymentMode}`),
      },
      {label: t('common:fields.note'), value: note},
      {
        label: t('payment.balanceAfter'),
        value: balance && formatBalance(balance),
      },
    ]),
    content: describePaymentReceipt(payment, customer, useCurrentStore()),
  };
}
