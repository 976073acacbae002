import type {ScreenComponents} from '../../navigation';

export type SuppliersParams = Record<never, never>;

export const suppliersScreens: ScreenComponents<SuppliersParams> = {};
