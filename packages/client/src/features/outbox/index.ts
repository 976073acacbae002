export * from './addEntries';
export * from './cancelBill';
export {commitBill, type BillDraft, type BillLineDraft} from './commitBill';
export * from './commitCreditNote';
export * from './outboxSelectors';
export * from './recordSelectors';
export * from './rejectedRows';
export * from './saveCatalogRows';
