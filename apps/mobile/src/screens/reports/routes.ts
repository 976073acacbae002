import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type ReportsParams = {
  Reports: undefined;
};

export const reportsScreens: ScreenComponents<ReportsParams> = {
  Reports: PendingScreen,
};
