import type {ScreenComponents} from '../../navigation';

export type ShiftsParams = Record<never, never>;

export const shiftsScreens: ScreenComponents<ShiftsParams> = {};
