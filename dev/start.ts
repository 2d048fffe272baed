// The entry point of `npm run dev`.
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { createTestLogin, TEST_LOGIN } from './accounts';
import { startBackend, type Backend } from './backend';
import { createDatabaseIfMissing, getDatabaseUrl, runStatement } from './database';
import { PROJECT_DIRECTORY, startMetro } from './metro';
import { probePort } from './ports';
import { waitUntil } from './waitUntil';

const LOOPBACK_HOST = '127.0.0.1';
const PAST_SPLIT_COUNT = 3;

const OPTIONS = {
  host: { type: 'string', default: LOOPBACK_HOST },
  'api-port': { type: 'string', default: '3000' },
  'feed-port': { type: 'string', default: '3001' },
  'metro-port': { type: 'string', default: '8081' },
  'no-metro': { type: 'boolean', default: false },
} as const;

async function parseFreePort(host: string, optionName: string, value: string): Promise<number> {
  return probePort(host, Number(value)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'EADDRINUSE') {
      throw new Error(
        `Port ${value} is in use. Stop what uses it, or run: npm run dev -- --${optionName} <port>`,
      );
    }
    throw new Error(`Cannot listen on --host ${host} with --${optionName} ${value}: ${error.message}`);
  });
}

async function seedTestLogin(databaseUrl: string, backend: Backend): Promise<void> {
  const { rows } = await runStatement(databaseUrl, 'select email from users');
  if (rows.some(row => row.email === TEST_LOGIN.email)) return;
  await createTestLogin(backend);
}

function printAddresses({ apiUrl, controlUrl }: Backend, previewUrl: string, isOnLan: boolean): void {
  const reverseCommands = [previewUrl, apiUrl, controlUrl]
    .map(url => new URL(url).port)
    .map(port => `adb reverse tcp:${port} tcp:${port}`);
  const deviceAdvice = isOnLan
    ? '  Phones on this network reach these addresses. So does everybody else on it.'
    : `  iOS simulator   reaches these addresses as they are
  Android         ${reverseCommands.join(' && ')}
  Phone on Wi-Fi  npm run dev -- --host <this computer's address>`;
  console.log(`
Laneside is running. Ctrl-C stops it.

  App preview     ${previewUrl}
  Control page    ${controlUrl}  (matches, news, mail inbox, pushes)
  API             ${apiUrl}
  Test login      ${TEST_LOGIN.email} / ${TEST_LOGIN.password}

${deviceAdvice}
`);
}

async function runDevelopmentStack(): Promise<void> {
  const { values: options } = parseArgs({ options: OPTIONS });
  const { host, 'no-metro': skipsMetro } = options;
  const lanHost = host === LOOPBACK_HOST ? undefined : host;
  if (!existsSync(path.join(PROJECT_DIRECTORY, 'server/node_modules'))) {
    throw new Error("The server's packages are not installed. Run: npm ci --prefix server");
  }
  const databaseUrl = getDatabaseUrl();
  const apiPort = await parseFreePort(host, 'api-port', options['api-port']);
  const feedPort = await parseFreePort(host, 'feed-port', options['feed-port']);
  const metroPort = skipsMetro
    ? Number(options['metro-port'])
    : await parseFreePort(lanHost ?? 'localhost', 'metro-port', options['metro-port']);
  await createDatabaseIfMissing(databaseUrl);

  const previewUrl = `http://localhost:${metroPort}`;
  const backend = await startBackend({
    databaseUrl,
    host,
    apiPort,
    feedPort,
    previewOrigins: [previewUrl, `http://${host}:${metroPort}`],
    hasReplays: true,
    season: { getSeasonTime: Date.now, pastSplitCount: PAST_SPLIT_COUNT },
  });
  const metro = skipsMetro ? undefined : startMetro({ port: metroPort, apiUrl: backend.apiUrl, lanHost });
  const metroExit = metro ? [once(metro, 'exit')] : [];

  async function announceReadiness(): Promise<never> {
    await seedTestLogin(databaseUrl, backend);
    if (metro)
      await waitUntil('Metro', () =>
        fetch(`${previewUrl}/status`).then(
          response => response.ok,
          () => false,
        ),
      );
    printAddresses(backend, previewUrl, lanHost !== undefined);
    return new Promise(() => {});
  }

  try {
    await Promise.race([
      new Promise(resolve => ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve))),
      backend.exit.then(() => Promise.reject(new Error('The server exited: see its output above.'))),
      ...metroExit.map(exit =>
        exit.then(() => Promise.reject(new Error('Metro exited: see its output above.'))),
      ),
      announceReadiness(),
    ]);
  } finally {
    metro?.kill();
    await Promise.all([backend.stop(), ...metroExit]);
  }
}

runDevelopmentStack().then(
  () => process.exit(0),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
