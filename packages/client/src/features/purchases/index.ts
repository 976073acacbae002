export type {CountQuestion} from './useCountQuestion';
export * from './useDraftLine';
export * from './usePurchaseDetail';
export * from './usePurchaseEntry';
export * from './usePurchaseForm';
export * from './usePurchaseList';
export * from './usePurchaseReturnForm';
export * from './useSerialNumberInput';
