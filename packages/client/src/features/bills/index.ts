export {listTotals} from './billAmountViews';
export {
  createLineView,
  listStockDetails,
  type BillLineView,
} from './billLineViews';
export {getSortKey} from './mergeBills';
export {useBill} from './useBill';
export {useBillFilterFields} from './useBillFilterFields';
export {useBillList, type BillList} from './useBillList';
export {useBillSummarizer} from './useBillSummarizer';
export {useBillView, type CreditNoteView} from './useBillView';
export {useCancelBillForm} from './useCancelBillForm';
export {useDebouncedSearch} from './useDebouncedSearch';
export {useRejectionMessage} from './useRejectionMessage';
export {useViewContext} from './viewContext';
