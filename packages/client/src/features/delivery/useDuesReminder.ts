import type {Customer} from '@counterfoil/domain/schemas';
import {composeDuesReminder, findSmsRefusal} from '@counterfoil/domain/sms';
import {useTranslation} from 'react-i18next';
import {useAppDispatch} from '../../store';
import {syncNow} from '../../sync';
import {useCurrentStore} from '../catalog';
import {smsApi} from './smsApi';
import {useDeliveryErrorMessage} from './useDeliveryErrorMessage';

export interface DuesReminder {
  /** The reminder, for WhatsApp. */
  text: string;
  smsDisabledReason: string | null;
  isSendingSms: boolean;
  /** Never rejects. message tells the user the result. */
  sendSms: () => Promise<{isSent: boolean; message: string}>;
}

export function useDuesReminder(customer: Customer): DuesReminder {
  const {t} = useTranslation('delivery');
  const dispatch = useAppDispatch();
  const store = useCurrentStore();
  const getErrorMessage = useDeliveryErrorMessage();
  const [sendReminder, {isLoading}] = smsApi.useSendDuesReminderMutation();
  const refusal = findSmsRefusal(store, customer.phone);

  const sendSms: DuesReminder['sendSms'] = async () => {
    try {
      // The server quotes its own balance, which must include this device's payments.
      await dispatch(syncNow());
      const {isRepeat} = await sendReminder(customer.id).unwrap();
      return {
        isSent: true,
        message: t(isRepeat ? 'reminder.alreadySent' : 'reminder.sent'),
      };
    } catch (error) {
      return {isSent: false, message: getErrorMessage(error)};
    }
  };

  return {
    text: composeDuesReminder(customer, store),
    smsDisabledReason: refusal && t(`smsErrors.${refusal}`),
    isSendingSms: isLoading,
    sendSms,
  };
}
