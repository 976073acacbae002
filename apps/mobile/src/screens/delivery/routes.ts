import type {StoredDocument} from '@counterfoil/client/features/delivery';
import type {ScreenComponents} from '../../navigation';
import {DocumentPdfScreen} from './DocumentPdfScreen';
import {PrinterSettingsScreen} from './PrinterSettingsScreen';
import {SmsSettingsScreen} from './SmsSettingsScreen';

export type DeliveryParams = {
  SmsSettings: undefined;
  PrinterSettings: undefined;
  DocumentPdf: StoredDocument;
};

export const deliveryScreens: ScreenComponents<DeliveryParams> = {
  SmsSettings: SmsSettingsScreen,
  PrinterSettings: PrinterSettingsScreen,
  DocumentPdf: DocumentPdfScreen,
};
