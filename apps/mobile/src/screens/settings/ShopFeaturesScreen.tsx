import {
  useShopFeaturesForm,
  type ScaleLayoutEditor,
} from '@counterfoil/client/features/settings';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Button,
  Card,
  IconButton,
  Row,
  RowGroup,
  Section,
  Select,
  SwitchRow,
} from '../../components';
import {SettingsFormScreen} from './components/SettingsFormScreen';

export function ShopFeaturesScreen(): ReactElement {
  const {t} = useTranslation('settings');
  const form = useShopFeaturesForm();
  return (
    <SettingsFormScreen title={t('features.title')} form={form}>
      <Select
        label={t('store.shopType')}
        hint={t('features.shopTypeHint')}
        emptyLabel={t('store.generalShop')}
        options={form.shopTypeOptions}
        value={form.shopType}
        onChange={form.changeShopType}
      />
      <RowGroup>
        {form.capabilitySwitches.map(({capability, ...switchProps}) => (
          <SwitchRow key={capability} {...switchProps} />
        ))}
      </RowGroup>
      {form.scaleLayoutEditor && <ScaleLayouts {...form.scaleLayoutEditor} />}
    </SettingsFormScreen>
  );
}

function ScaleLayouts({layouts, addLayout}: ScaleLayoutEditor): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  return (
    <Section title={t('scale.title')}>
      <AppText variant="caption">{t('scale.hint')}</AppText>
      {layouts.map(({title, selects, remove}) => (
        <Card key={title}>
          <Row justify="space-between">
            <AppText variant="heading">{title}</AppText>
            {remove && (
              <IconButton
                variant="plain"
                icon="trash-outline"
                color="dangerText"
                label={`${t('common:actions.remove')}: ${title}`}
                onPress={remove}
              />
            )}
          </Row>
          <Row wrap align="flex-end">
            {selects.map(select => (
              <View key={select.label} style={styles.halfWidth}>
                <Select {...select} />
              </View>
            ))}
          </Row>
        </Card>
      ))}
      {addLayout && (
        <Button
          variant="secondary"
          icon="add"
          label={t('scale.add')}
          onPress={addLayout}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  halfWidth: {flexGrow: 1, flexBasis: '40%'},
});
