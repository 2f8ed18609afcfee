import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {quote} from 'shell-quote';

import {runCommand} from '../process';
import {createFirebaseConfig, LOOPBACK_HOST} from './config';
import {
  assertInstalled,
  assertPortFree,
  readPortVariable,
} from './prerequisites';

const PROJECT_ID = 'demo-horeb';
const EMULATOR_NAMES = ['auth', 'firestore', 'functions'] as const;

/** Builds the functions, runs `command` inside the emulators and resolves to its exit code. */
export async function runInEmulators(command: string[], host = LOOPBACK_HOST) {
  const config = createFirebaseConfig(
    host,
    readPortVariable('EMULATOR_BASE_PORT'),
  );
  const {auth, firestore, functions} = config.emulators;

  assertInstalled('Java', ['java', '-version']);
  assertInstalled('The Firebase CLI', ['firebase', '--version']);
  for (const name of EMULATOR_NAMES) {
    await assertPortFree(
      config.emulators[name],
      `${name} emulator`,
      'set EMULATOR_BASE_PORT',
    );
  }

  const buildExitCode = await runCommand([
    'npm',
    'run',
    'build',
    '--silent',
    '--workspace=functions',
  ]);
  if (buildExitCode !== 0) return buildExitCode;

  // The CLI resolves paths from the config file's directory, so it must be the repository root.
  const configPath = `firebase.${auth.port}.local.json`;
  await writeFile(configPath, JSON.stringify(config));
  // The CLI keeps one hub locator per project in TMPDIR, which parallel suites would share.
  const hubDirectory = await mkdtemp(path.join(tmpdir(), 'horeb-'));

  try {
    return await runCommand(
      [
        'firebase',
        'emulators:exec',
        `--project=${PROJECT_ID}`,
        `--config=${configPath}`,
        `--only=${EMULATOR_NAMES.join(',')}`,
        '--log-verbosity=QUIET',
        // The command keeps the usual TMPDIR, which holds the Jest and Metro caches.
        quote(['env', `TMPDIR=${tmpdir()}`, ...command]),
      ],
      {
        TMPDIR: hubDirectory,
        // Stops Google's auth library from probing for a cloud metadata server.
        METADATA_SERVER_DETECTION: 'none',
        // In seconds. The default of 10 is too short on a busy machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: '90',
        // The emulator starts one process per concurrent call, up to 50 by default, which overloads a small machine.
        FUNCTIONS_EMULATOR_PARALLEL: '1',
        // The CLI itself sets FIREBASE_AUTH_EMULATOR_HOST and FIRESTORE_EMULATOR_HOST.
        FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${functions.port}`,
        EXPO_PUBLIC_AUTH_EMULATOR_PORT: String(auth.port),
        EXPO_PUBLIC_FIRESTORE_EMULATOR_PORT: String(firestore.port),
        EXPO_PUBLIC_FUNCTIONS_EMULATOR_PORT: String(functions.port),
      },
    );
  } finally {
    await rm(configPath);
    await rm(hubDirectory, {recursive: true, force: true});
  }
}
