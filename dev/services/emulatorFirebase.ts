import Constants from 'expo-constants';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {Platform} from 'react-native';

import {initializeFirebase} from '@/services/phone/firebase';
import type {FirebaseClient} from '@/services/types';

import {devControls} from './devControls';

/** The emulators run on the machine that serves the bundle. */
function getEmulatorHost(): string {
  return Platform.OS === 'web'
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

function parsePort(emulatorName: string, value: string | undefined): number {
  if (!value) {
    throw new Error(
      `EXPO_PUBLIC_${emulatorName}_EMULATOR_PORT must be set: start the app with npm run dev`,
    );
  }
  return Number(value);
}

/** Auth and callables have no offline switch, so their requests are rejected in `fetch`. */
function blockRequestsWhileOffline(origins: string[]) {
  const originalFetch = globalThis.fetch;
  globalThis.fetch = (input, init) => {
    const isBlocked =
      devControls.getState().isOffline &&
      origins.some(origin => String(input).startsWith(`${origin}/`));
    return isBlocked
      ? Promise.reject(new TypeError('Network request failed'))
      : originalFetch(input, init);
  };
}

function disconnectFirestoreWhileOffline({firestore}: FirebaseClient) {
  if (devControls.getState().isOffline) {
    void disableNetwork(firestore);
  }
  devControls.subscribe(({isOffline}, previous) => {
    if (isOffline !== previous.isOffline) {
      void (isOffline ? disableNetwork(firestore) : enableNetwork(firestore));
    }
  });
}

export function initializeEmulatorFirebase(
  persistence?: Persistence,
): FirebaseClient {
  const host = getEmulatorHost();
  const authPort = parsePort(
    'AUTH',
    process.env.EXPO_PUBLIC_AUTH_EMULATOR_PORT,
  );
  const firestorePort = parsePort(
    'FIRESTORE',
    process.env.EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT,
  );
  const functionsPort = parsePort(
    'FUNCTIONS',
    process.env.EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT,
  );
  const authOrigin = `http://${host}:${authPort}`;

  const client = initializeFirebase(
    {projectId: 'demo-horeb', apiKey: 'demo-api-key'},
    persistence,
  );
  connectAuthEmulator(client.auth, authOrigin, {disableWarnings: true});
  connectFirestoreEmulator(client.firestore, host, firestorePort);
  connectFunctionsEmulator(client.functions, host, functionsPort);
  blockRequestsWhileOffline([authOrigin, `http://${host}:${functionsPort}`]);
  disconnectFirestoreWhileOffline(client);
  return client;
}
