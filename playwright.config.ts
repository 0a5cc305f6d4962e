import { defineConfig } from '@playwright/test';
import { CHROMIUM_PATH } from './dev/chromium';
import { PORTS } from './dev/ports';

export default defineConfig({
  testDir: 'test/browser',
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORTS.browser}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath: CHROMIUM_PATH },
  },
  webServer: [
    { command: 'npm run dev:rates', port: PORTS.rates, reuseExistingServer: true },
    {
      command: 'npm run dev:browser',
      port: PORTS.browser,
      reuseExistingServer: true,
      timeout: 180_000,
    },
  ],
});
