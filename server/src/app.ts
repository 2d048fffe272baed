import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Dependencies } from './dependencies.js';
import { sendClientError } from './plugins/clientErrorHandler.js';
import { rejectUnknownRoute, sendError } from './plugins/errorHandler.js';
import { registerOpenApi } from './plugins/openApi.js';
import { registerRequestLog } from './plugins/requestLog.js';
import { registerSecurityHeaders } from './plugins/securityHeaders.js';
import type { Api } from './routes/api.js';
import { registerContentRoutes } from './routes/contentRoutes.js';
import { registerDocumentRoutes } from './routes/documentRoutes.js';
import { registerEventRoutes } from './routes/events.js';
import { registerHealthRoutes } from './routes/health.js';
import { registerMediaRoutes } from './routes/media.js';
import { createRouteDependencies } from './routes/routeDependencies.js';
import { registerUserRoutes } from './routes/userRoutes.js';
import { MINUTE_MS } from './time.js';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
/** Covers personal responses, for which a gzip stream costs more CPU time than the compression itself. */
const MAX_SYNC_GZIP_BYTES = 128 * 1024;
const MAX_TRACKED_CLIENT_COUNT = 100_000;

export async function createApp(dependencies: Dependencies): Promise<Api> {
  const { config } = dependencies;
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    // A request writes one self-contained line, so it needs no child logger to carry a request id.
    childLoggerFactory: logger => logger,
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy.length > 0 && config.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    clientErrorHandler: sendClientError,
    // A request that arrives on an open connection during shutdown is served, and that connection closed.
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(rejectUnknownRoute);

  registerSecurityHeaders(app);
  registerRequestLog(app);
  await registerOpenApi(app);
  if (config.corsOrigins.length > 0) {
    await app.register(cors, {
      origin: config.corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
      exposedHeaders: ['Date', 'ETag', 'Retry-After'],
      maxAge: 7200,
    });
  }
  await app.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: MAX_SYNC_GZIP_BYTES,
    // These responses are compressed for one user. Those that are cached use the default level.
    zlibOptions: { level: constants.Z_BEST_SPEED },
  });
  await app.register(rateLimit, {
    max: config.rateLimitPerMinute,
    timeWindow: MINUTE_MS,
    cache: MAX_TRACKED_CLIENT_COUNT,
    // Counters belong to one client, so they are sent only with a 429, never with a cacheable response.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });

  const routeDependencies = createRouteDependencies(dependencies);
  await app.register(scope => registerContentRoutes(scope.withTypeProvider(), routeDependencies));
  registerMediaRoutes(app, routeDependencies);
  await app.register(scope => registerDocumentRoutes(scope.withTypeProvider(), routeDependencies));
  registerHealthRoutes(app, routeDependencies);
  registerEventRoutes(app, routeDependencies);
  await app.register(scope => registerUserRoutes(scope.withTypeProvider(), routeDependencies));
  return app;
}
