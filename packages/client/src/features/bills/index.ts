export type {BillLineView} from './billLineViews';
export {useBill} from './useBill';
export {useBillFilterFields} from './useBillFilterFields';
export {useBillList, type BillList} from './useBillList';
export {useBillSummarizer} from './useBillSummarizer';
export {useBillView, type CreditNoteView} from './useBillView';
export {useCancelBillForm} from './useCancelBillForm';
export type {LabeledValue} from './viewContext';
