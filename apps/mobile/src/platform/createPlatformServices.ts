import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Appearance, Linking, Platform, Vibration} from 'react-native';
import {readApiUrl} from './apiUrl';
import {backgroundTaskScheduler} from './backgroundTask';
import {cameraService} from './camera';
import {createCrashReporter} from './crashReporter';
import {AndroidDatePicker, IosDatePicker} from './DatePicker';
import {fileService} from './files';
import {foregroundStatus} from './foregroundStatus';
import {createNetworkStatus} from './networkStatus';
import {PdfView} from './PdfView';
import {printerTransport} from './printer';
import {keychainSecretStore} from './secretStore';
import {sharingService} from './sharing';
import {loadTranslations} from './translations';
import type {PlatformServices} from './types';

/** One pulse or two. Android alternates pause and pulse; iOS has a fixed pulse and lists only the pauses. */
const VIBRATION_PATTERNS_MS = {
  success: 60,
  failure: Platform.OS === 'ios' ? [0, 500] : [0, 150, 100, 150],
};

export function createPlatformServices(): PlatformServices {
  return {
    crashReporter: createCrashReporter(),
    apiUrl: readApiUrl(),
    deviceLanguage: new Intl.DateTimeFormat().resolvedOptions().locale,
    loadTranslations,
    // Unlike the default export, a named storage runs setMany as one SQLite transaction.
    storage: createAsyncStorage('counterfoil'),
    secretStore: keychainSecretStore,
    network: createNetworkStatus(),
    foreground: foregroundStatus,
    camera: cameraService,
    DatePicker: Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker,
    PdfView,
    files: fileService,
    sharing: sharingService,
    printer: printerTransport,
    backgroundTask: backgroundTaskScheduler,
    setColorScheme: theme =>
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
    vibrate: pattern => Vibration.vibrate(VIBRATION_PATTERNS_MS[pattern]),
    openAppSettings: () => Linking.openSettings(),
  };
}
