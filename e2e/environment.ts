/** Addresses of the servers that the browser tests start. They differ from those of `npm run dev`. */
export const API_PORT = process.env.API_PORT ?? '8100';
export const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '5273';
export const WEBSITE_PORT = process.env.WEBSITE_PORT ?? '5274';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const WEBSITE_URL = `http://127.0.0.1:${WEBSITE_PORT}`;

/** The tests use their own database on the PostgreSQL server of `DATABASE_URL`. */
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
databaseUrl.pathname = `/tenderway_e2e_${API_PORT}`;

const redisUrl = new URL(process.env.REDIS_URL ?? 'redis://127.0.0.1:6379');
redisUrl.pathname = '/1';

/** Settings for the server's processes and for the operator commands. */
export const SERVER_ENVIRONMENT = {
  API_PORT,
  PREVIEW_PORT,
  WEBSITE_PORT,
  DATABASE_URL: databaseUrl.href,
  REDIS_URL: process.env.TEST_REDIS_URL ?? redisUrl.href,
  PUBLIC_URL: WEBSITE_URL,
  JWT_SECRET: 'browser-test-secret-with-32-or-more-characters',
  UPLOAD_DIRECTORY: `${process.cwd()}/build/e2e-${API_PORT}/uploads`,
  SMTP_HOST: '127.0.0.1',
  MAIL_FROM: 'notifications@example.com',
};
