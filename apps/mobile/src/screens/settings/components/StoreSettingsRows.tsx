import {
  selectTaxRates,
  useCurrentStore,
} from '@counterfoil/client/features/catalog';
import {useAppSelector} from '@counterfoil/client/store';
import {toDecimal} from '@counterfoil/domain/money';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ListRow, RowGroup} from '../../../components';
import {useAppNavigation} from '../../../navigation';

export function StoreSettingsRows(): ReactElement {
  const {t} = useTranslation('settings');
  const {navigate} = useAppNavigation();
  const store = useCurrentStore();
  const taxRates = useAppSelector(selectTaxRates);
  const taxRatesText = taxRates
    .map(rate => `${toDecimal(rate.percent)}%`)
    .join(', ');
  return (
    <RowGroup>
      <ListRow
        icon="storefront-outline"
        title={t('store.title')}
        subtitle={store.taxId || store.state}
        onPress={() => navigate('StoreProfile')}
      />
      <ListRow
        icon="pricetags-outline"
        title={t('taxRates.title')}
        subtitle={taxRatesText || t('taxRates.emptyTitle')}
        onPress={() => navigate('TaxRates')}
      />
      <ListRow
        icon="receipt-outline"
        title={t('billing.title')}
        subtitle={t('billing.summary')}
        onPress={() => navigate('BillingSettings')}
      />
      <ListRow
        icon="options-outline"
        title={t('features.title')}
        subtitle={t(
          store.shopType ? `shopTypes.${store.shopType}` : 'store.generalShop',
        )}
        onPress={() => navigate('ShopFeatures')}
      />
      <ListRow
        icon="calculator-outline"
        title={t('counters.title')}
        onPress={() => navigate('Counters')}
      />
      <ListRow
        icon="people-outline"
        title={t('team.title')}
        subtitle={t('team.summary')}
        onPress={() => navigate('Team')}
      />
      <ListRow
        icon="chatbubble-outline"
        title={t('rows.sms')}
        subtitle={t(store.smsEnabled ? 'rows.on' : 'rows.off')}
        onPress={() => navigate('SmsSettings')}
      />
      <ListRow
        icon="cloud-upload-outline"
        title={t('rows.import')}
        onPress={() => navigate('Import')}
      />
    </RowGroup>
  );
}
