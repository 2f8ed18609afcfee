import {runMain} from '../process';
import {runInEmulators} from './runInEmulators';

runMain(async () => {
  const command = process.argv.slice(2);
  if (command.length === 0) {
    throw new Error('Usage: tsx scripts/emulators/main.ts <command> [args]');
  }
  return runInEmulators(command);
});
