import NetInfo from '@react-native-community/netinfo';
import {createNetworkStatus} from './networkStatus';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [{isConnected: false}, false],
  [{isConnected: null}, true],
  [{isConnected: true, isInternetReachable: false}, true],
])('maps the NetInfo state %j to isOnline %s', (state, isOnline) => {
  const listener = jest.fn();
  createNetworkStatus().subscribe(listener);
  const [onChange] = NetInfo.addEventListener.mock.lastCall;
  onChange(state);
  expect(listener).toHaveBeenCalledWith(isOnline);
});
