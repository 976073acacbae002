import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type ImportingParams = {
  Import: undefined;
};

export const importingScreens: ScreenComponents<ImportingParams> = {
  Import: PendingScreen,
};
