import type {ScreenComponents} from '../../navigation';

export type ReturnsParams = Record<never, never>;

export const returnsScreens: ScreenComponents<ReturnsParams> = {};
