export {BillActions, CreditNoteActions} from './DocumentActions';
export {PrintSettings} from './PrintSettings';
export {UpiQrCode} from './UpiQrCode';
export {useDocumentOutput, usePrintBill} from './useDocumentOutput';
