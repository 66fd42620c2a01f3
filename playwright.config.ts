import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8090);
const previewUrl = `http://localhost:${previewPort}`;

function findChromium(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    )
    .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    // The preview uses the in-memory server, unless a test sets the address of a real one.
    storageState: {
      cookies: [],
      origins: [{ origin: previewUrl, localStorage: [{ name: 'apiUrl', value: 'fake' }] }],
    },
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
      args: ['--disable-quic'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'faults', testDir: 'tests/faults', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
  ],
  webServer: [
    {
      command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${previewPort}`,
      env: { NO_UPDATE_CHECK: '1' },
      port: previewPort,
    },
  ],
});
