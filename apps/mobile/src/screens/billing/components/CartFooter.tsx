import {
  useAddressHint,
  useCartSummaryRows,
  usePlaceOfSupply,
} from '@counterfoil/client/features/cart';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Column, Select} from '../../../components';
import {SummaryCard} from './SummaryCard';

export const CartFooter = memo(function CartFooter(): ReactElement {
  const {t} = useTranslation('billing');
  const placeOfSupply = usePlaceOfSupply();
  const addressHint = useAddressHint();
  return (
    <Column>
      {addressHint !== null && <Banner tone="warning" message={addressHint} />}
      <SummaryCard rows={useCartSummaryRows()} />
      {placeOfSupply && (
        <Select label={t('customer.placeOfSupply')} {...placeOfSupply} />
      )}
    </Column>
  );
});
