import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { AndroidConfig, XML } from 'expo/config-plugins';

import { LANGUAGES } from '../../src/locales/registry';
import { APPLICATION_ID, LINK_SCHEME, listFiles, packageJson } from './project';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const RESOURCE_FILES = listFiles('android/app/src/main/res');

const buildScript = readFileSync('android/app/build.gradle', 'utf8');

async function readManifest(): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(MANIFEST_PATH);
}

/** Lists what a resource file defines, as `type/name`. */
function listDefinitions(file: string): string[] {
  const type = path.basename(path.dirname(file)).replace(/-.*/, '');
  if (type !== 'values') return [`${type}/${path.parse(file).name}`];
  const elements = readFileSync(file, 'utf8').matchAll(/<(color|string|style) name="([^"]+)"/g);
  return [...elements].map(([, elementType, name]) => `${elementType}/${name}`);
}

function listReferences(file: string): string[] {
  return (
    readFileSync(file, 'utf8').match(/(?<=@)(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g) ?? []
  );
}

test('Android resources are well-formed XML', async () => {
  await assert.doesNotReject(Promise.all(RESOURCE_FILES.map(file => XML.readXMLAsync({ path: file }))));
});

test('Android defines every resource that is referenced', () => {
  const definitions = RESOURCE_FILES.flatMap(listDefinitions);
  const smallIcon = /smallIcon: '(\w+)'/.exec(
    readFileSync('src/platform/notifeePushChannel.ts', 'utf8'),
  )?.[1];
  const references = [...[MANIFEST_PATH, ...RESOURCE_FILES].flatMap(listReferences), `drawable/${smallIcon}`];

  assert.deepEqual(
    references.filter(reference => !definitions.includes(reference)),
    [],
  );
});

test('Android requests only the permissions that the app uses', async () => {
  const { manifest } = await readManifest();
  const requested = manifest['uses-permission']?.filter(({ $ }) => $['tools:node'] !== 'remove');

  assert.deepEqual(
    requested?.map(({ $ }) => $['android:name'].replace('android.permission.', '')),
    [
      'INTERNET',
      'ACCESS_NETWORK_STATE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ],
  );
});

test('Android can be granted exact alarms on every version', async () => {
  const { manifest } = await readManifest();
  const name = 'android.permission.SCHEDULE_EXACT_ALARM';

  assert.deepEqual(manifest['uses-permission']?.find(({ $ }) => $['android:name'] === name)?.$, {
    'android:name': name,
    'tools:remove': 'android:maxSdkVersion',
  });
});

test('Android rotates the stream without restarting it', async () => {
  const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());

  assert.match($['android:configChanges'] ?? '', /\borientation\|screenSize\b/);
});

test('Android does not lock the orientation', async () => {
  const { $ } = AndroidConfig.Manifest.getMainActivityOrThrow(await readManifest());

  assert.equal($['android:screenOrientation'], undefined);
});

test('Android backs up and transfers nothing', async () => {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

  assert.equal($['android:allowBackup'], 'false');
  assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
});

test('Android refuses cleartext traffic in a release', async () => {
  const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest());

  assert.equal($['android:usesCleartextTraffic'], 'false');
});

test('Android opts out of WebView metrics', async () => {
  const name = 'android.webkit.WebView.MetricsOptOut';

  assert.equal(AndroidConfig.Manifest.getMainApplicationMetaDataValue(await readManifest(), name), 'true');
});

test('Android opens the link scheme', async () => {
  assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(await readManifest()), [LINK_SCHEME]);
});

test("Android lists the app's languages", () => {
  const localeConfig = readFileSync('android/app/src/main/res/xml/locales_config.xml', 'utf8');

  assert.deepEqual(localeConfig.match(/(?<=android:name=")\w+/g), LANGUAGES);
});

test("Android has the app's identifier and version", () => {
  assert.equal(/applicationId '(.+)'/.exec(buildScript)?.[1], APPLICATION_ID);
  assert.equal(/versionName "(.+)"/.exec(buildScript)?.[1], packageJson.version);
});

test('Android signs a release with no debug key and no literal password', () => {
  assert.doesNotMatch(buildScript, /signingConfigs\.debug|Password ['"]/);
});
