import {
  countLabels,
  LABEL_FORMAT_NAMES,
  labelRequestSchema,
  MAX_LABEL_COUNT,
  type LabelEntry,
  type LabelRequest,
} from '@counterfoil/domain/labels';
import type {Item} from '@counterfoil/domain/schemas';
import {useFieldArray} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getRow} from '../../replica';
import type {DownloadedFile} from '../../services';
import {useAppDispatch, useAppSelector} from '../../store';
import {selectItemTable, useItemSearch} from '../catalog';
import {joinDetails, useFormatters} from '../formatting';
import {useSubmitForm, type SubmitForm} from '../forms';
import type {SelectOption} from '../settings';
import {downloadLabels, selectLastLabelFormat} from './downloadLabels';

/** How many items "Add items without a code" adds at a time: three sheets of 65. */
const UNCODED_PAGE_SIZE = 195;

export interface LabelRow {
  key: string;
  index: number;
  name: string;
  description: string;
}

export interface LabelForm extends SubmitForm<LabelRequest> {
  rows: LabelRow[];
  formatOptions: SelectOption[];
  addItem(item: Item): void;
  /** Null when there is none to add. */
  addItemsWithoutCode: (() => void) | null;
  removeRow(index: number): void;
  canSubmit: boolean;
  submitLabel: string;
}

function needsCode(item: Item): boolean {
  return item.active && !item.code && item.stockTracking !== 'none';
}

/** deliverPdf shares or downloads the labels. */
export function useLabelForm(
  initialEntries: LabelEntry[],
  deliverPdf: (file: DownloadedFile) => unknown,
): LabelForm {
  const {t} = useTranslation('labels');
  const {formatMoney} = useFormatters();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectItemTable);
  const uncodedItems = useItemSearch('', {
    filter: needsCode,
    pageSize: UNCODED_PAGE_SIZE,
  }).rows;
  const submitForm = useSubmitForm<LabelRequest>({
    schema: labelRequestSchema,
    defaultValues: {
      format: useAppSelector(selectLastLabelFormat),
      entries: initialEntries,
    },
    async onSubmit(request) {
      await deliverPdf(await dispatch(downloadLabels(request)));
    },
  });
  const {control, form} = submitForm;
  const {fields, append, remove} = useFieldArray({control, name: 'entries'});
  const labelCount = countLabels(
    form.watch('entries').filter(({count}) => Number.isInteger(count)),
  );
  const isOverLimit = labelCount > MAX_LABEL_COUNT;
  const listedIds = fields.map(field => field.itemId);
  const unlistedItems = uncodedItems.filter(
    item => !listedIds.includes(item.id),
  );

  function appendItems(addedItems: Item[]): void {
    append(
      addedItems.map(item => ({itemId: item.id, count: 1})),
      {shouldFocus: false},
    );
  }

  return {
    ...submitForm,
    errorMessage: isOverLimit
      ? t('tooMany', {limit: MAX_LABEL_COUNT})
      : submitForm.errorMessage,
    rows: fields.map(({id, itemId}, index) => {
      const item = getRow(items, itemId);
      return {
        key: id,
        index,
        name: item?.name ?? '',
        description: joinDetails([
          item?.code ?? t('newCode'),
          item && formatMoney(item.price),
        ]),
      };
    }),
    formatOptions: LABEL_FORMAT_NAMES.map(value => ({
      value,
      label: t(`formats.${value}`),
    })),
    addItem(item) {
      const index = listedIds.indexOf(item.id);
      if (index < 0) {
        appendItems([item]);
      } else {
        const name = `entries.${index}.count` as const;
        form.setValue(name, (Number(form.getValues(name)) || 0) + 1, {
          shouldDirty: true,
        });
      }
    },
    addItemsWithoutCode:
      unlistedItems.length > 0 ? () => appendItems(unlistedItems) : null,
    removeRow: remove,
    canSubmit: fields.length > 0 && !isOverLimit,
    submitLabel: t('submit', {count: labelCount}),
  };
}
