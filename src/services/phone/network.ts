import NetInfo from '@react-native-community/netinfo';

import type {Network} from '../types';

export function createNetwork(): Network {
  // By default NetInfo polls a Google URL. The app sends no request that the user did not cause.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // An unknown state (null) counts as online, so that requests are still attempted.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
