const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Saves Node's fetch API, which Expo's preset replaces, so that setupScreens can restore it. */
module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetchApi = {fetch, Headers, Request, Response};
  }
};
