import axios, {AxiosError} from 'axios';
import {Text, TextInput} from 'react-native';
import {loadTranslations} from '../../../apps/mobile/src/platform/translations';
import {createTestServices} from '../client';
import {FakeCamera} from './FakeCamera';

const resolveEmpty = async () => {};

/** Returns PlatformServices that reach a real server, and fail every request while `network` is false. */
export function createFakePlatform(apiUrl: string, deviceLanguage = 'en-IN') {
  const services = createTestServices({
    apiUrl,
    deviceLanguage,
    loadTranslations,
  });
  const sendRequest = axios.getAdapter('fetch');
  const contentByUri = new Map<string, string | Uint8Array>();

  return {
    ...services,
    httpAdapter: config =>
      services.network.value
        ? sendRequest(config)
        : Promise.reject(
            new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
          ),
    camera: new FakeCamera(),
    DatePicker: ({value, onSelect}) => (
      <TextInput
        aria-label="Date picker"
        value={value}
        onChangeText={onSelect}
      />
    ),
    PdfView: ({uri}) => <Text testID="pdf-view">{uri}</Text>,
    files: {
      contentByUri,
      async writeCacheFile(fileName, content) {
        contentByUri.set(`file:///cache/${fileName}`, content);
        return `file:///cache/${fileName}`;
      },
      pickSpreadsheet: jest.fn(async () => null),
    },
    sharing: {
      shareText: jest.fn(resolveEmpty),
      shareFile: jest.fn(resolveEmpty),
      openWhatsApp: jest.fn(resolveEmpty),
    },
    printer: {
      listPairedPrinters: jest.fn(async () => [
        {address: '00:11:22:33:44:55', name: 'Test printer'},
      ]),
      writeBytes: jest.fn(resolveEmpty),
    },
    backgroundTask: {schedule: jest.fn(resolveEmpty)},
    setColorScheme: jest.fn(),
    vibrate: jest.fn(),
    openAppSettings: jest.fn(resolveEmpty),
  };
}
