import type {ItemForm} from '@counterfoil/client/features/items';
import {formatVariantOptions} from '@counterfoil/domain/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {DecimalField, FieldGrid, TextField} from '../../../ui';
import {CodeField} from './CodeField';

export function VariantFieldset({
  itemForm,
}: {
  itemForm: ItemForm;
}): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const {control} = itemForm;
  return (
    <fieldset className="min-w-0 space-y-3">
      <legend className="font-extrabold">{t('variants.title')}</legend>
      <FieldGrid>
        <TextField
          isOptional
          control={control}
          name="sizes"
          label={t('variants.sizes')}
          placeholder={t('variants.sizesExample')}
        />
        <TextField
          isOptional
          control={control}
          name="colours"
          label={t('variants.colours')}
          placeholder={t('variants.coloursExample')}
        />
      </FieldGrid>
      <p className="text-xs text-secondary">{itemForm.variantHint}</p>
      {itemForm.variantRows.map((row, index) => (
        <div
          key={row.id}
          role="group"
          aria-label={formatVariantOptions(row)}
          className="grid grid-cols-2 items-end gap-2 sm:grid-cols-5">
          <p className="col-span-2 content-center font-bold wrap-anywhere sm:col-span-1 sm:min-h-control">
            {formatVariantOptions(row)}
          </p>
          <DecimalField
            isLabelHidden={index > 0}
            control={control}
            name={`variants.${index}.price`}
            label={t('common:fields.price')}
            placeholder={itemForm.form.watch('price')}
          />
          {itemForm.isVisible.variantStock && (
            <DecimalField
              isLabelHidden={index > 0}
              control={control}
              name={`variants.${index}.openingStock`}
              label={t('fields.stock')}
              placeholder="0"
            />
          )}
          <CodeField
            isLabelHidden={index > 0}
            itemForm={itemForm}
            name={`variants.${index}.code`}
            label={t('fields.code')}
            placeholder={t('variants.automaticCode')}
            className="col-span-2"
          />
        </div>
      ))}
    </fieldset>
  );
}
