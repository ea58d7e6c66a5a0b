import { existsSync } from 'node:fs';
import path from 'node:path';
import type { PlaywrightTestConfig } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/stack/serverCommand';
import {
  createStackSettings,
  getLocalUrl,
  readStackSettings,
  toEnvironment,
  type StackName,
} from '../../dev/stack/settings';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        CHROMIUM_NAMES.map(name => path.join(directory, name)),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Starts the named stack for the run, unless `USE_DEV_STACK` is set. */
export function createPlaywrightConfig(
  stackName: StackName,
  stackFlags: string[],
): PlaywrightTestConfig {
  const usesDevStack = process.env.USE_DEV_STACK === 'true';
  const settings = usesDevStack
    ? readStackSettings()
    : createStackSettings(stackName);
  const baseURL = getLocalUrl(settings.previewPort);
  return {
    outputDir: `${PROJECT_DIRECTORY}/.output/results-${settings.previewPort}`,
    forbidOnly: Boolean(process.env.CI),
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
      baseURL,
      launchOptions: { executablePath: findChromium() },
      viewport: { width: 390, height: 844 },
      isMobile: true,
      hasTouch: true,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
    },
    webServer: usesDevStack
      ? undefined
      : {
          command: `tsx dev/stack/main.ts --reset --no-metro --static-preview ${stackFlags.join(' ')}`,
          cwd: PROJECT_DIRECTORY,
          env: { ...toEnvironment(settings), RATE_LIMITS_ENABLED: 'false' },
          url: `${baseURL}/api/health`,
          timeout: 300_000,
          gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
        },
  };
}
