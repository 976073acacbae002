import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';
import type {AttentionParams} from '../screens/attention/routes';
import type {BillingParams, BillingResults} from '../screens/billing/routes';
import type {BillsParams} from '../screens/bills/routes';
import type {CustomersParams} from '../screens/customers/routes';
import type {DeliveryParams} from '../screens/delivery/routes';
import type {ImportingParams} from '../screens/importing/routes';
import type {ItemsParams, ItemsResults} from '../screens/items/routes';
import type {OffersParams} from '../screens/offers/routes';
import type {PurchasesParams} from '../screens/purchases/routes';
import type {ReportsParams} from '../screens/reports/routes';
import type {ReturnsParams} from '../screens/returns/routes';
import type {ScannerParams, ScannerResults} from '../screens/scanner/routes';
import type {SettingsParams} from '../screens/settings/routes';
import type {ShiftsParams} from '../screens/shifts/routes';
import type {StockParams} from '../screens/stock/routes';
import type {SuppliersParams} from '../screens/suppliers/routes';

export type ScreenParams = AttentionParams &
  BillingParams &
  BillsParams &
  CustomersParams &
  DeliveryParams &
  ImportingParams &
  ItemsParams &
  OffersParams &
  PurchasesParams &
  ReportsParams &
  ReturnsParams &
  ScannerParams &
  SettingsParams &
  ShiftsParams &
  StockParams &
  SuppliersParams;

/** The value that each screen can return to the screen that opened it. */
export type ScreenResults = BillingResults & ItemsResults & ScannerResults;

export type ScreenName = keyof ScreenParams;

export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ScreenParams,
  Name
>;

export type ScreenComponents<Params> = {
  [Name in keyof Params & ScreenName]: ComponentType<ScreenProps<Name>>;
};
