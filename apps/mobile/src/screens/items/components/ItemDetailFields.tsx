import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ItemForm} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DecimalField,
  FieldRow,
  RowGroup,
  SelectField,
  SwitchField,
  TextField,
} from '../../../components';
import {CodeField} from './CodeField';
import {ItemListSection} from './ItemListSection';
import {SuggestionField} from './SuggestionField';

function WholesaleFields({itemForm}: {itemForm: ItemForm}): ReactElement {
  const {t} = useTranslation('items');
  const {currencySymbol} = useFormatters();
  const {control, form, isVisible, unitOptions, priceLists} = itemForm;
  return (
    <>
      <ItemListSection
        itemForm={itemForm}
        name="packs"
        renderRow={index => (
          <>
            <FieldRow>
              <SelectField
                flex
                control={control}
                name={`packs.${index}.unit`}
                label={t('packs.unit')}
                options={unitOptions}
              />
              <DecimalField
                flex
                control={control}
                name={`packs.${index}.size`}
                label={t('packs.size', {unit: form.watch('unit')})}
              />
            </FieldRow>
            <DecimalField
              optional
              control={control}
              name={`packs.${index}.price`}
              label={t('packs.price')}
              prefix={currencySymbol}
            />
            {isVisible.code && (
              <CodeField
                itemForm={itemForm}
                name={`packs.${index}.code`}
                label={t('packs.code')}
              />
            )}
          </>
        )}
      />
      <ItemListSection
        itemForm={itemForm}
        name="priceRules"
        renderRow={index => (
          <>
            <SuggestionField
              control={control}
              name={`priceRules.${index}.priceList`}
              label={t('priceRules.priceList')}
              placeholder={t('priceRules.everyone')}
              suggestions={priceLists}
            />
            <FieldRow>
              <DecimalField
                flex
                control={control}
                name={`priceRules.${index}.minQty`}
                label={t('priceRules.minQty')}
                placeholder="0"
              />
              <DecimalField
                flex
                control={control}
                name={`priceRules.${index}.price`}
                label={t('priceRules.price')}
                prefix={currencySymbol}
              />
            </FieldRow>
          </>
        )}
      />
    </>
  );
}

export function ItemDetailFields({
  itemForm,
}: {
  itemForm: ItemForm;
}): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const {currencySymbol} = useFormatters();
  const {control, isVisible, categories} = itemForm;
  return (
    <>
      <DecimalField
        optional
        control={control}
        name="cost"
        label={t('fields.cost')}
        prefix={currencySymbol}
      />
      <SuggestionField
        control={control}
        name="category"
        label={t('fields.category')}
        placeholder={t('common:fields.optional')}
        suggestions={categories}
      />
      {isVisible.hsn && (
        <TextField
          optional
          control={control}
          name="hsn"
          label={t('fields.hsn')}
          inputMode="numeric"
        />
      )}
      {isVisible.brandAndAuthor && (
        <>
          <TextField
            optional
            control={control}
            name="brand"
            label={t('fields.brand')}
          />
          <TextField
            optional
            control={control}
            name="author"
            label={t('fields.author')}
          />
        </>
      )}
      <RowGroup>
        <SwitchField
          control={control}
          name="isQuickPick"
          label={t('fields.isQuickPick')}
          hint={t('form.quickPickHint')}
        />
      </RowGroup>
      {isVisible.extraCodes && (
        <ItemListSection
          itemForm={itemForm}
          name="extraCodes"
          renderRow={index => (
            <CodeField
              itemForm={itemForm}
              name={`extraCodes.${index}.code`}
              label={t('extraCodes.code')}
              placeholder=""
            />
          )}
        />
      )}
      {isVisible.packs && <WholesaleFields itemForm={itemForm} />}
    </>
  );
}
