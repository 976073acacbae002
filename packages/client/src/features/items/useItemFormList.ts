import {useFieldArray} from 'react-hook-form';
import {ITEM_FORM_LISTS, type ItemFormListName} from './itemFormValues';
import type {ItemForm} from './useItemForm';

interface ItemFormList {
  rowKeys: string[];
  /** Null when the list is full. */
  addRow: (() => void) | null;
  removeRow(index: number): void;
}

export function useItemFormList(
  {control}: ItemForm,
  name: ItemFormListName,
): ItemFormList {
  const {fields, append, remove} = useFieldArray({control, name});
  const {maxRowCount, blankRow} = ITEM_FORM_LISTS[name];
  return {
    rowKeys: fields.map(field => field.id),
    addRow: fields.length < maxRowCount ? () => append(blankRow) : null,
    removeRow: remove,
  };
}
