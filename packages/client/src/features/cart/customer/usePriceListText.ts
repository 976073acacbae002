import {hasCapability} from '@counterfoil/domain/capabilities';
import type {Customer} from '@counterfoil/domain/schemas';
import {useTranslation} from 'react-i18next';
import {useCurrentStore} from '../../catalog';

/** Returns null when the customer has no price list or the store does not use price lists. */
export function usePriceListText(customer: Customer | null): string | null {
  const {t} = useTranslation('billing');
  const store = useCurrentStore();
  return customer?.priceList && hasCapability(store, 'packUnits')
    ? t('customer.priceList', {name: customer.priceList})
    : null;
}
