export * from './calculatePurchase';
export * from './calculatePurchaseReturn';
export * from './findPurchaseViolation';
export * from './purchase';
