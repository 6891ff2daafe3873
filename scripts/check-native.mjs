// Checks what can be checked in android/, ios/ and modules/ without an SDK.
import assert from 'node:assert/strict';
import { execFileSync, execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import xcode from 'xcode';

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

const MODULE_DIRECTORY = 'modules/tenderway-device';
const APP_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const MODULE_MANIFEST = `${MODULE_DIRECTORY}/android/src/main/AndroidManifest.xml`;
const FONT_FILES = readdirSync('src/assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

const readText = file => readFileSync(file, 'utf8');
const readPlist = name => plist.parse(readText(`ios/Tenderway/${name}`));

function listFiles(...patterns) {
  const options = ['--cached', '--others', '--exclude-standard'];
  return execFileSync('git', ['ls-files', ...options, ...patterns], {
    encoding: 'utf8',
  })
    .split('\n')
    .filter(Boolean);
}

function parseXml(file) {
  const errorHandler = message => assert.fail(`${file}: ${message}`);
  return new DOMParser({ errorHandler }).parseFromString(
    readText(file),
    'text/xml',
  );
}

function listAttributes(file, tagName, attribute) {
  return Array.from(parseXml(file).getElementsByTagName(tagName), element =>
    element.getAttribute(`android:${attribute}`),
  );
}

function runAutolinking(command, platform) {
  return JSON.parse(
    execSync(
      `npx expo-modules-autolinking ${command} --platform ${platform} --json`,
    ),
  );
}

function assertIncludesAll(actual, expected) {
  assert.deepEqual(
    expected.filter(item => !actual.includes(item)),
    [],
  );
}

for (const platform of ['android', 'ios']) {
  test(`${platform} autolinking finds the Expo modules`, () => {
    const { modules } = runAutolinking('resolve', platform);
    assertIncludesAll(
      modules.map(({ packageName }) => packageName),
      ['expo-keep-awake', 'tenderway-device'],
    );
  });

  test(`${platform} autolinking finds every React Native library`, () => {
    const { dependencies } = JSON.parse(readText('package.json'));
    assertIncludesAll(
      Object.keys(runAutolinking('react-native-config', platform).dependencies),
      Object.keys(dependencies).filter(name => /^@?react-native-/.test(name)),
    );
  });
}

for (const [platform, otherPlatform, pattern] of [
  ['Android', 'iOS', '*Module.kt'],
  ['iOS', 'Android', '*Module.swift'],
]) {
  test(`the local module defines its TypeScript interface on ${platform}`, () => {
    const declarations = readText(`${MODULE_DIRECTORY}/index.ts`).replace(
      new RegExp(`/\\*\\* ${otherPlatform} only.*\\n.*`, 'g'),
      '',
    );
    const declared = [
      ...declarations.matchAll(/^ {2}(?:readonly )?(\w+)[(:]/gm),
    ]
      .map(match => match[1])
      .filter(name => name !== 'addListener');
    const source = readText(listFiles(`${MODULE_DIRECTORY}/${pattern}`)[0]);
    const defined = [
      ...source.matchAll(/(?:Function|Constant)(?:<.*?>)?\("(\w+)"/g),
    ].map(match => match[1]);
    assert.deepEqual(defined.sort(), declared.sort());
  });
}

test('every XML file parses', () => {
  const files = listFiles(
    'android/*.xml',
    'modules/*.xml',
    'ios/*.storyboard',
    'ios/*.xcscheme',
    'ios/*.svg',
  );
  assertIncludesAll(files, [APP_MANIFEST, MODULE_MANIFEST]);
  files.forEach(parseXml);
});

test('the Android manifests declare the permissions that tracking needs', () => {
  assertIncludesAll(
    [APP_MANIFEST, MODULE_MANIFEST].flatMap(file =>
      listAttributes(file, 'uses-permission', 'name'),
    ),
    [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'WAKE_LOCK',
    ].map(name => `android.permission.${name}`),
  );
});

test('the Android tracking service has the location type', () => {
  assert.deepEqual(
    listAttributes(MODULE_MANIFEST, 'service', 'foregroundServiceType'),
    ['location'],
  );
});

test('Android takes the API address and the Maps key from build settings', () => {
  assertIncludesAll(listAttributes(APP_MANIFEST, 'meta-data', 'value'), [
    '${apiUrl}',
    '${mapsKey}',
  ]);
});

test('Android backup is off', () => {
  assert.deepEqual(listAttributes(APP_MANIFEST, 'application', 'allowBackup'), [
    'false',
  ]);
});

test('no keystore is in the repository', () => {
  assert.deepEqual(listFiles('*.keystore', '*.jks'), []);
});

test('Info.plist declares and explains background location', () => {
  const info = readPlist('Info.plist');
  assert.deepEqual(info.UIBackgroundModes, ['location']);
  assert.match(info.NSLocationWhenInUseUsageDescription, /trip/);
  assert.match(info.NSLocationAlwaysAndWhenInUseUsageDescription, /trip/);
});

test('iOS takes the API address and the Maps key from build settings', () => {
  const info = readPlist('Info.plist');
  assert.equal(info.TenderwayApiUrl, '$(API_URL)');
  assert.equal(info.TenderwayMapsKey, '$(TENDERWAY_IOS_MAPS_KEY)');
});

test('iOS allows no arbitrary HTTP loads', () => {
  assert.equal(
    readPlist('Info.plist').NSAppTransportSecurity.NSAllowsArbitraryLoads,
    false,
  );
});

test('Info.plist lists every font', () => {
  assertIncludesAll(readPlist('Info.plist').UIAppFonts, [
    ...FONT_FILES,
    'MaterialDesignIcons.ttf',
  ]);
});

test('the Xcode project copies the fonts and the privacy manifest', () => {
  const project = xcode
    .project('ios/Tenderway.xcodeproj/project.pbxproj')
    .parseSync();
  assertIncludesAll(
    project.pbxResourcesBuildPhaseObj().files.map(({ comment }) => comment),
    [...FONT_FILES, 'PrivacyInfo.xcprivacy'].map(
      name => `${name} in Resources`,
    ),
  );
});

test('the privacy manifest declares precise location', () => {
  const dataTypes = readPlist(
    'PrivacyInfo.xcprivacy',
  ).NSPrivacyCollectedDataTypes;
  assertIncludesAll(
    dataTypes.map(entry => entry.NSPrivacyCollectedDataType),
    ['NSPrivacyCollectedDataTypePreciseLocation'],
  );
});
