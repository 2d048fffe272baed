// Builds each platform's release bundle, compiles it to Hermes bytecode, and checks its sources and size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = '.cache/bundles';
const MAX_BYTECODE_BYTES = 6_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|server|src\/testing|node_modules\/react-(dom|native-web))\//;

const HERMESC_DIRECTORIES: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORIES[process.platform] ?? 'linux64-bin'}/hermesc`;

function buildBundle(platform: string): string {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const options = ['--platform', platform, '--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'];
  const outputs = ['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`];
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'export:embed', ...options, ...outputs], {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_BASE_URL: 'https://api.example.org',
    },
  });
  return bundlePath;
}

function listSources(bundlePath: string): string[] {
  const sourceMap: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.map(source => source.replace(process.cwd(), '').replaceAll(path.sep, '/'));
}

/** Compiles with the flags of the release builds, which keep the debug information in a source map. */
function measureBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}

function findProblems(platform: string): string[] {
  const bundlePath = buildBundle(platform);
  const sources = listSources(bundlePath);
  const byteCount = measureBytecode(bundlePath);
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of bytecode`);

  const problems = sources
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map(source => `contains ${source}`);
  if (!sources.includes('/index.js')) problems.push('has a source map without /index.js');
  if (byteCount >= MAX_BYTECODE_BYTES)
    problems.push(`has ${byteCount} bytes, expected under ${MAX_BYTECODE_BYTES}`);
  return problems.map(problem => `The ${platform} bundle ${problem}`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const problem of ['android', 'ios'].flatMap(findProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
