import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  PREVIEW_URL,
  SERVER_ENVIRONMENT,
  WEBSITE_URL,
} from './e2e/environment';

const OUTPUT_DIRECTORY = path.resolve(`build/e2e-${API_PORT}`);

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(directory => [
      path.join(directory, 'chromium'),
      path.join(directory, 'chromium-browser'),
    ]);
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH; set CHROMIUM_PATH to its executable',
    );
  }
  return executablePath;
}

function defineServer(name: string, command: string, url: string) {
  return {
    name,
    command,
    url,
    env: SERVER_ENVIRONMENT,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 } as const,
  };
}

function defineViteServer(name: string, configPath: string, url: string) {
  const options = `--config ${configPath} --outDir "${OUTPUT_DIRECTORY}/${name}" --logLevel error`;
  const command = `vite build ${options} --emptyOutDir && vite preview ${options} --host 127.0.0.1`;
  return defineServer(name, `npx -c '${command}'`, url);
}

const DEV_SERVER = 'uv run --directory server python -m dev';
const apiServer = defineServer(
  'server',
  `${DEV_SERVER} prepare --recreate && npx concurrently --raw --kill-others ` +
    `"${DEV_SERVER} api" "${DEV_SERVER} worker" "${DEV_SERVER} scheduler"`,
  `${API_URL}/ready`,
);
const frontendServers = {
  preview: defineViteServer('preview', 'dev/vite.config.mts', PREVIEW_URL),
  website: defineViteServer(
    'website',
    'web/vite.config.ts',
    `${WEBSITE_URL}/portal/`,
  ),
};
/** `FRONTEND=preview` or `FRONTEND=website` skips the other one's build. */
const selectedFrontends = Object.entries(frontendServers)
  .filter(([name]) => name === (process.env.FRONTEND ?? name))
  .map(([, server]) => server);

export default defineConfig({
  outputDir: `${OUTPUT_DIRECTORY}/results`,
  // The tests share one server clock and reset one database.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Phoenix',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: [apiServer, ...selectedFrontends],
});
