import {isPriceAboveMrp} from '@counterfoil/domain/billing';
import {isIndianStore} from '@counterfoil/domain/india';
import type {Item} from '@counterfoil/domain/schemas';
import {
  MAX_SELECTED_ITEM_COUNT,
  taxRateChangeSchema,
  type TaxRateChange,
} from '@counterfoil/domain/stock';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useAppSelector} from '../../store';
import {syncNow} from '../../sync';
import {selectAllItems, useCurrentStore} from '../catalog';
import {useSubmitForm, type SubmitForm} from '../forms';
import {selectChargedTaxPercent, useTaxRateOptions} from '../items';
import type {SelectOption} from '../settings';
import {stockApi} from './stockApi';

export interface TaxRateChangeForm extends SubmitForm<TaxRateChange> {
  fromOptions: SelectOption[];
  toOptions: SelectOption[];
  query: string;
  queryLabel: string;
  setQuery(query: string): void;
  /** The items on the old rate that match query. All of them move, except excludedIds. */
  items: Item[];
  excludedIds: ReadonlySet<string>;
  toggleItem(itemId: string): void;
  emptyMessage: string;
  warning: string | null;
  canSubmit: boolean;
  submitLabel: string;
}

function filterItems(items: Item[], taxRateId: string, query: string): Item[] {
  const text = query.trim().toLowerCase();
  return items.filter(
    item =>
      item.taxRateId === taxRateId &&
      (item.hsn?.startsWith(text) ||
        [item.name, item.category].some(value =>
          value?.toLowerCase().includes(text),
        )),
  );
}

/** onSaved receives the translated result. */
export function useTaxRateChangeForm(
  onSaved: (message: string) => void,
): TaxRateChangeForm {
  const {t} = useTranslation('stock');
  const dispatch = useAppDispatch();
  const store = useCurrentStore();
  const allItems = useAppSelector(selectAllItems);
  const fromOptions = useTaxRateOptions();
  const [changeTaxRate] = stockApi.useChangeItemTaxRateMutation();
  const [query, setQuery] = useState('');
  const [excludedIds, setExcludedIds] = useState(new Set<string>());

  const submitForm = useSubmitForm<TaxRateChange>({
    schema: taxRateChangeSchema.refine(
      change => change.fromTaxRateId !== change.toTaxRateId,
      {path: ['toTaxRateId'], message: t('rateChange.sameRate')},
    ),
    defaultValues: {fromTaxRateId: '', toTaxRateId: ''},
    async onSubmit(rates) {
      // An item that is still queued on this device must reach the server first.
      await dispatch(syncNow());
      const {movedItemCount} = await changeTaxRate({
        ...rates,
        itemIds: isNarrowed ? selectedItems.map(item => item.id) : undefined,
      }).unwrap();
      onSaved(t('rateChange.moved', {count: movedItemCount}));
    },
  });
  const [fromTaxRateId, toTaxRateId] = submitForm.form.watch([
    'fromTaxRateId',
    'toTaxRateId',
  ]);
  const items = useMemo(
    () => filterItems(allItems, fromTaxRateId, query),
    [allItems, fromTaxRateId, query],
  );
  const selectedItems = items.filter(item => !excludedIds.has(item.id));
  const isNarrowed = query.trim() !== '' || selectedItems.length < items.length;
  const isTooLarge =
    isNarrowed && selectedItems.length > MAX_SELECTED_ITEM_COUNT;
  const taxPercent = useAppSelector(state =>
    selectChargedTaxPercent(state, toTaxRateId),
  );
  const aboveMrpCount = selectedItems.filter(
    ({price, priceIncludesTax, mrp}) =>
      !priceIncludesTax &&
      isPriceAboveMrp({unitPrice: price, priceIncludesTax, taxPercent}, mrp),
  ).length;
  const mrpWarning =
    aboveMrpCount > 0 ? t('rateChange.aboveMrp', {count: aboveMrpCount}) : null;

  return {
    ...submitForm,
    fromOptions,
    toOptions: fromOptions.filter(option => option.value !== fromTaxRateId),
    query,
    queryLabel: t(
      isIndianStore(store) ? 'rateChange.filterWithHsn' : 'rateChange.filter',
    ),
    setQuery,
    items,
    excludedIds,
    toggleItem(itemId) {
      const ids = new Set(excludedIds);
      setExcludedIds(ids.delete(itemId) ? ids : ids.add(itemId));
    },
    emptyMessage: t(
      fromTaxRateId ? 'rateChange.noItems' : 'rateChange.chooseRate',
    ),
    warning: isTooLarge
      ? t('rateChange.tooMany', {limit: MAX_SELECTED_ITEM_COUNT})
      : mrpWarning,
    canSubmit: selectedItems.length > 0 && !isTooLarge,
    submitLabel: t('rateChange.submit', {count: selectedItems.length}),
  };
}
