// Builds the Android and iOS release bundles to Hermes bytecode in build/, and
// fails if either contains a file from dev/.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const HERMESC_BY_SYSTEM = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, file) {
  const manifestPath = createRequire(import.meta.url).resolve(
    `${packageName}/package.json`,
  );
  return path.join(path.dirname(manifestPath), file);
}

function runCommand(command, commandArguments) {
  execFileSync(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function checkSources(platform, sourceMapPath) {
  const sources = JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources.map(
    source =>
      path.relative(ROOT_DIRECTORY, path.resolve(ROOT_DIRECTORY, source)),
  );
  assert(
    sources.includes('App.tsx'),
    `the ${platform} source map does not list App.tsx`,
  );
  const devSources = sources.filter(source =>
    source.startsWith(`dev${path.sep}`),
  );
  assert(
    devSources.length === 0,
    `the ${platform} bundle contains ${devSources.join(', ')}`,
  );
}

function compileBytecode(bundlePath, bytecodePath) {
  const hermesc = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_BY_SYSTEM[process.platform]}`,
  );
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

// hermes-compiler ships its Linux binary for x64 only.
const hasHermesc = process.platform !== 'linux' || process.arch === 'x64';

for (const platform of ['android', 'ios']) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath);
  checkSources(platform, `${bundlePath}.map`);
  if (hasHermesc) {
    compileBytecode(bundlePath, bytecodePath);
    const sizeMb = (statSync(bytecodePath).size / 1e6).toFixed(1);
    console.log(
      `${platform}: ${sizeMb} MB of Hermes bytecode, no file from dev/`,
    );
  } else {
    console.warn(
      `${platform}: no file from dev/; bytecode skipped, no hermesc for linux ${process.arch}`,
    );
  }
}
