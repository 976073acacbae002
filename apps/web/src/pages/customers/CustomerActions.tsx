import type {LedgerEntry} from '@counterfoil/domain/credit';
import {isPositive} from '@counterfoil/domain/money';
import type {Customer} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoCashOutline,
  IoCreateOutline,
  IoNotificationsOutline,
} from 'react-icons/io5';
import {Button} from '../../ui';
import {CustomerDialog} from './CustomerDialog';
import {PaymentDialog} from './PaymentDialog';
import {ReminderDialog} from './ReminderDialog';

interface CustomerActionsProps {
  customer: Customer;
  onCollected: (payment: LedgerEntry) => void;
}

export function CustomerActions({
  customer,
  onCollected,
}: CustomerActionsProps): ReactElement {
  const {t} = useTranslation(['credit', 'customers']);
  const [openDialog, setOpenDialog] = useState<
    'profile' | 'reminder' | 'payment' | null
  >(null);
  const dialogProps = {customer, onClose: () => setOpenDialog(null)};
  return (
    <>
      <Button icon={IoCreateOutline} onClick={() => setOpenDialog('profile')}>
        {t('customers:edit')}
      </Button>
      {isPositive(customer.balance) && (
        <Button
          icon={IoNotificationsOutline}
          onClick={() => setOpenDialog('reminder')}>
          {t('reminder.title')}
        </Button>
      )}
      <Button
        variant="primary"
        icon={IoCashOutline}
        onClick={() => setOpenDialog('payment')}>
        {t('payment.title')}
      </Button>
      {openDialog === 'profile' && <CustomerDialog {...dialogProps} />}
      {openDialog === 'reminder' && <ReminderDialog {...dialogProps} />}
      {openDialog === 'payment' && (
        <PaymentDialog
          {...dialogProps}
          onSaved={payment => {
            setOpenDialog(null);
            onCollected(payment);
          }}
        />
      )}
    </>
  );
}
