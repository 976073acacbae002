import type {ThemePreference} from '@counterfoil/client/features/preferences';
import type {ClientServices} from '@counterfoil/client/platform';
import type {ScannedCode} from '@counterfoil/domain/barcodes';
import type {IsoDate} from '@counterfoil/domain/dates';
import type {ComponentType} from 'react';

export interface ScannerViewProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Called for every analyzed frame, with an empty array when it contains no code. */
  onCodesDetected: (codes: ScannedCode[]) => void;
  onReady: (camera: {hasTorch: boolean}) => void;
  /** Called when the device has no camera, or the camera fails to start. */
  onUnavailable: () => void;
}

export interface CameraService {
  /** Fills its parent. */
  ScannerView: ComponentType<ScannerViewProps>;
  hasPermission(): boolean;
  /** Shows the system prompt if it is still allowed, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface DatePickerProps {
  value: IsoDate;
  minimumDate?: IsoDate;
  maximumDate?: IsoDate;
  onSelect: (date: IsoDate) => void;
  onDismiss: () => void;
}

export interface PdfViewProps {
  /** A URI returned by `files.writeCacheFile`. */
  uri: string;
  onError: (error: unknown) => void;
}

export interface PickedDocument {
  name: string;
  /** Null when the document provider does not report a size. */
  byteCount: number | null;
  readBytes(): Promise<Uint8Array>;
}

export interface FileService {
  /** Writes bytes, or text as UTF-8, to the cache directory and returns the file's URI. */
  writeCacheFile(
    fileName: string,
    content: string | Uint8Array,
  ): Promise<string>;
  /** Opens the system picker for a CSV or XLSX file. Resolves to null when it is dismissed. */
  pickSpreadsheet(): Promise<PickedDocument | null>;
}

/** Each method also resolves when the user dismisses the share sheet. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: {uri: string; mimeType: string}): Promise<void>;
  /** Opens a draft to an E.164 phone number, or the share sheet when WhatsApp is not installed. */
  openWhatsApp(message: {phone: string | null; text: string}): Promise<void>;
}

export interface PairedPrinter {
  address: string;
  name: string;
}

export type PrinterErrorCode =
  'permissionDenied' | 'bluetoothOff' | 'unreachable';

export class PrinterError extends Error {
  readonly code: PrinterErrorCode;

  constructor(code: PrinterErrorCode, options?: ErrorOptions) {
    super(`Bluetooth printer operation failed with code "${code}"`, options);
    this.code = code;
  }
}

/** Both methods reject with a PrinterError. */
export interface PrinterTransport {
  listPairedPrinters(): Promise<PairedPrinter[]>;
  /** Resolves when the bytes are written, which does not prove that they were printed. */
  writeBytes(address: string, bytes: Uint8Array): Promise<void>;
}

export interface BackgroundTaskScheduler {
  /** Asks the operating system to run task periodically while the app is in the background. */
  schedule(task: () => Promise<unknown>): Promise<void>;
}

export interface PlatformServices extends ClientServices {
  camera: CameraService;
  /** A modal picker that is open while it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  files: FileService;
  sharing: SharingService;
  /** Null on iOS, which cannot reach Bluetooth Classic printers. */
  printer: PrinterTransport | null;
  backgroundTask: BackgroundTaskScheduler;
  /** Applies the theme to the system's own views, such as picker dialogs. */
  setColorScheme(theme: ThemePreference): void;
  vibrate(pattern: 'success' | 'failure'): void;
  openAppSettings(): Promise<void>;
}
