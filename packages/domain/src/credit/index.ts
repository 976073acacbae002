export * from './ageing';
export * from './describeCredit';
export * from './ledger';
export * from './statement';
