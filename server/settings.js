import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import envPaths from 'env-paths';
import { z } from 'zod';
import { MODEL_SETTINGS } from './model/settings.js';

const folder = (fallback) =>
  z
    .string()
    .transform((path) => resolve(path))
    .default(fallback);
const built = (name) => fileURLToPath(new URL(`../dist/${name}`, import.meta.url));
const PORT_RANGE = 'Expected a whole number from 0 to 65535';
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])]);

const SETTINGS = z.object({
  PORT: z.coerce
    .number(PORT_RANGE)
    .int(PORT_RANGE)
    .min(0, PORT_RANGE)
    .max(65_535, PORT_RANGE)
    .default(8080)
    .describe('port to listen on (8080)'),
  HOST: z.string().default('127.0.0.1').describe('address to listen on (127.0.0.1; 0.0.0.0 for the whole network)'),
  DATA_DIR: folder(envPaths('health-score-coach', { suffix: '' }).data).describe(
    "folder of the SQLite database (in the user's data folder)",
  ),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected an address that starts with postgres://')
    .optional()
    .describe('PostgreSQL address, used in place of SQLite'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .refine((list) => z.array(proxy).safeParse(list).success, 'Expected addresses, ranges or "loopback", with commas')
    .optional()
    .describe('addresses of reverse proxies whose X-Forwarded-For counts, such as "loopback" (none)'),
  SIGN_UP: z.enum(['open', 'invited']).default('open').describe('who may make an account: open or invited (open)'),
  QUOTA_MB: z.coerce.number().positive().default(500).describe('megabytes that one account may store (500)'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent (info)'),
  WEB_DIR: folder(built('web')).describe('folder of the built web app'),
  WATCH_DIR: folder(built('watch')).describe('folder of the built watch app'),
});

/** Parses `env` with a zod object, or throws an error that names each bad setting. An empty value counts as unset. */
export function readSettings(env, schema = SETTINGS) {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `Bad setting ${path[0]}: ${message}`).join('\n'));
}

export const describeSettings = () =>
  Object.entries({ ...SETTINGS.shape, ...MODEL_SETTINGS.shape })
    .map(([name, { description }]) => `  ${name.padEnd(14)}${description}`)
    .join('\n');
