export * from './allocateBatches';
export * from './cart';
export * from './cartErrors';
export * from './kitchenTicket';
export {getCatalogPrice} from './listPrice';
export * from './priceCart';
export * from './priceItemLines';
export * from './settlement';
