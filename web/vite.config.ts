import { defineConfig } from 'vite';

const port = Number(process.env.WEBSITE_PORT ?? 5174);
const apiOrigin = `http://127.0.0.1:${process.env.API_PORT ?? 8000}`;

const serverOptions = {
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: {
    '/staff': { target: apiOrigin, ws: true },
    '/onboarding': apiOrigin,
    '/rules': apiOrigin,
  },
};

export default defineConfig({
  root: import.meta.dirname,
  // The website shares the API's origin, so its routes need a prefix of their own.
  base: '/portal/',
  cacheDir: `../node_modules/.vite/website-${port}`,
  build: {
    rolldownOptions: {
      // "use client" in the libraries has no meaning without server components.
      checks: { moduleLevelDirective: false },
      // The libraries change less often than the website, so browsers keep them cached.
      output: {
        codeSplitting: {
          groups: [
            { name: 'leaflet', test: /node_modules\/leaflet\/.*\.js$/ },
            { name: 'libraries', test: /node_modules\/.*js$/ },
          ],
        },
      },
    },
  },
  server: serverOptions,
  preview: serverOptions,
});
