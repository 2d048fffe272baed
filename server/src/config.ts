import { z } from 'zod';

const httpUrl = z.url({ protocol: /^https?$/, error: 'expected an http(s) URL' });
const baseUrl = httpUrl.transform(url => url.replace(/\/+$/, ''));
const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL');
const hostName = z.hostname({ error: 'expected comma-separated host names' }).toLowerCase();
const origin = httpUrl.transform(url => new URL(url).origin);
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'expected comma-separated IP addresses or CIDR ranges',
});

function createListSchema(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform(list => list.split(',').flatMap(entry => entry.trim() || []))
    .pipe(z.array(item));
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  const error = `expected an integer from ${minimum} to ${maximum}`;
  return z.coerce.number({ error }).int(error).min(minimum, error).max(maximum, error);
}

export interface TwitchCredentials {
  clientId: string;
  clientSecret: string;
}

function toTwitchCredentials(clientId?: string, clientSecret?: string): TwitchCredentials | null {
  return clientId && clientSecret ? { clientId, clientSecret } : null;
}

const configSchema = z
  .object({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: baseUrl,
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'expected an smtp(s) URL' }),
    MAIL_FROM: z.string().includes('@', { error: 'expected an email address' }),
    FEED_URL: baseUrl,
    FEED_TOKEN: z.string(),
    FEED_REQUESTS_PER_MINUTE: createIntegerSchema(2, 1_000_000_000).default(50),
    MEDIA_HOSTS: createListSchema(hostName),
    NEWS_FEED_URL: httpUrl.optional(),
    FEED_ATTRIBUTION: z.string().optional(),
    OPERATOR_NAME: z.string().optional(),
    OPERATOR_EMAIL: z.email('expected an email address').optional(),
    TWITCH_CLIENT_ID: z.string().optional(),
    TWITCH_CLIENT_SECRET: z.string().optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    LOG_LEVEL: z.enum(['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent']).default('info'),
    TRUST_PROXY: createListSchema(proxyAddress).default([]),
    CORS_ORIGINS: createListSchema(origin).default([]),
    RATE_LIMIT_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(6000),
    MAX_EVENT_STREAMS: createIntegerSchema(1, 1_000_000).default(20_000),
  })
  .refine(variables => variables.TWITCH_CLIENT_ID || !variables.TWITCH_CLIENT_SECRET, {
    path: ['TWITCH_CLIENT_ID'],
  })
  .refine(variables => variables.TWITCH_CLIENT_SECRET || !variables.TWITCH_CLIENT_ID, {
    path: ['TWITCH_CLIENT_SECRET'],
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    publicUrl: variables.PUBLIC_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    feedUrl: variables.FEED_URL,
    feedToken: variables.FEED_TOKEN,
    feedRequestsPerMinute: variables.FEED_REQUESTS_PER_MINUTE,
    mediaHosts: variables.MEDIA_HOSTS,
    newsFeedUrl: variables.NEWS_FEED_URL,
    feedAttribution: variables.FEED_ATTRIBUTION,
    operatorName: variables.OPERATOR_NAME,
    operatorEmail: variables.OPERATOR_EMAIL,
    twitchCredentials: toTwitchCredentials(variables.TWITCH_CLIENT_ID, variables.TWITCH_CLIENT_SECRET),
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustProxy: variables.TRUST_PROXY,
    corsOrigins: variables.CORS_ORIGINS,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    maxEventStreams: variables.MAX_EVENT_STREAMS,
  }));

export type Config = z.output<typeof configSchema>;
type Environment = Record<string, string | undefined>;

const SECRET_VARIABLES = new Set(['DATABASE_URL', 'SMTP_URL', 'FEED_TOKEN', 'TWITCH_CLIENT_SECRET']);

function describeIssue(name: string, value: string | undefined, reason: string): string {
  if (value === undefined) return `Missing ${name}: see .env.example`;
  return SECRET_VARIABLES.has(name) ? `Invalid ${name}: ${reason}` : `Invalid ${name} "${value}": ${reason}`;
}

/** An empty variable counts as unset. The error has one line per invalid variable. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return describeIssue(name, variables[name], issue.message);
  });
  throw new Error([...new Set(lines)].join('\n'));
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(z.object({ DATABASE_URL: databaseUrl }), environment).DATABASE_URL;
}
