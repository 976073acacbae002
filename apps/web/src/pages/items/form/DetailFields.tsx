import type {ItemForm} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DecimalField, SelectField, SwitchField, TextField} from '../../../ui';
import {SuggestionField} from '../SuggestionField';
import {CodeField} from './CodeField';
import {ListFieldset} from './ListFieldset';

export function DetailFields({itemForm}: {itemForm: ItemForm}): ReactElement {
  const {t} = useTranslation('items');
  const {control, form, isVisible} = itemForm;
  return (
    <>
      <div className="grid gap-4 sm:grid-cols-3">
        <DecimalField
          isOptional
          control={control}
          name="cost"
          label={t('fields.cost')}
        />
        <SuggestionField
          isOptional
          control={control}
          name="category"
          label={t('fields.category')}
          suggestions={itemForm.categories}
        />
        {isVisible.hsn && (
          <TextField
            isOptional
            control={control}
            name="hsn"
            label={t('fields.hsn')}
            inputMode="numeric"
          />
        )}
        {isVisible.brandAndAuthor &&
          (['brand', 'author'] as const).map(name => (
            <TextField
              key={name}
              isOptional
              control={control}
              name={name}
              label={t(`fields.${name}`)}
            />
          ))}
      </div>
      <SwitchField
        control={control}
        name="isQuickPick"
        label={t('fields.isQuickPick')}
        hint={t('form.quickPickHint')}
      />
      {isVisible.extraCodes && (
        <ListFieldset itemForm={itemForm} name="extraCodes">
          {index => (
            <CodeField
              itemForm={itemForm}
              name={`extraCodes.${index}.code`}
              label={t('extraCodes.code')}
            />
          )}
        </ListFieldset>
      )}
      {isVisible.packs && (
        <>
          <ListFieldset itemForm={itemForm} name="packs">
            {index => (
              <>
                <SelectField
                  control={control}
                  name={`packs.${index}.unit`}
                  label={t('packs.unit')}
                  options={itemForm.unitOptions}
                />
                <DecimalField
                  control={control}
                  name={`packs.${index}.size`}
                  label={t('packs.size', {unit: form.watch('unit')})}
                />
                <DecimalField
                  isOptional
                  control={control}
                  name={`packs.${index}.price`}
                  label={t('packs.price')}
                />
                {isVisible.code && (
                  <CodeField
                    isOptional
                    itemForm={itemForm}
                    name={`packs.${index}.code`}
                    label={t('packs.code')}
                  />
                )}
              </>
            )}
          </ListFieldset>
          <ListFieldset itemForm={itemForm} name="priceRules">
            {index => (
              <>
                <SuggestionField
                  control={control}
                  name={`priceRules.${index}.priceList`}
                  label={t('priceRules.priceList')}
                  placeholder={t('priceRules.everyone')}
                  suggestions={itemForm.priceLists}
                />
                <DecimalField
                  control={control}
                  name={`priceRules.${index}.minQty`}
                  label={t('priceRules.minQty')}
                  placeholder="0"
                />
                <DecimalField
                  control={control}
                  name={`priceRules.${index}.price`}
                  label={t('priceRules.price')}
                />
              </>
            )}
          </ListFieldset>
        </>
      )}
    </>
  );
}
