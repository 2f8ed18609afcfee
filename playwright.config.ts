import {defineConfig} from '@playwright/test';
import {execFileSync} from 'node:child_process';

const port = Number(process.env.EXPO_PORT ?? 8081);

function findChromium() {
  try {
    return execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim();
  } catch {
    throw new Error('chromium is not on PATH: install it or set CHROMIUM_PATH');
  }
}

export default defineConfig({
  timeout: 180_000,
  expect: {timeout: 30_000},
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  globalSetup: './e2e/buildBundle.ts',
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    },
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    {name: 'screenshots', testDir: 'e2e/screenshots'},
  ],
  webServer: {
    command: `expo start dev --localhost --port ${port}`,
    env: {
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    port,
    timeout: 180_000,
    reuseExistingServer: !process.env.CI,
  },
});
