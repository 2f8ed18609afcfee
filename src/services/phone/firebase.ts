import AsyncStorage from '@react-native-async-storage/async-storage';
import {initializeApp, type FirebaseOptions} from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';

import {getFirebaseOptions} from '@/lib/environment';

import type {FirebaseClient} from '../types';

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseClient {
  const app = initializeApp(options);
  return {
    app,
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
}

/** Returns a function that calls `createClient` once, on first use. */
export function createFirebaseConnector(
  createClient = () => initializeFirebase(getFirebaseOptions()),
): () => FirebaseClient {
  let client: FirebaseClient | undefined;
  return () => (client ??= createClient());
}
