import {createFirebaseConfig} from './config';

const listPorts = config =>
  Object.values(config.emulators)
    .flatMap(emulator => [emulator.port, emulator.websocketPort])
    .filter(Boolean)
    .sort();

it('keeps the ports of firebase.json without basePort', () => {
  expect(createFirebaseConfig('127.0.0.1').emulators).toMatchObject({
    auth: {port: 9099},
    firestore: {port: 8080},
    functions: {port: 5001},
  });
});

it('gives each server its own port from basePort', () => {
  expect(listPorts(createFirebaseConfig('127.0.0.1', 3000))).toEqual([
    3000, 3001, 3002, 3003, 3004, 3005, 3006, 3007,
  ]);
});

it('binds only auth, firestore and functions to host', () => {
  const {emulators} = createFirebaseConfig('0.0.0.0', 3000);

  const exposedNames = Object.keys(emulators).filter(
    name => emulators[name].host === '0.0.0.0',
  );

  expect(exposedNames.sort()).toEqual(['auth', 'firestore', 'functions']);
});
