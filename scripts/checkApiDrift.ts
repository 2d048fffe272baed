// Fails when a file that `generate:api` writes is out of date.
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const GENERATED_FILES = [
  'server/openapi.json',
  'server/src/accounts/locales/privacyPolicies.generated.ts',
  'src/data/api/schema.generated.ts',
  'src/data/api/responseSchemas.generated.json',
];

const previousContents = GENERATED_FILES.map(file => readFileSync(file, 'utf8'));
execSync('npm run --silent generate:api', { stdio: 'inherit' });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => readFileSync(file, 'utf8') !== previousContents[index],
);

if (staleFiles.length > 0) {
  console.error(`Generated files were out of date and have been rewritten: ${staleFiles.join(', ')}`);
  process.exitCode = 1;
}
