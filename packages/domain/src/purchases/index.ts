export * from './calculatePurchase';
export * from './calculatePurchaseReturn';
export * from './draftLines';
export * from './findPurchaseViolation';
export * from './purchase';
