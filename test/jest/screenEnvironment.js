const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** While a slow render blocks the event loop, an emulator can close the idle socket that the next request reuses. */
function fetchWithoutKeepAlive(input, options) {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

/** Saves Node's fetch API, which Expo's preset replaces, so that setupScreens can restore it. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchApi = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
    };
  }
};
