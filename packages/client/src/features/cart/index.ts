export {useAddressHint} from './customer/useAddressHint';
export {useCreditText} from './customer/useCreditText';
export {useCustomerDetails} from './customer/useCustomerDetails';
export {usePriceListText} from './customer/usePriceListText';
export {usePlaceOfSupply} from './customer/usePlaceOfSupply';
export {useQuickAddCustomer} from './customer/useQuickAddCustomer';
export {useDiscountField} from './items/discountFields';
export {selectSetupStep} from './items/setupStep';
export {useBillDiscountForm} from './items/useBillDiscountForm';
export {useCartEntry} from './items/useCartEntry';
export {useItemOptions, useItemOptionText} from './items/useItemOptions';
export {useLineEditor} from './items/useLineEditor';
export {useLineForm} from './items/useLineForm';
export {useLineText} from './items/useLineText';
export {
  selectCartQtyOfItem,
  selectHasQuickPickItems,
} from './items/quickPickSelectors';
export {useQuickPicks} from './items/useQuickPicks';
export {useQuotation} from './orders/useQuotation';
export {useCartActions, type CartActions} from './orders/useCartActions';
export {
  useCartCommands,
  type CartCommand,
  type CartFormName,
} from './orders/useCartCommands';
export {useCartStatus} from './orders/useCartStatus';
export {useHeldBillRows, type HeldBillRow} from './orders/useHeldBillRows';
export {useKitchenTicket} from './orders/useKitchenTicket';
export {useOrderForm} from './orders/useOrderForm';
export {useCheckout, type Checkout} from './payment/useCheckout';
export {useCompletedSale} from './payment/useCompletedSale';
export {
  useAmountDue,
  usePayment,
  type PaymentField,
  type PaymentFigure,
} from './payment/usePayment';
export {useCartSummaryRows, type SummaryRow} from './payment/useSummaryRows';
export {addItemToCart, addScannedCode} from './state/addToCart';
export {
  selectCartCustomer,
  selectCartLineCount,
  selectCartLinesNewestFirst,
  selectHasCartLines,
} from './state/cartSelectors';
export {
  customerChanged,
  lineQtyStepped,
  lineRemoved,
  selectHasOpenBill,
  type OrderKind,
} from './state/cartSlice';
export {completeSale, type CompletedSale} from './state/completeSale';
export {resumeHeldBill} from './state/heldBills';
export {startExchange} from './state/startExchange';
