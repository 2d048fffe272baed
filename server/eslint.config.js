import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The directories of src/, from the top. Each may import only those after it. */
const LAYERS = [
  'routes',
  'plugins',
  'health',
  'ingest',
  'notifications',
  'accounts',
  'follows',
  'content',
  'jobs',
  'db',
];

/** The files at the top of src/ that any directory may import. The others wire the directories together. */
const SHARED_MODULES = [
  'baseDependencies.ts',
  'config.ts',
  'errors.ts',
  'schemas.ts',
  'time.ts',
  'timestampInput.ts',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [
    ...LAYERS.slice(index),
    ...SHARED_MODULES,
    ...(layer === 'routes' ? ['dependencies.ts', 'accountDeletion.ts'] : []),
  ],
  message: `${layer}/ may import only the directories below it: see LAYERS in eslint.config.js.`,
}));

export default defineConfig(
  { ignores: ['dist'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: layerZones }],
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['**/dev/**', '**/test/**', '**/bench/**'],
              message: 'Production code must not import development tools, tests or benchmarks.',
            },
          ],
        },
      ],
    },
  },
);
