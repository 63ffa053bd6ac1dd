import path from 'node:path';
import {defineConfig} from '@playwright/test';
import {findChromium} from './support/findChromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  testIgnore: 'screenshots/**',
  globalSetup: path.join(__dirname, 'support/startPreviewServer.ts'),
  outputDir: path.join(__dirname, 'output/results'),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
});
