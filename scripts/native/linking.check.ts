import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { test } from 'node:test';

import { packageJson } from './project';

const AUTOLINKING_CLI = 'node_modules/expo/bin/autolinking';
const CODEGEN_CLI = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function runScript(...args: string[]): string {
  return execFileSync(process.execPath, args, { encoding: 'utf8' });
}

function listUnlinkedPackages(platform: 'android' | 'ios'): string[] {
  const reactNativeConfig: { dependencies: object } = JSON.parse(
    runScript(AUTOLINKING_CLI, 'react-native-config', '--json', '--platform', platform),
  );
  const expoConfig: { modules: { packageName: string }[] } = JSON.parse(
    runScript(AUTOLINKING_CLI, 'resolve', '--json', '--platform', platform === 'ios' ? 'apple' : platform),
  );
  const linkedPackages = [
    ...Object.keys(reactNativeConfig.dependencies),
    ...expoConfig.modules.map(module => module.packageName),
  ];
  return Object.keys(packageJson.dependencies).filter(
    name => existsSync(`node_modules/${name}/android/build.gradle`) && !linkedPackages.includes(name),
  );
}

test('Android links every dependency that has native code', () => {
  assert.deepEqual(listUnlinkedPackages('android'), []);
});

test('iOS links every dependency that has native code', () => {
  assert.deepEqual(listUnlinkedPackages('ios'), []);
});

test('no native module is installed twice', () => {
  const report: { duplicates: unknown[] } = JSON.parse(runScript(AUTOLINKING_CLI, 'verify', '--json'));

  assert.deepEqual(report.duplicates, []);
});

test("Codegen accepts every library's native specification", () => {
  assert.doesNotThrow(() => runScript(CODEGEN_CLI, '-p', '.', '-t', 'all', '-o', '.cache/codegen'));
});
