import {useDuesReminder} from '@counterfoil/client/features/delivery';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChatbubbleOutline, IoLogoWhatsapp} from 'react-icons/io5';
import {Banner, Button, Dialog, useToast} from '../../ui';
import {useDocumentOutput} from '../delivery';
import {MessageBubble} from '../offers/MessageBubble';

interface ReminderDialogProps {
  customer: Customer;
  onClose: () => void;
}

export function ReminderDialog({
  customer,
  onClose,
}: ReminderDialogProps): ReactElement {
  const {t} = useTranslation('credit');
  const showToast = useToast();
  const reminder = useDuesReminder(customer);
  const {sendWhatsApp} = useDocumentOutput();

  async function sendSms(): Promise<void> {
    const {isSent, message} = await reminder.sendSms();
    showToast(message, {tone: isSent ? 'success' : 'danger'});
    if (isSent) {
      onClose();
    }
  }

  return (
    <Dialog
      size="small"
      title={t('reminder.title')}
      description={customer.name}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="primary"
            icon={IoLogoWhatsapp}
            onClick={() => sendWhatsApp(reminder.text, customer.phone)}>
            {t('reminder.whatsApp')}
          </Button>
          <Button
            icon={IoChatbubbleOutline}
            disabled={reminder.smsDisabledReason !== null}
            isLoading={reminder.isSendingSms}
            onClick={sendSms}>
            {t('reminder.sms')}
          </Button>
        </>
      }>
      <MessageBubble message={reminder.text} />
      {reminder.smsDisabledReason && (
        <Banner tone="neutral">{reminder.smsDisabledReason}</Banner>
      )}
    </Dialog>
  );
}
