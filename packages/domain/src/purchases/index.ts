export * from './calculatePurchase';
export * from './calculatePurchaseReturn';
export * from './draftLines';
export * from './findPurchaseViolation';
export * from './getPurchaseMoveTime';
export * from './purchase';
