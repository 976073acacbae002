export * from './cart';
export * from './cartErrors';
export * from './kitchenTicket';
export * from './priceCart';
export * from './priceItemLines';
export * from './settlement';
