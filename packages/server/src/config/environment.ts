// Reads and validates the settings in the environment and the root `.env`.
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';

const ENV_FILE_PATH = fileURLToPath(
  new URL('../../../../.env', import.meta.url)
);
const DEFAULT_DATABASE_URL = 'postgresql://localhost/noonward_dev';

export type Environment = Record<string, string | undefined>;

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({ protocol, error: `must be a URL such as ${example}` });
}

const databaseUrlSchema = createUrlSchema(
  /^postgres(ql)?$/,
  'postgresql://user:password@host/database'
);

const proxyAddressSchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

// A /0 range would let any client choose the address that it is limited by.
function isProxyAddress(address: string): boolean {
  return (
    proxyAddressSchema.safeParse(address).success && !address.endsWith('/0')
  );
}

// The forms of Express's "trust proxy" setting: off, a hop count, or addresses.
function parseTrustProxy(text: string): number | string[] {
  if (text === 'false') return 0;
  if (/^\d+$/.test(text)) return Number(text);
  return text.split(',').map(address => address.trim());
}

const trustProxySchema = z
  .string()
  .default('loopback')
  .transform(parseTrustProxy)
  .refine(
    proxies => typeof proxies === 'number' || proxies.every(isProxyAddress),
    'must be false, a hop count, or a comma-separated list of addresses, subnets and loopback'
  );

const positiveIntegerSchema = z.coerce.number().int().positive();

const serverConfigSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  // Below the app's 8 s timeout, so that the app receives the 503.
  DATABASE_TIMEOUT_MS: positiveIntegerSchema.max(600_000).default(5000),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://user:password@host:587'),
  MAIL_FROM: z.string().includes('@', 'must contain an email address'),
  WEARABLE_SECRET: z.string(),
  WARRANTY_MONTHS: positiveIntegerSchema.max(1200).default(24),
  TRUST_PROXY: trustProxySchema,
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
});
export type ServerConfig = z.infer<typeof serverConfigSchema>;

/** Returns the process environment over `.env`. An empty value counts as unset. */
export function loadEnvironment(): Environment {
  dotenv.config({ path: ENV_FILE_PATH, quiet: true });
  return Object.fromEntries(
    Object.entries(process.env).filter(([, value]) => value !== '')
  );
}

function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: Environment
): Config {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return environment[name] === undefined
      ? `${name} is not set`
      : `${name} is invalid: ${message}`;
  });
  throw new Error(`${problems.join('; ')}. See .env.example.`);
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

/** For every command except `npm start`, which has no default database. */
export function parseDatabaseUrl(environment: Environment): string {
  const schema = z.object({
    DATABASE_URL: databaseUrlSchema.default(DEFAULT_DATABASE_URL),
  });
  return parseEnvironment(schema, environment).DATABASE_URL;
}
