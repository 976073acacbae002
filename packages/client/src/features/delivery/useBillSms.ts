import type {Bill} from '@counterfoil/domain/schemas';
import {findSmsRefusal} from '@counterfoil/domain/sms';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectCustomerById, useCurrentStore} from '../catalog';
import type {Confirm} from '../prompts';
import {selectRole} from '../session';
import {requestBillSms, selectSmsProgress} from './smsQueue';
import {useDeliveryErrorMessage} from './useDeliveryErrorMessage';

export interface StatusMessage {
  tone: 'neutral' | 'success' | 'warning' | 'danger';
  message: string;
}

export interface BillSms {
  label: string;
  /** The result so far, or why the button is disabled. */
  status: StatusMessage | null;
  isDisabled: boolean;
  isSending: boolean;
  send: () => Promise<void>;
}

const LABEL_KEYS = {
  none: 'sms.send',
  queued: 'sms.send',
  sending: 'sms.send',
  sent: 'sms.sendAgain',
  failed: 'sms.retry',
} as const;

function useDisabledReason(bill: Bill): string | null {
  const {t} = useTranslation('delivery');
  const store = useCurrentStore();
  const customer = useAppSelector(state =>
    selectCustomerById(state, bill.customerId),
  );
  const isReadOnly = useAppSelector(selectRole) === 'accountant';
  if (isReadOnly) {
    return t('sms.readOnly');
  }
  const refusal =
    bill.status === 'cancelled'
      ? 'SMS_BILL_CANCELLED'
      : findSmsRefusal(store, customer?.phone);
  if (refusal === 'SMS_NO_PHONE' && !customer) {
    return t('sms.noCustomer');
  }
  return refusal && t(`smsErrors.${refusal}`);
}

/** Sending again needs confirm, so that a double tap on a fast connection sends once. */
export function useBillSms(bill: Bill, confirm: Confirm): BillSms {
  const {t} = useTranslation('delivery');
  const dispatch = useAppDispatch();
  const getErrorMessage = useDeliveryErrorMessage();
  const disabledReason = useDisabledReason(bill);
  const progress = useAppSelector(state => selectSmsProgress(state, bill.id));
  const smsState = progress?.smsState ?? bill.smsState;

  function getStatus(): StatusMessage | null {
    if (disabledReason) {
      return {tone: 'neutral', message: disabledReason};
    }
    switch (smsState) {
      case 'queued':
        return {tone: 'warning', message: t('sms.queued')};
      case 'sent':
        return {tone: 'success', message: t('sms.sent')};
      case 'failed': {
        const reason = getErrorMessage(
          progress?.error ?? {code: 'SMS_GATEWAY_FAILED'},
        );
        return {tone: 'danger', message: t('sms.failed', {reason})};
      }
      default:
        return null;
    }
  }

  async function send(): Promise<void> {
    const isResend = smsState === 'sent';
    const prompt = {
      title: t('sms.resendTitle'),
      message: t('sms.resendMessage'),
      confirmLabel: t('sms.send'),
    };
    if (!isResend || (await confirm(prompt))) {
      await dispatch(requestBillSms(bill, {isResend}));
    }
  }

  return {
    label: t(LABEL_KEYS[smsState]),
    status: getStatus(),
    isDisabled: disabledReason !== null || smsState === 'queued',
    isSending: smsState === 'sending',
    send,
  };
}
