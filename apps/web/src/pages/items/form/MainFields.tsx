import type {ItemForm} from '@counterfoil/client/features/items';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  DateField,
  DecimalField,
  IntegerField,
  SelectField,
  SwitchField,
  TextField,
} from '../../../ui';
import {CodeField} from './CodeField';

export function MainFields({itemForm}: {itemForm: ItemForm}): ReactElement {
  const {t} = useTranslation('items');
  const {control, isVisible} = itemForm;
  return (
    <>
      <div className="grid grid-cols-2 gap-4 sm:grid-cols-4">
        <TextField
          control={control}
          name="name"
          label={t('fields.name')}
          className={isVisible.code ? 'col-span-2' : 'col-span-full'}
        />
        {isVisible.code && (
          <CodeField
            isOptional
            itemForm={itemForm}
            name="code"
            label={t('fields.code')}
            className="col-span-2"
          />
        )}
        <DecimalField
          control={control}
          name="price"
          label={t('fields.price')}
        />
        <DecimalField
          isOptional
          control={control}
          name="mrp"
          label={t('fields.mrp')}
        />
        <SelectField
          control={control}
          name="taxRateId"
          label={t('fields.taxRate')}
          placeholder=""
          options={itemForm.taxRateOptions}
        />
        <SelectField
          control={control}
          name="unit"
          label={t('fields.unit')}
          options={itemForm.unitOptions}
        />
        {isVisible.zeroTaxKind && (
          <SelectField
            className="col-span-2"
            control={control}
            name="zeroTaxKind"
            label={t('fields.zeroTaxKind')}
            options={itemForm.zeroTaxKindOptions}
          />
        )}
        {isVisible.stockTracking && (
          <SelectField
            className="col-span-2"
            control={control}
            name="stockTracking"
            label={t('fields.stockTracking')}
            placeholder={t('stockTracking.plain')}
            options={itemForm.stockTrackingOptions}
          />
        )}
        {isVisible.openingStock && (
          <DecimalField
            control={control}
            name="openingStock"
            label={t('fields.openingStock')}
            placeholder="0"
          />
        )}
        {isVisible.reorderLevel && (
          <DecimalField
            control={control}
            name="reorderLevel"
            label={t('fields.reorderLevel')}
            placeholder="0"
          />
        )}
        {isVisible.openingBatch && (
          <>
            <TextField
              isOptional
              className="col-span-2"
              control={control}
              name="batchNo"
              label={t('fields.batchNo')}
            />
            <DateField
              isOptional
              className="col-span-2"
              control={control}
              name="expiryDate"
              label={t('fields.expiryDate')}
            />
          </>
        )}
        {isVisible.warranty && (
          <IntegerField
            isOptional
            className="col-span-2"
            control={control}
            name="warrantyMonths"
            label={t('fields.warrantyMonths')}
          />
        )}
      </div>
      {itemForm.stockWarning && (
        <Banner tone="warning">{itemForm.stockWarning}</Banner>
      )}
      <SwitchField
        control={control}
        name="priceIncludesTax"
        label={t('fields.priceIncludesTax')}
        hint={t('form.priceIncludesTaxHint')}
      />
    </>
  );
}
