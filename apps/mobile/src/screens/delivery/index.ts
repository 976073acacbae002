export {BillActions, CreditNoteActions} from './DocumentActions';
export {UpiQrCode} from './UpiQrCode';
export {useDocumentOutput} from './useDocumentOutput';
export {useShareDownload} from './useShareDownload';
export {useShareFile} from './useShareFile';
