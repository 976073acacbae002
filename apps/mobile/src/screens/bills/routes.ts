import type {BillFilter} from '@counterfoil/domain/bills';
import type {ScreenComponents} from '../../navigation';
import {BillDetailScreen} from './BillDetailScreen';
import {BillsScreen} from './BillsScreen';

export type BillsParams = {
  /** The initial filter. Without one, the list shows today's bills. */
  Bills: Omit<BillFilter, 'search'> | undefined;
  BillDetail: {billId: string};
};

export const billsScreens: ScreenComponents<BillsParams> = {
  Bills: BillsScreen,
  BillDetail: BillDetailScreen,
};
