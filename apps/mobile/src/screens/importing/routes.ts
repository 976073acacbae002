import type {ImportKind} from '@counterfoil/domain/importing';
import type {ScreenComponents} from '../../navigation';
import {ImportScreen} from './ImportScreen';

export type ImportingParams = {
  Import: {kind: ImportKind} | undefined;
};

export const importingScreens: ScreenComponents<ImportingParams> = {
  Import: ImportScreen,
};
