import { readdirSync, readFileSync } from 'node:fs';

export const APPLICATION_ID = 'app.laneside';
export const LINK_SCHEME = 'laneside';

export const FONT_FILES = readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'));

export const packageJson: { version: string; dependencies: Record<string, string> } = JSON.parse(
  readFileSync('package.json', 'utf8'),
);

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => `${entry.parentPath}/${entry.name}`);
}
