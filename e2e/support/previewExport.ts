import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Fastify, { type FastifyInstance } from 'fastify';
import { PROJECT_DIRECTORY, spawnExpo } from '../../dev/metro';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.cache/preview');
const HASH_PATH = path.join(EXPORT_DIRECTORY, 'inputs.sha256');
const INPUT_PATHS = [
  'src',
  'dev/preview',
  'assets',
  'app.json',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
];
const TEST_PATH_PATTERN = /[.-]test\.|[\\/]src[\\/]testing[\\/]/;
/** The script that index.html requests from Metro. */
const BUNDLE_PATH = 'dev/preview/index.bundle';
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.css': 'text/css',
  '.bundle': 'text/javascript; charset=utf-8',
};

function listFiles(filePath: string): string[] {
  if (statSync(filePath).isFile()) return [filePath];
  return readdirSync(filePath)
    .sort()
    .flatMap(name => listFiles(path.join(filePath, name)));
}

function hashInputs(): string {
  const hash = createHash('sha256');
  for (const filePath of INPUT_PATHS.flatMap(inputPath =>
    listFiles(path.join(PROJECT_DIRECTORY, inputPath)),
  )) {
    if (!TEST_PATH_PATTERN.test(filePath)) hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Writes a release build of the preview to .cache/preview, unless the one there has the same inputs. */
export async function exportPreview(): Promise<void> {
  const inputHash = hashInputs();
  if (existsSync(HASH_PATH) && readFileSync(HASH_PATH, 'utf8') === inputHash) return;

  rmSync(EXPORT_DIRECTORY, { recursive: true, force: true });
  cpSync(path.join(PROJECT_DIRECTORY, 'dev/preview/public'), EXPORT_DIRECTORY, { recursive: true });
  const expoArguments = [
    'export:embed',
    ...['--platform', 'web', '--dev', 'false', '--minify', 'false', '--entry-file', 'dev/preview/index.tsx'],
    ...['--bundle-output', path.join(EXPORT_DIRECTORY, BUNDLE_PATH), '--assets-dest', EXPORT_DIRECTORY],
  ];
  const [exitCode] = await once(spawnExpo(expoArguments, {}), 'exit');
  if (exitCode !== 0) throw new Error(`The preview export exited with code ${exitCode}`);
  writeFileSync(HASH_PATH, inputHash);
}

/** Serves the export. Any other path is a screen of the app, and gets index.html. */
export function createPreviewServer(): FastifyInstance {
  const files = new Map(listFiles(EXPORT_DIRECTORY).map(filePath => [filePath, readFileSync(filePath)]));
  return Fastify({ forceCloseConnections: true }).get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const requestedPath = path.join(EXPORT_DIRECTORY, request.params['*']);
    const filePath = files.has(requestedPath) ? requestedPath : path.join(EXPORT_DIRECTORY, 'index.html');
    return reply
      .type(CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream')
      .send(files.get(filePath));
  });
}
