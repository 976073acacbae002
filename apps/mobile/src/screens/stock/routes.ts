import type {LabelEntry} from '@counterfoil/domain/labels';
import type {ScreenComponents} from '../../navigation';
import {ExpiringBatchesScreen} from './ExpiringBatchesScreen';
import {LabelsScreen} from './LabelsScreen';
import {SerialNumberLookupScreen} from './SerialNumberLookupScreen';
import {StockCountScannerScreen} from './StockCountScannerScreen';
import {StockCountScreen} from './StockCountScreen';
import {TaxRateChangeScreen} from './TaxRateChangeScreen';

export type StockParams = {
  StockCount: undefined;
  StockCountScanner: undefined;
  ExpiringBatches: undefined;
  SerialNumberLookup: undefined;
  TaxRateChange: undefined;
  Labels: {entries: LabelEntry[]} | undefined;
};

export const stockScreens: ScreenComponents<StockParams> = {
  StockCount: StockCountScreen,
  StockCountScanner: StockCountScannerScreen,
  ExpiringBatches: ExpiringBatchesScreen,
  SerialNumberLookup: SerialNumberLookupScreen,
  TaxRateChange: TaxRateChangeScreen,
  Labels: LabelsScreen,
};
