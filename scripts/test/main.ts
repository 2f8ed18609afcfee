import {runCommand, runMain} from '../process';

/** These projects share the emulators' data, so their files run one at a time. */
const SERIAL_PROJECTS = ['serial-ios', 'serial-android', 'serial-server'];

runMain(async () => {
  const args = process.argv.slice(2);
  // A path filter can match files in only one of the two runs.
  const jestArgs = args.length > 0 ? [...args, '--passWithNoTests'] : [];

  const parallelExitCode = await runCommand([
    'jest',
    ...jestArgs,
    '--ignoreProjects',
    ...SERIAL_PROJECTS,
  ]);
  if (parallelExitCode !== 0) return parallelExitCode;
  return runCommand([
    'jest',
    // Jest rejects --maxWorkers together with --runInBand.
    ...jestArgs.filter(arg => !arg.startsWith('--maxWorkers=')),
    '--runInBand',
    '--selectProjects',
    ...SERIAL_PROJECTS,
  ]);
});
