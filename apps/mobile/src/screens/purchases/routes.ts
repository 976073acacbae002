import type {PurchaseDetail} from '@counterfoil/domain/purchases';
import type {ScreenComponents} from '../../navigation';
import {NewPurchaseScreen} from './NewPurchaseScreen';
import {PurchaseDetailScreen} from './PurchaseDetailScreen';
import {PurchaseLineScreen} from './PurchaseLineScreen';
import {PurchaseReturnScreen} from './PurchaseReturnScreen';
import {PurchaseScannerScreen} from './PurchaseScannerScreen';
import {PurchasesScreen} from './PurchasesScreen';
import {SerialNumberScannerScreen} from './SerialNumberScannerScreen';

export type PurchasesParams = {
  Purchases: undefined;
  NewPurchase: undefined;
  PurchaseScanner: undefined;
  PurchaseLine: {lineId: string};
  SerialNumberScanner: {lineId: string};
  PurchaseDetail: {purchaseId: string};
  PurchaseReturn: {purchase: PurchaseDetail};
};

export const purchasesScreens: ScreenComponents<PurchasesParams> = {
  Purchases: PurchasesScreen,
  NewPurchase: NewPurchaseScreen,
  PurchaseScanner: PurchaseScannerScreen,
  PurchaseLine: PurchaseLineScreen,
  SerialNumberScanner: SerialNumberScannerScreen,
  PurchaseDetail: PurchaseDetailScreen,
  PurchaseReturn: PurchaseReturnScreen,
};
