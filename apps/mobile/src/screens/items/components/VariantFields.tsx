import {useFormatters} from '@counterfoil/client/features/formatting';
import type {ItemForm} from '@counterfoil/client/features/items';
import {formatVariantOptions} from '@counterfoil/domain/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Card,
  DecimalField,
  FieldRow,
  TextField,
} from '../../../components';
import {CodeField} from './CodeField';

export function VariantFields({itemForm}: {itemForm: ItemForm}): ReactElement {
  const {t} = useTranslation(['items', 'common']);
  const {currencySymbol} = useFormatters();
  const {control, form, isVisible, variantRows} = itemForm;
  return (
    <>
      <TextField
        control={control}
        name="sizes"
        label={t('variants.sizes')}
        placeholder={t('variants.sizesExample')}
        autoCapitalize="characters"
      />
      <TextField
        control={control}
        name="colours"
        label={t('variants.colours')}
        placeholder={t('variants.coloursExample')}
        hint={itemForm.variantHint}
        autoCapitalize="words"
      />
      {variantRows.map((row, index) => (
        <Card key={row.id}>
          <AppText variant="heading">{formatVariantOptions(row)}</AppText>
          <FieldRow>
            <DecimalField
              flex
              control={control}
              name={`variants.${index}.price`}
              label={t('common:fields.price')}
              prefix={currencySymbol}
              placeholder={form.watch('price')}
            />
            {isVisible.variantStock && (
              <DecimalField
                flex
                control={control}
                name={`variants.${index}.openingStock`}
                label={t('fields.stock')}
                placeholder="0"
              />
            )}
          </FieldRow>
          <CodeField
            itemForm={itemForm}
            name={`variants.${index}.code`}
            label={t('fields.code')}
            placeholder={t('variants.automaticCode')}
          />
        </Card>
      ))}
    </>
  );
}
