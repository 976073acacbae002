import {useDescribeCustomerBalance} from '@counterfoil/client/features/credit';
import {useCustomerProfile} from '@counterfoil/client/features/customers';
import {selectIsOwner} from '@counterfoil/client/features/session';
import {useAppSelector} from '@counterfoil/client/store';
import type {Customer} from '@counterfoil/domain/schemas';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IoArrowUndoOutline,
  IoFlagOutline,
  IoMegaphoneOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import {Button, ButtonLink, Card, FigureCard, KeyValueList} from '../../ui';
import {OpeningBalanceDialog} from './OpeningBalanceDialog';

export function CustomerSummary({
  customer,
  onRefund,
}: {
  customer: Customer;
  onRefund: () => void;
}): ReactElement {
  const {t} = useTranslation(['customers', 'credit']);
  const [isEditingBalance, setIsEditingBalance] = useState(false);
  const isOwner = useAppSelector(selectIsOwner);
  const profile = useCustomerProfile(customer);
  const {tone, label, amount} = useDescribeCustomerBalance()(customer.balance);
  return (
    <div className="min-w-0 space-y-4">
      <FigureCard
        icon={IoWalletOutline}
        tone={profile.overLimitLabel ? 'danger' : tone}
        label={label}
        value={amount}
        detail={profile.overLimitLabel}
      />
      <Card>
        <KeyValueList rows={[...profile.figures, ...profile.details]} />
      </Card>
      {isOwner && (
        <div className="flex flex-wrap gap-2 *:grow">
          {!profile.offerDisabledReason && (
            <ButtonLink
              icon={IoMegaphoneOutline}
              to={`/offers/new?customerId=${customer.id}`}>
              {t('detail.sendOffer')}
            </ButtonLink>
          )}
          <Button
            icon={IoFlagOutline}
            onClick={() => setIsEditingBalance(true)}>
            {t('credit:kinds.opening')}
          </Button>
          <Button icon={IoArrowUndoOutline} onClick={onRefund}>
            {t('credit:refund.title')}
          </Button>
        </div>
      )}
      {isEditingBalance && (
        <OpeningBalanceDialog
          customer={customer}
          onClose={() => setIsEditingBalance(false)}
        />
      )}
    </div>
  );
}
