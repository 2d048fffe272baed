import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { IOSConfig } from 'expo/config-plugins';

const buildScript = readFileSync('android/app/build.gradle', 'utf8');

function runCheck(apiBaseUrl: string | undefined): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/checkApiBaseUrl.ts'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_PUBLIC_API_BASE_URL: apiBaseUrl },
  });
}

function readXcodeBundleScript(): string {
  const phase = IOSConfig.XcodeUtils.getPbxproj(process.cwd()).buildPhaseObject(
    'PBXShellScriptBuildPhase',
    'Bundle React Native code and images',
  );
  return JSON.parse(phase.shellScript);
}

test('a release accepts an HTTPS address', () => {
  assert.equal(runCheck('https://api.example.org').status, 0);
});

test('a release refuses an HTTP address', () => {
  assert.match(
    runCheck('http://api.example.org').stderr,
    /"http:\/\/api.example.org": a release build needs/,
  );
});

test('a release refuses a missing address', () => {
  assert.match(runCheck(undefined).stderr, /Invalid EXPO_PUBLIC_API_BASE_URL ""/);
});

test('Gradle checks the address before it bundles', () => {
  assert.match(
    buildScript,
    /"scripts\/checkApiBaseUrl\.ts"[^]*BundleHermesCTask[^}]*dependsOn\(checkApiBaseUrl\)/,
  );
});

test('Gradle bundles again when the address changes', () => {
  assert.match(buildScript, /BundleHermesCTask[^}]*inputs\.property\(.*"EXPO_PUBLIC_API_BASE_URL"/);
});

test("Xcode's bundle phase stops a release with an HTTP address", () => {
  const { status, stderr } = spawnSync('bash', ['-c', readXcodeBundleScript()], {
    encoding: 'utf8',
    env: {
      ...process.env,
      CONFIGURATION: 'Release',
      PROJECT_DIR: path.resolve('ios'),
      NODE_BINARY: process.execPath,
      EXPO_PUBLIC_API_BASE_URL: 'http://api.example.org',
    },
  });

  assert.match(stderr, /a release build needs an https URL/);
  assert.equal(status, 1);
});
