import {
  selectHasCartLines,
  useAddressHint,
  useCartSummaryRows,
  usePlaceOfSupply,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, Card, Field, Select} from '../../../ui';
import {AmountDue} from './AmountDue';
import {CartCommands} from './CartCommands';
import {CustomerField} from './CustomerField';
import {SummaryList} from './SummaryList';

interface CheckoutPanelProps {
  onCustomerSelected: () => void;
  onPay: () => void;
}

function CartSummary(): ReactElement {
  return <SummaryList rows={useCartSummaryRows()} />;
}

export const CheckoutPanel = memo(function CheckoutPanel({
  onCustomerSelected,
  onPay,
}: CheckoutPanelProps): ReactElement {
  const {t} = useTranslation(['counter', 'billing']);
  const hasLines = useAppSelector(selectHasCartLines);
  const placeOfSupply = usePlaceOfSupply();
  const addressHint = useAddressHint();
  return (
    <>
      <Card className="flex min-h-0 flex-col gap-4 overflow-y-auto lg:grow">
        <CustomerField scope="page" onSelected={onCustomerSelected} />
        {addressHint && <Banner tone="warning">{addressHint}</Banner>}
        {placeOfSupply && (
          <Field label={t('billing:customer.placeOfSupply')}>
            {attributes => <Select {...attributes} {...placeOfSupply} />}
          </Field>
        )}
        <div className="mt-auto">
          <CartSummary />
        </div>
      </Card>
      <CartCommands />
      <div className="sticky bottom-0 z-10 flex justify-between gap-3 border-t bg-card px-4 py-2.5 max-lg:-mx-4 max-lg:-mb-4 max-lg:items-center lg:flex-col lg:rounded-card lg:border lg:p-5">
        <AmountDue />
        <Button
          variant="primary"
          size="large"
          shortcut="Enter"
          disabled={!hasLines}
          onClick={onPay}>
          {t('takePayment')}
        </Button>
      </div>
    </>
  );
});
