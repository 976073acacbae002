export {ITEM_FORM_LISTS, type ItemFormListName} from './itemFormValues';
export * from './selectors';
export * from './useItemFacts';
export * from './useItemForm';
export {useTaxRateOptions} from './useItemFormFields';
export * from './useItemList';
