import {getItemCodeFromScan} from '@counterfoil/domain/scanning';
import type {Item} from '@counterfoil/domain/schemas';
import {MAX_VARIANT_COUNT} from '@counterfoil/domain/stock';
import {useEffect, useState} from 'react';
import {
  useFieldArray,
  type FieldPath,
  type UseFormReturn,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
  useCreateId,
} from '../../store';
import {selectTaxRates, useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {findItemFormIssues} from './findItemFormIssues';
import {
  createItemFormValues,
  createVariantFormValues,
  itemFormSchema,
  type ItemFormValues,
  type VariantRow,
} from './itemFormValues';
import {mergeVariantRows} from './mergeVariantRows';
import {selectNewPairs, selectProductOptions} from './productVariants';
import {saveItemForm} from './saveItemForm';
import {useFormErrorMessage} from './useFormErrorMessage';
import {useItemFormFields, type ItemFormFields} from './useItemFormFields';

/** The fields behind "More details". */
const DETAIL_FIELDS = [
  'cost',
  'category',
  'hsn',
  'brand',
  'author',
  'extraCodes',
  'packs',
  'priceRules',
] as const;

export type ItemCodeField = Extract<FieldPath<ItemFormValues>, `${string}code`>;

interface ItemFormOptions {
  /** Absent, the form creates an item. */
  item?: Item;
  /** A variant of the product that the form adds sizes or colours to. */
  sourceItem?: Item;
  /** The scanned or typed code of a new item. */
  code?: string | null;
  /** The initial name of a new item. */
  name?: string;
  /** For a variant grid, receives the first variant. */
  onSaved(item: Item): void;
}

export interface ItemForm extends SubmitForm<ItemFormValues>, ItemFormFields {
  title: string;
  variantHint: string;
  /** id changes whenever the rows are replaced; use it as the React key. */
  variantRows: (VariantRow & {id: string})[];
  areDetailsOpen: boolean;
  toggleDetails(): void;
  setScannedCode(field: ItemCodeField, scannedValue: string): void;
}

/** Keeps one row for each new size and colour pair. While there are rows, the first holds the item's code and opening stock. */
function useVariantRows(
  {
    control,
    watch,
    getFieldState,
    getValues,
    setValue,
    trigger,
  }: UseFormReturn<ItemFormValues>,
  isAddingVariants: boolean,
): ItemForm['variantRows'] {
  const {getState} = useAppStore();
  const createId = useCreateId();
  const {fields, replace} = useFieldArray({control, name: 'variants'});
  const [sizes, colours] = watch(['sizes', 'colours']);
  const productName = isAddingVariants ? watch('name') : null;

  useEffect(() => {
    const {variants, code, openingStock} = getValues();
    const grid = selectNewPairs(
      getState(),
      {sizes, colours},
      productName,
    ).slice(0, MAX_VARIANT_COUNT);
    const rows = mergeVariantRows(variants, grid, createId);
    const [previousFirstRow] = variants;
    const [firstRow] = rows;
    if (!previousFirstRow && firstRow) {
      rows[0] = {...firstRow, code, openingStock};
      setValue('code', '');
      setValue('openingStock', '');
    } else if (previousFirstRow && !firstRow) {
      setValue('code', previousFirstRow.code);
      setValue('openingStock', previousFirstRow.openingStock);
    }
    if (previousFirstRow || firstRow) {
      replace(rows);
    }
    // The error of sizes also depends on colours and productName.
    if (getFieldState('sizes').invalid) {
      void trigger('sizes');
    }
  }, [
    colours,
    createId,
    getFieldState,
    getState,
    getValues,
    productName,
    replace,
    setValue,
    sizes,
    trigger,
  ]);

  return fields;
}

export function useItemForm({
  item,
  sourceItem,
  code,
  name,
  onSaved,
}: ItemFormOptions): ItemForm {
  const {t} = useTranslation('items');
  const dispatch = useAppDispatch();
  const {getState} = useAppStore();
  const store = useCurrentStore();
  const [firstRate, secondRate] = useAppSelector(selectTaxRates);
  const [newId] = useState(useCreateId());
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  const [variantDefaults] = useState(
    () =>
      sourceItem?.variant &&
      createVariantFormValues(sourceItem, {
        id: newId,
        name: sourceItem.variant.productName,
        ...selectProductOptions(getState(), sourceItem.variant.productName),
      }),
  );
  const isAddingVariants = Boolean(variantDefaults);

  const submitForm = useSubmitForm<ItemFormValues>({
    schema: itemFormSchema.superRefine((values, context) => {
      for (const issue of findItemFormIssues(
        values,
        getState(),
        t,
        isAddingVariants,
      )) {
        context.addIssue({code: 'custom', ...issue});
      }
    }),
    defaultValues:
      variantDefaults ??
      createItemFormValues(
        item ?? {
          id: newId,
          name,
          code: code && getItemCodeFromScan(code, store),
          // A preselected rate among several would go unnoticed when it is the wrong one.
          taxRateId: secondRate ? undefined : firstRate?.id,
        },
      ),
    onSubmit: async values => {
      const [savedItem] = await dispatch(saveItemForm(values));
      if (savedItem) {
        onSaved(savedItem);
      }
    },
  });
  const {form} = submitForm;
  const variantRows = useVariantRows(form, isAddingVariants);
  const newTitle = t(isAddingVariants ? 'variants.add' : 'form.newTitle');

  return {
    ...submitForm,
    ...useItemFormFields(form, {
      item,
      hasVariants: isAddingVariants || variantRows.length > 0,
    }),
    title: item ? t('form.editTitle') : newTitle,
    variantHint: t(isAddingVariants ? 'variants.addHint' : 'variants.hint'),
    errorMessage: useFormErrorMessage(submitForm),
    variantRows,
    areDetailsOpen,
    toggleDetails: () => setAreDetailsOpen(!areDetailsOpen),
    setScannedCode: (field, scannedValue) =>
      form.setValue(field, getItemCodeFromScan(scannedValue, store), {
        shouldDirty: true,
        shouldValidate: true,
      }),
    submit: async () => {
      await submitForm.submit();
      if (DETAIL_FIELDS.some(field => form.getFieldState(field).invalid)) {
        setAreDetailsOpen(true);
      }
    },
  };
}
