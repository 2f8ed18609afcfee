import {randomUUID} from 'node:crypto';

import type {FirebaseClient} from '@/services/types';

function getEmulatorUrl(variableName: string) {
  const host = process.env[variableName];
  if (!host) {
    throw new Error(
      `${variableName} must be set: run the test inside the emulators`,
    );
  }
  return new URL(`http://${host}`);
}

// require() keeps the SDK's load time out of the tests that never connect.
function initializeClient(): FirebaseClient {
  const authUrl = getEmulatorUrl('FIREBASE_AUTH_EMULATOR_HOST');
  const firestoreUrl = getEmulatorUrl('FIRESTORE_EMULATOR_HOST');
  const functionsUrl = getEmulatorUrl('FUNCTIONS_EMULATOR_HOST');
  const {initializeApp} = require('firebase/app');
  const {connectAuthEmulator, initializeAuth} = require('firebase/auth');
  const {
    connectFirestoreEmulator,
    getFirestore,
  } = require('firebase/firestore');
  const {
    connectFunctionsEmulator,
    getFunctions,
  } = require('firebase/functions');

  const app = initializeApp(
    {projectId: 'demo-horeb', apiKey: 'demo-api-key'},
    randomUUID(),
  );
  const auth = initializeAuth(app);
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, authUrl.origin, {disableWarnings: true});
  connectFirestoreEmulator(
    firestore,
    firestoreUrl.hostname,
    Number(firestoreUrl.port),
  );
  connectFunctionsEmulator(
    functions,
    functionsUrl.hostname,
    Number(functionsUrl.port),
  );
  return {app, auth, firestore, functions};
}

/** The real SDK against the emulators, as one phone with its own session. */
export class EmulatorFirebase {
  /** The number of `connect` calls. */
  callCount = 0;
  private client: FirebaseClient | null = null;

  connect = () => {
    this.callCount += 1;
    this.client ??= initializeClient();
    return this.client;
  };

  dispose = async () => {
    const {client} = this;
    this.client = null;
    if (client) {
      await require('firebase/firestore').terminate(client.firestore);
      await require('firebase/app').deleteApp(client.app);
    }
  };
}
