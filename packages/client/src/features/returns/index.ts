export type {Choice} from './choice';
export type {CreditNoteRow} from './mergeCreditNotes';
export {useCreditNote, type CreditNoteDetail} from './useCreditNote';
export {useCreditNoteList} from './useCreditNoteList';
export {useCreditNoteView, useRefundModesFormatter} from './useCreditNoteView';
export {useReturnForm, type ReturnHandlers} from './useReturnForm';
export type {QtyField, ReturnLineField} from './useReturnLines';
export {useReturnedBill} from './useReturnedBill';
