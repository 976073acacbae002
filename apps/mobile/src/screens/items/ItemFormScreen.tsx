import {useFormatters} from '@counterfoil/client/features/formatting';
import {useItem, useItemForm} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  DecimalField,
  FieldRow,
  RowGroup,
  Screen,
  SelectField,
  SubmitFooter,
  SwitchField,
  TextField,
  useDiscardGuard,
  useToast,
} from '../../components';
import {useReturnResult, type ScreenProps} from '../../navigation';
import {CodeField} from './components/CodeField';
import {ItemDetailFields} from './components/ItemDetailFields';
import {ItemStockFields} from './components/ItemStockFields';
import {VariantFields} from './components/VariantFields';

export function ItemFormScreen({
  route: {params},
  navigation,
}: ScreenProps<'ItemForm'>): ReactElement {
  const {t} = useTranslation('items');
  const {currencySymbol} = useFormatters();
  const showToast = useToast();
  const returnResult = useReturnResult<'ItemForm'>();
  const item = useItem(params.itemId);
  const sourceItem = useItem(params.sourceItemId);
  const itemForm = useItemForm({
    item,
    sourceItem,
    code: params.code,
    name: params.name,
    onSaved: savedItem => {
      disableGuard();
      showToast(t('saved'));
      returnResult(savedItem);
    },
  });
  const disableGuard = useDiscardGuard(itemForm.isDirty);
  const {control, isVisible, areDetailsOpen, taxRateOptions} = itemForm;

  return (
    <Screen
      title={itemForm.title}
      footer={
        <>
          {itemForm.stockWarning && (
            <Banner tone="warning" message={itemForm.stockWarning} />
          )}
          <SubmitFooter form={itemForm} />
        </>
      }>
      {taxRateOptions.length === 0 && (
        <Banner
          tone="warning"
          message={t('empty.noTaxRate.message')}
          action={{
            label: t('empty.noTaxRate.action'),
            onPress: () => navigation.navigate('TaxRates'),
          }}
        />
      )}
      {sourceItem && <VariantFields itemForm={itemForm} />}
      <TextField
        control={control}
        name="name"
        label={t('fields.name')}
        autoFocus={!item && !sourceItem}
        autoCapitalize="words"
      />
      {isVisible.code && (
        <CodeField itemForm={itemForm} name="code" label={t('fields.code')} />
      )}
      <FieldRow>
        <DecimalField
          flex
          control={control}
          name="price"
          label={t('fields.price')}
          prefix={currencySymbol}
        />
        <DecimalField
          flex
          control={control}
          name="mrp"
          optional
          label={t('fields.mrp')}
          prefix={currencySymbol}
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          flex
          control={control}
          name="taxRateId"
          label={t('fields.taxRate')}
          options={taxRateOptions}
        />
        <SelectField
          flex
          control={control}
          name="unit"
          label={t('fields.unit')}
          options={itemForm.unitOptions}
        />
      </FieldRow>
      {isVisible.zeroTaxKind && (
        <SelectField
          control={control}
          name="zeroTaxKind"
          label={t('fields.zeroTaxKind')}
          options={itemForm.zeroTaxKindOptions}
        />
      )}
      <RowGroup>
        <SwitchField
          control={control}
          name="priceIncludesTax"
          label={t('fields.priceIncludesTax')}
          hint={t('form.priceIncludesTaxHint')}
        />
        {isVisible.active && (
          <SwitchField
            control={control}
            name="active"
            label={t('fields.active')}
            hint={t('form.activeHint')}
          />
        )}
      </RowGroup>
      <ItemStockFields itemForm={itemForm} />
      {isVisible.variants && !sourceItem && (
        <VariantFields itemForm={itemForm} />
      )}
      <Button
        variant="ghost"
        icon={areDetailsOpen ? 'chevron-up' : 'chevron-down'}
        label={t(areDetailsOpen ? 'form.fewerDetails' : 'form.moreDetails')}
        onPress={itemForm.toggleDetails}
      />
      {areDetailsOpen && <ItemDetailFields itemForm={itemForm} />}
    </Screen>
  );
}
