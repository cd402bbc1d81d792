import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const EXPORTED_PREVIEW_PORT = 4173;

function findChromiumPath(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of: ${CHROMIUM_COMMANDS.join(', ')}`);
  }
  return executablePath;
}

// PREVIEW_URL selects a running `npm run dev` server instead of the exported preview.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  outputDir: 'output/playwright',
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    { name: 'bench', testDir: 'bench/app', workers: 1, timeout: 900_000 },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --quiet --host 127.0.0.1 --port ${EXPORTED_PREVIEW_PORT}`,
        port: EXPORTED_PREVIEW_PORT,
      },
});
