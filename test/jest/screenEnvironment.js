const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** While a slow render blocks the event loop, an emulator can close the idle socket that the next request reuses. */
function fetchWithoutKeepAlive(input, options) {
  const request = new Request(input, options);
  request.headers.set('Connection', 'close');
  return fetch(request);
}

module.exports = class ScreenEnvironment extends ReactNativeEnvironment {
  timeouts = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...args) => {
      const timeout = setTimeout(...args);
      this.timeouts.push(new WeakRef(timeout));
      return timeout;
    };
    // Expo's preset replaces Node's fetch API, and setupScreens restores it from here.
    this.global.nodeFetchApi = {
      fetch: fetchWithoutKeepAlive,
      Headers,
      Request,
      Response,
    };
  }

  /**
   * Clears the timeouts that would keep the worker alive: that of a Firestore write, which never
   * settles once its client is terminated, and React Query's garbage collection.
   */
  async teardown() {
    this.timeouts.forEach(timeout => clearTimeout(timeout.deref()));
    await super.teardown();
  }
};
