import {screen} from '@testing-library/react-native';
import {createUserWithEmailAndPassword} from 'firebase/auth';
import {httpsCallable} from 'firebase/functions';
import {randomUUID} from 'node:crypto';

import {createAccount} from '@test/emulator/accounts';
import {readDocument} from '@test/emulator/adminFirestore';
import {fillField, pressControl, renderApp} from '@test/renderApp';

jest.mock('expo-localization', () => ({
  getLocales: () => [{regionCode: 'KE'}],
}));
jest.mock('firebase/auth', () => {
  const sdk = jest.requireActual('firebase/auth');
  return {
    ...sdk,
    createUserWithEmailAndPassword: jest.fn(sdk.createUserWithEmailAndPassword),
  };
});
jest.mock('firebase/functions', () => {
  const sdk = jest.requireActual('firebase/functions');
  return {...sdk, httpsCallable: jest.fn(sdk.httpsCallable)};
});

const PASSWORD = 'a new password';

async function fillSignUp({
  email = `${randomUUID()}@example.com`,
  displayName = 'Cassandra',
} = {}) {
  const services = await renderApp({url: '/account'});
  await pressControl('Create an account');
  await fillField('Email', email);
  await fillField('Password', PASSWORD);
  await fillField('Display name', displayName);
  await pressControl('I accept the community guidelines', 'checkbox');
  await pressControl('I am 16 or older', 'checkbox');
  return services;
}

async function readCreatedProfile(services) {
  await screen.findByRole('button', {name: 'Display name, Cassandra'});
  return readDocument(
    `users/${services.connectFirebase().auth.currentUser.uid}`,
  );
}

test('creates a profile with the device’s country and sharing on', async () => {
  const services = await fillSignUp({displayName: ' Cassandra '});
  await pressControl('Create account');

  expect(await readCreatedProfile(services)).toMatchObject({
    displayName: 'Cassandra',
    country: 'KE',
    shareInFeed: true,
  });
});

test('stores a cleared country and sharing off', async () => {
  const services = await fillSignUp();
  await pressControl('Country, Kenya');
  await pressControl('Don’t show a country', 'radio');
  await pressControl('Share my fasts', 'switch');
  await pressControl('Create account');

  expect(await readCreatedProfile(services)).toMatchObject({
    country: null,
    shareInFeed: false,
  });
});

test('previews the post with the typed name and the chosen country', async () => {
  await fillSignUp();
  await pressControl('Country, Kenya');
  await fillField('Search countries', 'braz');
  await pressControl('Brazil', 'radio');

  expect(screen.getByText('Cassandra')).toBeOnTheScreen();
  expect(screen.getByText(/^Brazil · .+ · Day 1 of 7$/)).toBeOnTheScreen();
});

test.each([
  ['I am 16 or older', /^You must be 16 or older/],
  [
    'I accept the community guidelines',
    'Please accept the guidelines to join.',
  ],
])('requires the checkbox %j', async (label, expectedMessage) => {
  const services = await fillSignUp();
  await pressControl(label, 'checkbox');
  await pressControl('Create account');

  await screen.findByText(expectedMessage);
  expect(services.firebase.callCount).toBe(0);
});

test('refuses a link as the display name before it creates a user', async () => {
  const services = await fillSignUp({displayName: 'www.example.com'});
  await pressControl('Create account');

  await screen.findByText(/^Please choose another name/);
  expect(services.firebase.callCount).toBe(0);
});

test('offers sign-in for an email that has an account', async () => {
  const {email} = await createAccount();
  await fillSignUp({email});
  await pressControl('Create account');
  await screen.findByText('This email address already has an account.');

  await pressControl('Sign in');
  await screen.findByText('Welcome back');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(email);
});

test('does not overwrite the profile of an account with the same email and password', async () => {
  const {userId, email, profile} = await createAccount({
    password: PASSWORD,
    shareInFeed: false,
  });
  await fillSignUp({email});
  await pressControl('Create account');

  await screen.findByText('This email address already has an account.');
  expect(await readDocument(`users/${userId}`)).toEqual(profile);
});

test('advises a first name only', async () => {
  await renderApp({url: '/sign-up'});

  expect(await screen.findByText(/a first name is enough/)).toBeOnTheScreen();
});

test('advises mobile data at the limit of sign-ups per IP address', async () => {
  await fillSignUp();
  createUserWithEmailAndPassword.mockRejectedValueOnce({
    code: 'auth/too-many-requests',
  });
  await pressControl('Create account');

  expect(await screen.findByText(/use mobile data/)).toBeOnTheScreen();
});

test('a retry finishes a sign-up whose profile was not saved', async () => {
  const services = await fillSignUp();
  httpsCallable.mockReturnValueOnce(() =>
    Promise.reject({code: 'functions/internal'}),
  );
  await pressControl('Create account');
  await pressControl('Try again');

  expect(await readCreatedProfile(services)).toMatchObject({
    displayName: 'Cassandra',
  });
});

test('a retry finishes a sign-up whose saveProfile response was lost', async () => {
  const services = await fillSignUp({displayName: ' Cassandra '});
  const sdk = jest.requireActual('firebase/functions');
  httpsCallable.mockImplementationOnce((functions, name) => async request => {
    await sdk.httpsCallable(functions, name)(request);
    throw {code: 'functions/internal'};
  });
  await pressControl('Create account');
  await pressControl('Try again');

  expect(await readCreatedProfile(services)).toMatchObject({
    displayName: 'Cassandra',
  });
});
