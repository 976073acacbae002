export {describeBuyer, describeSeller, formatPhone} from './describeParties';
export * from './describeSale';
export * from './documentContent';
export * from './format';
export * from './layoutNarrow';
export * from './wrapText';
export {ZERO_TAX_LABELS} from './describeLines';
