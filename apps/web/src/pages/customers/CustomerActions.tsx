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
import {ReminderDialog} from './ReminderDialog';

interface CustomerActionsProps {
  customer: Customer;
  onCollect: () => void;
}

export function CustomerActions({
  customer,
  onCollect,
}: CustomerActionsProps): ReactElement {
  const {t} = useTranslation(['credit', 'customers']);
  const [openDialog, setOpenDialog] = useState<'profile' | 'reminder' | null>(
    null,
  );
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
      <Button variant="primary" icon={IoCashOutline} onClick={onCollect}>
        {t('payment.title')}
      </Button>
      {openDialog === 'profile' && <CustomerDialog {...dialogProps} />}
      {openDialog === 'reminder' && <ReminderDialog {...dialogProps} />}
    </>
  );
}
