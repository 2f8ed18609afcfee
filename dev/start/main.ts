import {parseArgs} from 'node:util';

import {engines} from '../../package.json';
import {LOOPBACK_HOST} from '../../scripts/emulators/config';
import {
  assertNodeVersion,
  assertPortFree,
  readPortVariable,
} from '../../scripts/emulators/prerequisites';
import {runInEmulators} from '../../scripts/emulators/runInEmulators';
import {runMain} from '../../scripts/process';

const DEFAULT_EXPO_PORT = 8081;
const ALL_INTERFACES_HOST = '0.0.0.0';

runMain(async () => {
  assertNodeVersion(process.versions.node, engines.node.replace('>=', ''));
  const {values} = parseArgs({options: {lan: {type: 'boolean'}}});
  const expoPort = readPortVariable('EXPO_PORT') ?? DEFAULT_EXPO_PORT;
  await assertPortFree(
    {host: LOOPBACK_HOST, port: expoPort},
    'Expo',
    'set EXPO_PORT',
  );

  return runInEmulators(
    ['tsx', 'dev/start/serve.ts', `--port=${expoPort}`],
    values.lan ? ALL_INTERFACES_HOST : LOOPBACK_HOST,
  );
});
