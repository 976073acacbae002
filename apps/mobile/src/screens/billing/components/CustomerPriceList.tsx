import {
  selectCartCustomer,
  usePriceListText,
} from '@counterfoil/client/features/cart';
import {useAppSelector} from '@counterfoil/client/store';
import type {ReactElement} from 'react';
import {AppText, Icon, Row} from '../../../components';

export function CustomerPriceList(): ReactElement | null {
  const priceListText = usePriceListText(useAppSelector(selectCartCustomer));
  return priceListText === null ? null : (
    <Row gap="sm">
      <Icon name="pricetag-outline" size={16} color="secondaryText" />
      <AppText variant="caption">{priceListText}</AppText>
    </Row>
  );
}
