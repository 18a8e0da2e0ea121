import { defineConfig } from '@playwright/test';
import { findChrome } from './tools/browser/chrome';

const PORT = 4173;

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChrome() },
  },
  webServer: { command: `sirv dist/web --host localhost --port ${PORT} --quiet`, port: PORT },
});
