import {useDuesReminder} from '@counterfoil/client/features/delivery';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow, RowGroup, useConfirm, useToast} from '../../../components';
import {useDocumentOutput} from '../../delivery';

export function ReminderRows({customer}: {customer: Customer}): ReactElement {
  const {t} = useTranslation('credit');
  const showToast = useToast();
  const {sendWhatsApp} = useDocumentOutput();
  const {text, smsDisabledReason, isSendingSms, sendSms} =
    useDuesReminder(customer);
  const confirm = useConfirm();

  async function confirmAndSendSms(): Promise<void> {
    if (
      await confirm({
        title: t('reminder.sms'),
        message: text,
        confirmLabel: t('reminder.title'),
      })
    ) {
      const {isSent, message} = await sendSms();
      showToast(message, isSent ? 'success' : 'danger');
    }
  }

  return (
    <RowGroup>
      <ListRow
        icon="logo-whatsapp"
        tone="success"
        title={t('reminder.whatsApp')}
        onPress={() => sendWhatsApp(text, customer.phone)}
      />
      <ListRow
        icon="chatbubble-outline"
        title={t('reminder.sms')}
        subtitle={smsDisabledReason}
        trailing={isSendingSms && <ActivityIndicator />}
        disabled={isSendingSms}
        onPress={smsDisabledReason ? undefined : confirmAndSendSms}
        tone={smsDisabledReason ? 'neutral' : 'accent'}
      />
    </RowGroup>
  );
}
