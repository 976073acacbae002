import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {foregroundStatus} from '../../apps/mobile/src/platform/foregroundStatus';
import type {
  FileService,
  PlatformServices,
  SharingService,
} from '../../apps/mobile/src/platform/types';
import {createNetworkStandIn} from './networkStandIn';
import {printerStandIn} from './printerStandIn';
import {showDialog} from './showDialog';
import {
  DatePickerStandIn,
  PdfViewStandIn,
  ScannerStandIn,
} from './viewStandIns';

const fileNamesByUri = new Map<string, string>();

const files: FileService = {
  async writeCacheFile(fileName, content) {
    const type = fileName.endsWith('.pdf') ? 'application/pdf' : '';
    const uri = URL.createObjectURL(new Blob([content as BlobPart], {type}));
    fileNamesByUri.set(uri, fileName);
    return uri;
  },
  pickSpreadsheet: () =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
      });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                byteCount: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      input.click();
    }),
};

const sharing: SharingService = {
  async shareText(text) {
    showDialog('Share sheet', text);
  },
  async shareFile({uri}) {
    Object.assign(document.createElement('a'), {
      href: uri,
      download: fileNamesByUri.get(uri),
    }).click();
  },
  async openWhatsApp({phone, text}) {
    showDialog(`WhatsApp ${phone ?? ''}`, text);
  },
};

export function createPreviewPlatform(): PlatformServices {
  return {
    ...createNetworkStandIn(),
    apiUrl: `${location.origin}/api`,
    deviceLanguage: navigator.language,
    storage: createAsyncStorage('counterfoil-phone'),
    secretStore: {
      get: async key => localStorage.getItem(key),
      set: async (key, value) => localStorage.setItem(key, value),
      remove: async key => localStorage.removeItem(key),
    },
    foreground: foregroundStatus,
    crashReporter: {recordError: console.error, setUserId: () => {}},
    camera: {
      ScannerView: ScannerStandIn,
      hasPermission: () => true,
      requestPermission: async () => true,
    },
    DatePicker: DatePickerStandIn,
    PdfView: PdfViewStandIn,
    files,
    sharing,
    printer: printerStandIn,
    backgroundTask: {schedule: async () => {}},
    setColorScheme: () => {},
    vibrate: () => {},
    openAppSettings: async () => {},
  };
}
