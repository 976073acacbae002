import type {ItemForm} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  DateField,
  DecimalField,
  FieldRow,
  IntegerField,
  SelectField,
  TextField,
} from '../../../components';

export function ItemStockFields({
  itemForm,
}: {
  itemForm: ItemForm;
}): ReactElement {
  const {t} = useTranslation('items');
  const {control, isVisible, stockTrackingOptions} = itemForm;
  return (
    <>
      {isVisible.stockTracking && (
        <SelectField
          control={control}
          name="stockTracking"
          label={t('fields.stockTracking')}
          emptyLabel={t('stockTracking.plain')}
          options={stockTrackingOptions}
        />
      )}
      {isVisible.reorderLevel && (
        <FieldRow>
          {isVisible.openingStock && (
            <DecimalField
              flex
              control={control}
              name="openingStock"
              label={t('fields.openingStock')}
              placeholder="0"
            />
          )}
          <DecimalField
            flex
            control={control}
            name="reorderLevel"
            label={t('fields.reorderLevel')}
            placeholder="0"
          />
        </FieldRow>
      )}
      {isVisible.openingBatch && (
        <>
          <TextField
            optional
            control={control}
            name="batchNo"
            label={t('fields.batchNo')}
            autoCapitalize="characters"
          />
          <DateField
            optional
            control={control}
            name="expiryDate"
            label={t('fields.expiryDate')}
          />
        </>
      )}
      {isVisible.warranty && (
        <IntegerField
          optional
          control={control}
          name="warrantyMonths"
          label={t('fields.warrantyMonths')}
        />
      )}
    </>
  );
}
