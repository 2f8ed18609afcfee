const resolveWithWorklets = require('react-native-worklets/jest/resolver');

const FIREBASE_PATTERN =
  /(^|node_modules\/)(@?firebase|@grpc|@google-cloud|google-|gaxios|jose|jwks-rsa)/;

/** Gives the Firebase SDKs their Node builds, which can reach the emulators from Jest. */
module.exports = function resolveModule(request, options) {
  if (
    FIREBASE_PATTERN.test(request) ||
    FIREBASE_PATTERN.test(options.basedir)
  ) {
    return options.defaultResolver(request, {
      ...options,
      conditions: ['node', 'require', 'default'],
    });
  }
  return resolveWithWorklets(request, options);
};
