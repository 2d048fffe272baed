const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.*', '**/*.perf-test.*', 'src/testing/**', 'dev/test/**', 'e2e/**'];

const features = readdirSync(path.join(__dirname, 'src/ui/features'));

/** Each zone forbids the files in `target` to import from `from`. Imports run ui → data → domain. */
const importZones = [
  { target: './src/locales', from: './src', except: ['./locales'] },
  { target: './src/domain', from: './src', except: ['./domain', './data/api/schema.generated.ts'] },
  { target: './src/platform', from: ['./src/data', './src/ui'] },
  { target: './src/data', from: './src/ui' },
  {
    target: ['./src/data', './src/ui'],
    from: './src/platform',
    except: ['./services.ts', './pushChannel.ts'],
  },
  { target: './src/ui/shared', from: ['./src/ui/features', './src/ui/app'] },
  { target: './src/ui/features', from: './src/ui/app' },
  ...features.map(feature => ({
    target: `./src/ui/features/${feature}`,
    from: './src/ui/features',
    except: [`./${feature}`],
  })),
  { target: ['./src', './index.js'], from: './src/testing' },
];

const toolingZone = { target: ['./src', './index.js'], from: ['./dev', './e2e', './scripts', './server'] };

module.exports = defineConfig([
  globalIgnores([
    'server',
    'android',
    'ios',
    'dist',
    '.cache',
    '.expo',
    'playwright-report',
    '**/*.generated.ts',
  ]),
  expoConfig,
  {
    // The compiler checks imports from packages, and parsing them here would take minutes.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [...importZones, toolingZone] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath: Metro bundles the whole index.' },
        { name: 'date-fns/locale', message: 'Import by subpath: Metro bundles every locale.' },
        ...['date-fns-tz', 'date-fns-tz/format', 'date-fns-tz/formatInTimeZone'].map(name => ({
          name,
          message: 'It imports the whole of date-fns. Use date-fns/format with date-fns-tz/toZonedTime.',
        })),
      ],
    },
  },
  {
    // Jest and the preview have these, so only a phone would reveal that they cannot be relied on.
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'location', 'window'],
      'no-restricted-properties': [
        'error',
        ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
        })),
        { property: 'toSorted' },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
  {
    files: ['src/**/*.test.*', 'src/testing/**'],
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: [toolingZone] }] },
  },
  // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['jest.setup.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
