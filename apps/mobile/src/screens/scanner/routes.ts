import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {ScreenComponents} from '../../navigation';
import {ScanCodeScreen} from './ScanCodeScreen';

export type ScannerParams = {
  ScanCode: undefined;
};

export type ScannerResults = {
  ScanCode: ScannedCode;
};

export const scannerScreens: ScreenComponents<ScannerParams> = {
  ScanCode: ScanCodeScreen,
};
