import type {ScreenComponents} from '../../navigation';
import {AttentionScreen} from './AttentionScreen';

export type AttentionParams = {
  Attention: undefined;
};

export const attentionScreens: ScreenComponents<AttentionParams> = {
  Attention: AttentionScreen,
};
