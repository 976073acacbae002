import type {CompletedSale} from '@counterfoil/client/features/cart';
import type {Customer} from '@counterfoil/domain/schemas';
import type {ScreenComponents} from '../../navigation';
import {BillDoneScreen} from './BillDoneScreen';
import {BillScannerScreen} from './BillScannerScreen';
import {BillScreen} from './BillScreen';
import {CustomerPickerScreen} from './CustomerPickerScreen';
import {HeldBillsScreen} from './HeldBillsScreen';
import {PaymentScreen} from './PaymentScreen';

export type BillingParams = {
  Bill: undefined;
  BillScanner: undefined;
  Payment: undefined;
  BillDone: CompletedSale;
  HeldBills: undefined;
  CustomerPicker: undefined;
};

export type BillingResults = {
  CustomerPicker: Customer;
};

export const billingScreens: ScreenComponents<BillingParams> = {
  Bill: BillScreen,
  BillScanner: BillScannerScreen,
  Payment: PaymentScreen,
  BillDone: BillDoneScreen,
  HeldBills: HeldBillsScreen,
  CustomerPicker: CustomerPickerScreen,
};
