import {defineConfig} from '@playwright/test';
import {LAUNCH_OPTIONS, VIEWPORTS} from './e2e/support/browser';
import type {AppOptions} from './e2e/support/fixtures';

const previewPort = (process.env.PREVIEW_PORT ??= '5273');
// The preview proxies /api to this port, where e2e/sync.spec.ts starts the server.
process.env.API_PORT = String(Number(previewPort) + 1);
const previewUrl = `http://127.0.0.1:${previewPort}`;

export default defineConfig<AppOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: previewUrl,
    viewport: VIEWPORTS.phone,
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: [
    {
      // A development build keeps React's warnings, which fail the tests.
      command: 'vite build dev --mode development && vite preview dev',
      env: {NODE_ENV: 'development'},
      url: previewUrl,
      timeout: 180_000,
    },
  ],
});
