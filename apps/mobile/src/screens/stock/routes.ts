import type {ScreenComponents} from '../../navigation';

export type StockParams = Record<never, never>;

export const stockScreens: ScreenComponents<StockParams> = {};
