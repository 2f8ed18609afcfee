import firebaseConfig from '../../firebase.json';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * Returns firebase.json with the app's three emulators bound to `host`. With
 * `basePort`, every server of the suite takes a port from basePort to basePort + 7.
 */
export function createFirebaseConfig(host: string, basePort?: number) {
  const {auth, firestore, functions} = firebaseConfig.emulators;
  const emulators =
    basePort === undefined
      ? {
          auth: {host, port: auth.port},
          firestore: {host, port: firestore.port},
          functions: {host, port: functions.port},
        }
      : {
          auth: {host, port: basePort},
          firestore: {host, port: basePort + 1, websocketPort: basePort + 3},
          functions: {host, port: basePort + 2},
          hub: {host: LOOPBACK_HOST, port: basePort + 4},
          logging: {host: LOOPBACK_HOST, port: basePort + 5},
          eventarc: {host: LOOPBACK_HOST, port: basePort + 6},
          tasks: {host: LOOPBACK_HOST, port: basePort + 7},
        };
  return {
    ...firebaseConfig,
    emulators: {...firebaseConfig.emulators, ...emulators},
  };
}
