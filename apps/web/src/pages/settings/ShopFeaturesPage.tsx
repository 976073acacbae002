import {useShopFeaturesForm} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Field, Select, Switch} from '../../ui';
import {ScaleLayoutsCard} from './ScaleLayoutsCard';
import {SettingsForm, useSavedToast} from './SettingsForm';

export function ShopFeaturesPage(): ReactElement {
  const {t} = useTranslation('settings');
  const form = useShopFeaturesForm(useSavedToast());
  return (
    <SettingsForm form={form}>
      <Card title={t('features.title')}>
        <Field
          label={t('store.shopType')}
          hint={t('features.shopTypeHint')}
          className="sm:max-w-sm">
          {attributes => (
            <Select
              {...attributes}
              placeholder={t('store.generalShop')}
              options={form.shopTypeOptions}
              value={form.shopType ?? ''}
              onChange={shopType => form.changeShopType(shopType || null)}
            />
          )}
        </Field>
        <div className="mt-4 grid gap-x-10 gap-y-4 border-t pt-4 md:grid-cols-2">
          {form.capabilitySwitches.map(
            ({capability, value, ...switchProps}) => (
              <Switch key={capability} checked={value} {...switchProps} />
            ),
          )}
        </div>
      </Card>
      {form.scaleLayoutEditor && (
        <ScaleLayoutsCard {...form.scaleLayoutEditor} />
      )}
    </SettingsForm>
  );
}
