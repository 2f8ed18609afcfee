import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import {getMockContext} from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import type {ReactNode} from 'react';

import {ONBOARDING_SETTING} from '@/features/onboarding/onboardingSetting';
import {prepareDatabase} from '@/lib/database/database';
import type {SqlWriter} from '@/lib/database/types';
import type {Setting} from '@/lib/settings/setting';
import {App} from '@/shell/App';

import {setAppState} from './appState';
import {expectLabeledControls} from './controls';
import {
  createTestServices,
  type TestServices,
} from './fakes/createTestServices';

const renderedServices = new Set<TestServices>();

afterEach(async () => {
  await Promise.all([...renderedServices].map(services => services.dispose()));
  renderedServices.clear();
  await AsyncStorage.clear();
});

export function storeSetting<Value>(setting: Setting<Value>, value: Value) {
  return AsyncStorage.setItem(setting.key, JSON.stringify(value));
}

interface RenderOptions {
  url?: string;
  services?: TestServices;
  /** Writes to the database before the app opens it. */
  seed?(transaction: SqlWriter): Promise<unknown>;
  isFirstLaunch?: boolean;
  /** An element to render inside the providers, for a test of one component. */
  accessory?: ReactNode;
}

/** Launches the whole app with its real routes and SQLite, and waits for the splash to hide. */
export async function renderApp({
  url = '/',
  services = createTestServices(),
  seed,
  isFirstLaunch,
  accessory,
}: RenderOptions = {}) {
  renderedServices.add(services);
  if (seed) {
    const database = await prepareDatabase(
      services.databaseFiles.userConnection,
    );
    await database.write(seed);
  }
  if (!isFirstLaunch) {
    await storeSetting(ONBOARDING_SETTING, true);
  }
  setAppState('active');
  jest.mocked(SplashScreen.hide).mockClear();
  render(
    <App
      services={services}
      accessory={accessory}
      context={getMockContext('./app')}
      location={url}
    />,
  );
  await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
  return services;
}

/** Kills the app and launches it again with what it stored. */
export function restartApp(services: TestServices, url = '/') {
  screen.unmount();
  // isFirstLaunch leaves the stored onboarding setting as the first launch left it.
  return renderApp({services, url, isFirstLaunch: true});
}

/** Waits until the control with this accessible name is enabled, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, {name, disabled: false});
  // The press may close a sheet or a dialog, which the check after the test would then miss.
  expectLabeledControls();
  // The block discards the promise of an async handler, which may be waiting for a dialog.
  await act(async () => {
    fireEvent.press(control);
  });
}

/** Replaces the text of the field, or the value of the picker, with this label. */
export async function fillField(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Sends the app to the background, moves the clock by `durationMs`, and resumes it. */
export async function resumeAfter(services: TestServices, durationMs: number) {
  await act(async () => setAppState('background'));
  await act(async () => {
    services.clock.advance(durationMs);
    setAppState('active');
  });
}
