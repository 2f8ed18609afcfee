import NetInfo from '@react-native-community/netinfo';

import {createNetwork} from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it('turns off reachability polling', () => {
  createNetwork();
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);
  // With polling off, iOS always reports isInternetReachable as false.
  NetInfo.addEventListener.mock.lastCall[0]({
    isConnected,
    isInternetReachable: false,
  });
  expect(listener).toHaveBeenCalledWith(expected);
});
