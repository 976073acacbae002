import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type AttentionParams = {
  Attention: undefined;
};

export const attentionScreens: ScreenComponents<AttentionParams> = {
  Attention: PendingScreen,
};
