/** Starts the API, worker, scheduler, Metro, the app's preview and the website. */
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const DEV_SERVER = 'uv run --directory server python -m dev';
const {
  API_PORT = '8000',
  PREVIEW_PORT = '5173',
  WEBSITE_PORT = '5174',
  METRO_PORT = '8081',
} = process.env;
const urls = {
  api: `http://127.0.0.1:${API_PORT}`,
  preview: `http://127.0.0.1:${PREVIEW_PORT}`,
  website: `http://127.0.0.1:${WEBSITE_PORT}`,
};

async function waitUntilResponding(url) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(300, undefined, { ref: false });
  }
}

function printAddresses() {
  const { provider, staff } = JSON.parse(
    readFileSync('dev/logins.json', 'utf8'),
  );
  console.log(`
Tenderway is running. Press Ctrl-C to stop it.

  App preview    ${urls.preview}          ${provider.email} / ${provider.password}
  Staff website  ${urls.website}/portal/  ${staff.email} / ${staff.password}
  API            ${urls.api}
  Metro          port ${METRO_PORT}, for npm run android and npm run ios

More logins are in dev/logins.json.
`);
}

const preparation = spawnSync(`${DEV_SERVER} prepare`, {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) {
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'api', command: `${DEV_SERVER} api` },
    { name: 'worker', command: `${DEV_SERVER} worker` },
    { name: 'scheduler', command: `${DEV_SERVER} scheduler` },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${METRO_PORT}`,
    },
    {
      name: 'preview',
      command: 'vite --config dev/vite.config.mts --logLevel warn',
    },
    {
      name: 'website',
      command:
        'vite --config web/vite.config.ts --logLevel warn --host 127.0.0.1',
    },
  ].map(server => ({ ...server, env: { PUBLIC_URL: urls.website } })),
  { killOthersOn: ['success', 'failure'] },
);
result.catch(() => {
  process.exitCode = 1;
});

const readyUrls = [
  `${urls.api}/ready`,
  urls.preview,
  `${urls.website}/portal/`,
];
void Promise.all(readyUrls.map(waitUntilResponding)).then(printAddresses);
