import {joinDetails} from '@counterfoil/client/features/formatting';
import {useTaxRateChangeForm} from '@counterfoil/client/features/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  FieldRow,
  List,
  ListCard,
  Screen,
  SearchBar,
  SelectField,
  SubmitFooter,
  useToast,
} from '../../components';
import type {ScreenProps} from '../../navigation';

export function TaxRateChangeScreen({
  navigation,
}: ScreenProps<'TaxRateChange'>): ReactElement {
  const {t} = useTranslation(['stock', 'items']);
  const showToast = useToast();
  const change = useTaxRateChangeForm(message => {
    showToast(message);
    navigation.goBack();
  });
  const {control, excludedIds, warning} = change;

  return (
    <Screen
      title={t('items:tools.taxRateChange')}
      scroll={false}
      toolbar={
        <>
          <FieldRow>
            <SelectField
              flex
              control={control}
              name="fromTaxRateId"
              label={t('rateChange.from')}
              options={change.fromOptions}
            />
            <SelectField
              flex
              control={control}
              name="toTaxRateId"
              label={t('rateChange.to')}
              options={change.toOptions}
            />
          </FieldRow>
          <SearchBar
            value={change.query}
            onChangeText={change.setQuery}
            placeholder={change.queryLabel}
          />
        </>
      }
      footer={
        change.canSubmit && (
          <SubmitFooter form={change} submitLabel={change.submitLabel} />
        )
      }>
      <List
        data={change.items}
        keyExtractor={item => item.id}
        header={warning ? <Banner tone="warning" message={warning} /> : null}
        empty={{
          icon: 'swap-horizontal-outline',
          title: change.emptyMessage,
          message: t('rateChange.description'),
        }}
        renderItem={({item}) => (
          <ListCard
            title={item.name}
            subtitle={joinDetails([item.category, item.hsn])}
            selectionRole="checkbox"
            isSelected={!excludedIds.has(item.id)}
            onPress={() => change.toggleItem(item.id)}
          />
        )}
      />
    </Screen>
  );
}
