import closeWithGrace from 'close-with-grace';
import { exitWithError } from './commands/exit.js';
import { parseConfig } from './config.js';
import { createLogger } from './logger.js';
import { startServer } from './server.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

try {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, { logger });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err, signal }) => {
    if (err) logger.fatal({ err }, 'Stopping after an unhandled error');
    else logger.info({ signal }, 'Stopping');
    await server.stop();
  });
} catch (error) {
  exitWithError('Cannot start the server', error);
}
