import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type BillsParams = {
  Bills: undefined;
  BillDetail: {billId: string};
};

export const billsScreens: ScreenComponents<BillsParams> = {
  Bills: PendingScreen,
  BillDetail: PendingScreen,
};
