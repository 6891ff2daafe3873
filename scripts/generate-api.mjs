/** Writes server/openapi.json and the TypeScript types from it. With --check, only compares them. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

import generateTypes, { astToString } from 'openapi-typescript';

const TYPES_HEADER =
  '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

const document = execFileSync(
  'uv',
  ['run', '--directory', 'server', 'python', '-m', 'dev', 'openapi'],
  { encoding: 'utf8' },
);
// A request field with a default stays optional; the server marks response fields as required.
const types = astToString(
  await generateTypes(document, { defaultNonNullable: false }),
);
const outputs = {
  'server/openapi.json': document,
  'src/types/openapi.d.ts': TYPES_HEADER + types,
};

for (const [path, content] of Object.entries(outputs)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date; run npm run generate:api`);
    process.exitCode = 1;
  }
}
