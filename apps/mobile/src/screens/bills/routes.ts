import type {ScreenComponents} from '../../navigation';
import {BillDetailScreen} from './BillDetailScreen';
import {BillsScreen} from './BillsScreen';

export type BillsParams = {
  Bills: {customerId: string} | undefined;
  BillDetail: {billId: string};
};

export const billsScreens: ScreenComponents<BillsParams> = {
  Bills: BillsScreen,
  BillDetail: BillDetailScreen,
};
