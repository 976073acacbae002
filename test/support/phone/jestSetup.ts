import 'react-native-gesture-handler/jestSetup';
import {configure} from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 30_000});

// The sync loop and the socket update the store on their own, so those updates cannot be wrapped in act.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
