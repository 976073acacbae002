import type {ScreenComponents} from '../../navigation';
import {CashDrawerScreen} from './CashDrawerScreen';
import {ShiftDetailScreen} from './ShiftDetailScreen';
import {ShiftsScreen} from './ShiftsScreen';

export type ShiftsParams = {
  CashDrawer: undefined;
  Shifts: undefined;
  ShiftDetail: {shiftId: string};
};

export const shiftsScreens: ScreenComponents<ShiftsParams> = {
  CashDrawer: CashDrawerScreen,
  Shifts: ShiftsScreen,
  ShiftDetail: ShiftDetailScreen,
};
