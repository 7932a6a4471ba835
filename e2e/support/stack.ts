import {execFileSync} from 'node:child_process';
import path from 'node:path';
import type {PlaywrightTestConfig} from '@playwright/test';

export const projectDirectory = path.resolve(__dirname, '../..');

const dataDirectory = path.join(projectDirectory, '.data/e2e');
const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://postgres@127.0.0.1:5432/clasp',
);
databaseUrl.pathname += '_e2e';

/** With E2E_USE_DEV_STACK=1, tests run against a running `npm run dev`. */
const usesDevStack = Boolean(process.env.E2E_USE_DEV_STACK);

const environment: Record<string, string> = usesDevStack
  ? {API_PORT: '8000', WEB_PORT: '5173', INBOX_PORT: '8025', ...process.env}
  : {
      ...process.env,
      API_PORT: '8010',
      WEB_PORT: '5183',
      INBOX_PORT: '8035',
      SMTP_PORT: '1035',
      DATABASE_URL: databaseUrl.href,
      MEDIA_DIRECTORY: path.join(dataDirectory, 'media'),
    };

export const apiUrl = `http://localhost:${environment.API_PORT}`;
export const inboxUrl = `http://localhost:${environment.INBOX_PORT}`;

export const runServerCommand = (...args: string[]): string =>
  execFileSync('poetry', ['run', ...args], {
    cwd: path.join(projectDirectory, 'server'),
    env: environment,
    encoding: 'utf8',
  });

const findChromium = (): string =>
  process.env.CHROMIUM_PATH ??
  execFileSync(
    'sh',
    [
      '-c',
      'command -v chromium || command -v chromium-browser || command -v google-chrome',
    ],
    {
      encoding: 'utf8',
    },
  ).trim();

export const createPlaywrightConfig = (
  startFlags: string,
): PlaywrightTestConfig => ({
  outputDir: path.join(projectDirectory, 'test-results'),
  timeout: 120_000,
  expect: {timeout: 20_000},
  workers: usesDevStack ? 1 : 2,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${environment.WEB_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  webServer: usesDevStack
    ? undefined
    : {
        command: `npm run dev -- --reset --no-metro --web-build "${dataDirectory}/web" ${startFlags}`,
        cwd: projectDirectory,
        env: environment,
        wait: {stdout: /Clasp is running/},
        gracefulShutdown: {signal: 'SIGINT', timeout: 10_000},
        timeout: 300_000,
      },
});
