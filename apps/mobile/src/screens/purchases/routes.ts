import type {ScreenComponents} from '../../navigation';

export type PurchasesParams = Record<never, never>;

export const purchasesScreens: ScreenComponents<PurchasesParams> = {};
