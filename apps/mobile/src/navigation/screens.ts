import {attentionScreens} from '../screens/attention/routes';
import {billingScreens} from '../screens/billing/routes';
import {billsScreens} from '../screens/bills/routes';
import {customersScreens} from '../screens/customers/routes';
import {deliveryScreens} from '../screens/delivery/routes';
import {importingScreens} from '../screens/importing/routes';
import {itemsScreens} from '../screens/items/routes';
import {offersScreens} from '../screens/offers/routes';
import {purchasesScreens} from '../screens/purchases/routes';
import {reportsScreens} from '../screens/reports/routes';
import {returnsScreens} from '../screens/returns/routes';
import {scannerScreens} from '../screens/scanner/routes';
import {settingsScreens} from '../screens/settings/routes';
import {shiftsScreens} from '../screens/shifts/routes';
import {stockScreens} from '../screens/stock/routes';
import {suppliersScreens} from '../screens/suppliers/routes';
import type {ScreenComponents, ScreenParams} from './types';

export const screens: ScreenComponents<ScreenParams> = {
  ...attentionScreens,
  ...billingScreens,
  ...billsScreens,
  ...customersScreens,
  ...deliveryScreens,
  ...importingScreens,
  ...itemsScreens,
  ...offersScreens,
  ...purchasesScreens,
  ...reportsScreens,
  ...returnsScreens,
  ...scannerScreens,
  ...settingsScreens,
  ...shiftsScreens,
  ...stockScreens,
  ...suppliersScreens,
};
