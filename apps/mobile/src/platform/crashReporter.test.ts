import {getApps} from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import {createCrashReporter} from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({
  getApps: jest.fn(() => [{name: '[DEFAULT]'}]),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'instance'),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

const error = new Error('sync failed');

beforeEach(() => jest.clearAllMocks());

it('never calls Crashlytics in a build without Firebase configuration', () => {
  getApps.mockReturnValueOnce([]);
  createCrashReporter().recordError(error);
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it('initializes Crashlytics before the first error and forwards errors to it', () => {
  const reporter = createCrashReporter();
  expect(getCrashlytics).toHaveBeenCalledTimes(1);
  reporter.recordError(error);
  expect(recordError).toHaveBeenCalledWith('instance', error);
});

it('clears the user id with an empty string', () => {
  createCrashReporter().setUserId(null);
  expect(setUserId).toHaveBeenCalledWith('instance', '');
});
