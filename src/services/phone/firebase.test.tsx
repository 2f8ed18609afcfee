import AsyncStorage from '@react-native-async-storage/async-storage';
import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';

import {createFirebaseConnector} from './firebase';

jest.mock('firebase/app', () => ({initializeApp: jest.fn()}));
jest.mock('firebase/auth', () => ({
  initializeAuth: jest.fn(),
  getReactNativePersistence: storage => ({storage}),
}));
jest.mock('firebase/firestore', () => ({getFirestore: jest.fn()}));
jest.mock('firebase/functions', () => ({getFunctions: jest.fn()}));

const SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(process.env, SETTINGS);
});

it('initializes nothing before the first call', () => {
  createFirebaseConnector();
  expect(initializeApp).not.toHaveBeenCalled();
});

it('initializes one app from the settings', () => {
  const connectFirebase = createFirebaseConnector();
  connectFirebase();
  connectFirebase();
  expect(initializeApp.mock.calls).toEqual([
    [{apiKey: 'api-key', projectId: 'project-id', appId: 'app-id'}],
  ]);
});

it('persists the session in AsyncStorage', () => {
  createFirebaseConnector()();
  expect(initializeAuth.mock.lastCall[1].persistence.storage).toBe(
    AsyncStorage,
  );
});

it.each(Object.keys(SETTINGS))('names %s when it is blank', name => {
  process.env[name] = ' ';
  expect(createFirebaseConnector()).toThrow(`${name} must be set`);
});
