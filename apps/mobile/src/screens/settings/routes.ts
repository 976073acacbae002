import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type SettingsParams = {
  Settings: undefined;
};

export const settingsScreens: ScreenComponents<SettingsParams> = {
  Settings: PendingScreen,
};
