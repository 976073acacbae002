import type {ScannedCode} from '@counterfoil/domain/barcodes';
import {PendingScreen} from '../../navigation/PendingScreen';
import type {ScreenComponents} from '../../navigation';

export type ScannerParams = {
  ScanCode: undefined;
};

export type ScannerResults = {
  ScanCode: ScannedCode;
};

export const scannerScreens: ScreenComponents<ScannerParams> = {
  ScanCode: PendingScreen,
};
