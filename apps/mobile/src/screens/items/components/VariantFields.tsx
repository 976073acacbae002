import type {ItemForm} from '@counterfoil/client/features/items';
import {formatVariantOptions} from '@counterfoil/domain/stock';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Card, DecimalField, Row, TextField} from '../../../components';
import {CodeField} from './CodeField';

export function VariantFields({itemForm}: {itemForm: ItemForm}): ReactElement {
  const {t} = useTranslation(['items', 'common']);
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
        hint={t('variants.hint')}
        autoCapitalize="words"
      />
      {variantRows.map((row, index) => (
        <Card key={row.id}>
          <AppText variant="heading">{formatVariantOptions(row)}</AppText>
          <Row align="flex-start">
            <DecimalField
              flex
              control={control}
              name={`variants.${index}.price`}
              label={t('common:fields.price')}
              placeholder={form.watch('price')}
            />
            {isVisible.openingStock && (
              <DecimalField
                flex
                control={control}
                name={`variants.${index}.openingStock`}
                label={t('fields.stock')}
                placeholder="0"
              />
            )}
          </Row>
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
