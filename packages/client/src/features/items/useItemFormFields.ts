import {hasCapability} from '@counterfoil/domain/capabilities';
import {isIndianStore} from '@counterfoil/domain/india';
import {isZero} from '@counterfoil/domain/money';
import {
  STOCK_TRACKING_MODES,
  UNITS,
  ZERO_TAX_KINDS,
  type Capability,
  type Item,
  type StockTracking,
} from '@counterfoil/domain/schemas';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useAppSelector} from '../../store';
import {
  selectCategories,
  selectPriceLists,
  selectTaxRates,
  useCurrentStore,
} from '../catalog';
import {useFormatters} from '../formatting';
import type {SelectOption} from '../settings';
import type {ItemFormValues} from './itemFormValues';
import {selectNeedsZeroTaxKind} from './selectors';

const CAPABILITY_BY_TRACKING_MODE: Record<StockTracking, Capability> = {
  none: 'untrackedItems',
  batch: 'batches',
  serial: 'serialNumbers',
};

type OptionalField =
  | 'code'
  | 'hsn'
  | 'zeroTaxKind'
  | 'stockTracking'
  | 'openingStock'
  | 'variantStock'
  | 'openingBatch'
  | 'reorderLevel'
  | 'warranty'
  | 'variants'
  | 'brandAndAuthor'
  | 'extraCodes'
  | 'packs'
  | 'active';

export interface ItemFormFields {
  /** A hidden field keeps its value. */
  isVisible: Record<OptionalField, boolean>;
  /** What saving will do to the stock on hand. */
  stockWarning: string | null;
  unitOptions: SelectOption[];
  taxRateOptions: SelectOption[];
  zeroTaxKindOptions: SelectOption[];
  stockTrackingOptions: SelectOption[];
  categories: string[];
  priceLists: string[];
}

export function useTaxRateOptions(): SelectOption[] {
  return useAppSelector(selectTaxRates).map(({id, label}) => ({
    value: id,
    label,
  }));
}

/** Includes the item's own units, since an imported unit can be any text. */
function useUnitOptions(item: Item | undefined): SelectOption[] {
  const {t} = useTranslation('common');
  const ownUnits = item
    ? [item, ...(item.packs ?? [])].map(({unit}) => unit)
    : [];
  const labelsByUnit = new Map<string, string>([
    ...ownUnits.map(unit => [unit, unit] as const),
    ...UNITS.map(unit => [unit, t(`units.${unit}`)] as const),
  ]);
  return Array.from(labelsByUnit, ([value, label]) => ({value, label}));
}

function useStockWarning(
  form: UseFormReturn<ItemFormValues>,
  item: Item | undefined,
): string | null {
  const {t} = useTranslation('items');
  const {formatQty} = useFormatters();
  const [unit, stockTracking] = form.watch(['unit', 'stockTracking']);
  if (!item || isZero(item.stockQty)) {
    return null;
  }
  const qty = formatQty(item.stockQty, item.unit);
  if (stockTracking === 'none') {
    return t('form.stockCleared', {qty});
  }
  return unit && unit !== item.unit
    ? t('form.unitChanged', {qty, newQty: formatQty(item.stockQty, unit)})
    : null;
}

export function useItemFormFields(
  form: UseFormReturn<ItemFormValues>,
  {item, hasVariants}: {item: Item | undefined; hasVariants: boolean},
): ItemFormFields {
  const {t} = useTranslation('items');
  const store = useCurrentStore();
  const [taxRateId, stockTracking] = form.watch(['taxRateId', 'stockTracking']);
  const trackingModes = STOCK_TRACKING_MODES.filter(
    mode =>
      mode === item?.stockTracking ||
      hasCapability(store, CAPABILITY_BY_TRACKING_MODE[mode]),
  );
  const isNew = item === undefined;
  const hasOpeningStock = isNew && stockTracking !== 'none';

  return {
    isVisible: {
      code: !hasVariants,
      hsn: isIndianStore(store),
      zeroTaxKind: useAppSelector(state =>
        selectNeedsZeroTaxKind(state, taxRateId),
      ),
      stockTracking: trackingModes.length > 0,
      openingStock: hasOpeningStock && !hasVariants,
      variantStock: hasOpeningStock,
      openingBatch: isNew && stockTracking === 'batch',
      reorderLevel: stockTracking !== 'none',
      warranty: stockTracking === 'serial',
      variants: isNew && hasCapability(store, 'variants'),
      brandAndAuthor: hasCapability(store, 'extraCodes'),
      extraCodes: !hasVariants && hasCapability(store, 'extraCodes'),
      packs: hasCapability(store, 'packUnits'),
      active: !isNew,
    },
    stockWarning: useStockWarning(form, item),
    unitOptions: useUnitOptions(item),
    taxRateOptions: useTaxRateOptions(),
    zeroTaxKindOptions: ZERO_TAX_KINDS.map(value => ({
      value,
      label: t(`zeroTaxKinds.${value}`),
    })),
    stockTrackingOptions: trackingModes.map(value => ({
      value,
      label: t(`stockTracking.${value}`),
    })),
    categories: useAppSelector(selectCategories),
    priceLists: useAppSelector(selectPriceLists),
  };
}
