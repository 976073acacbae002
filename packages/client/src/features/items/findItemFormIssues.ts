import {getCodeKey} from '@counterfoil/domain/barcodes';
import {isPriceAboveMrp} from '@counterfoil/domain/billing';
import {multiplyDecimals} from '@counterfoil/domain/money';
import {formatVariantName, MAX_VARIANT_COUNT} from '@counterfoil/domain/stock';
import {describeRule, nameSchema} from '@counterfoil/domain/validation';
import type {TFunction} from 'i18next';
import type {RootState} from '../../store';
import {selectItemsWithCode} from '../catalog';
import type {ItemFormValues} from './itemFormValues';
import {selectNewPairs} from './productVariants';
import {selectChargedTaxPercent} from './selectors';

interface FormIssue {
  path: (string | number)[];
  message: string;
}

function findCodeIssues(
  values: ItemFormValues,
  state: RootState,
  t: TFunction<'items'>,
): FormIssue[] {
  const listCodes = (
    list: 'extraCodes' | 'packs' | 'variants',
  ): {path: FormIssue['path']; code?: string | null}[] =>
    values[list].map(({code}, index) => ({path: [list, index, 'code'], code}));
  const fields =
    values.variants.length > 0
      ? listCodes('variants')
      : [
          {path: ['code'], code: values.code},
          ...listCodes('extraCodes'),
          ...listCodes('packs'),
        ];
  const codeKeys = fields.map(({code}) => code && getCodeKey(code));

  return fields.flatMap(({path, code}, index) => {
    if (!code) {
      return [];
    }
    const otherItem = selectItemsWithCode(state, code).find(
      item => item.id !== values.id,
    );
    if (otherItem) {
      return [{path, message: t('form.codeTaken', {name: otherItem.name})}];
    }
    return codeKeys.indexOf(codeKeys[index]) < index
      ? [{path, message: t('form.codeRepeated')}]
      : [];
  });
}

function findPriceIssues(
  values: ItemFormValues,
  state: RootState,
): FormIssue[] {
  const {mrp, priceIncludesTax} = values;
  if (mrp == null) {
    return [];
  }
  const taxPercent = selectChargedTaxPercent(state, values.taxRateId);
  const fields = [
    {path: ['price'], price: values.price, mrp},
    ...(['packs', 'priceRules', 'variants'] as const).flatMap(list =>
      values[list].map((row, index) => ({
        path: [list, index, 'price'],
        price: row.price,
        mrp: 'unit' in row ? multiplyDecimals(mrp, row.size) : mrp,
      })),
    ),
  ];
  return fields
    .filter(
      field =>
        field.price != null &&
        isPriceAboveMrp(
          {unitPrice: field.price, taxPercent, priceIncludesTax},
          field.mrp,
        ),
    )
    .map(field => ({
      path: field.path,
      ...describeRule('priceAboveMrp', `must be at most mrp ${field.mrp}`),
    }));
}

function findVariantIssues(
  values: ItemFormValues,
  state: RootState,
  t: TFunction<'items'>,
  isAddingVariants: boolean,
): FormIssue[] {
  const {name, variants} = values;
  const pairs = selectNewPairs(state, values, isAddingVariants ? name : null);
  if (isAddingVariants && pairs.length === 0) {
    return [{path: ['sizes'], message: t('variants.noNewPairs')}];
  }
  if (pairs.length > MAX_VARIANT_COUNT) {
    return [
      {
        path: ['sizes'],
        message: t('variants.tooMany', {limit: MAX_VARIANT_COUNT}),
      },
    ];
  }
  const hasLongName = variants.some(
    row =>
      !nameSchema.safeParse(formatVariantName({...row, productName: name}))
        .success,
  );
  return hasLongName
    ? [{path: ['name'], message: t('variants.nameTooLong')}]
    : [];
}

/** Checks the rules that depend on several fields or on the catalog. */
export function findItemFormIssues(
  values: ItemFormValues,
  state: RootState,
  t: TFunction<'items'>,
  isAddingVariants: boolean,
): FormIssue[] {
  return [
    ...findCodeIssues(values, state, t),
    ...findPriceIssues(values, state),
    ...findVariantIssues(values, state, t, isAddingVariants),
  ];
}
