import {spawn} from 'node:child_process';

import {runCommand, runMain} from '../../scripts/process';

// Runs inside the emulators, and passes its arguments to `expo start`.
runMain(async () => {
  const seedExitCode = await runCommand(['tsx', 'dev/seed/main.ts']);
  if (seedExitCode !== 0) return seedExitCode;

  const scheduler = spawn('tsx', ['dev/seed/runSchedules.ts'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  try {
    return await runCommand(
      ['expo', 'start', 'dev', ...process.argv.slice(2)],
      {
        // Offline mode needs neither internet nor an Expo account. EXPO_OFFLINE=0 turns it off.
        EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
        // Without a terminal nobody can open React Native DevTools, so skip its download.
        ...(!process.stdout.isTTY && {EXPO_UNSTABLE_HEADLESS: '1'}),
      },
    );
  } finally {
    scheduler.kill();
  }
});
