import { join, resolve } from 'node:path';
import { z } from 'zod';
import { StartupError } from './lib/startup-error';

export type Environment = Record<string, string | undefined>;

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  mediaDir: string;
  publicUrl?: string;
  databaseUrl?: string;
  smsGateway?: { url: string; token?: string };
  trustProxy: string[];
  requestsPerMinute: number;
  /** The phone builds that may open invite links. */
  phoneApp: { id: string; appleTeamId?: string; androidCertificates: string[] };
}

export const isLoopback = (host: string): boolean => /^((.+\.)?localhost|127(\.\d{1,3}){3}|\[?::1\]?)$/i.test(host);

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true });
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])], {
  error: 'must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8',
});

const certificate = z
  .string()
  .toUpperCase()
  .regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/, 'must list SHA-256 fingerprints, each 32 hex pairs with colons between');
const commaList = (entry: z.ZodType<string, string>) =>
  z
    .string()
    .transform((list) => list.split(',').map((text) => text.trim()))
    .pipe(z.array(entry))
    .default([]);

const variables = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('./data'),
    MEDIA_DIR: z.string().optional(),
    PUBLIC_URL: webAddress
      .refine(
        (url) => new URL(url).href === `${new URL(url).origin}/`,
        'must have no path, such as https://example.com',
      )
      .transform((url) => new URL(url).origin)
      .optional(),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    SMS_GATEWAY_URL: webAddress.optional(),
    SMS_GATEWAY_TOKEN: z.string().optional(),
    TRUST_PROXY: commaList(proxy),
    REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(30_000),
    APP_ID: z
      .string()
      .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must look like com.example.wedding')
      .default('app.weddingcompanion'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
      .optional(),
    ANDROID_CERT_SHA256: commaList(certificate),
  })
  .refine((env) => env.PUBLIC_URL ?? isLoopback(env.HOST), {
    path: ['PUBLIC_URL'],
    error: 'is required when HOST is not a loopback address',
  })
  .refine((env) => env.SMS_GATEWAY_URL ?? !env.SMS_GATEWAY_TOKEN, {
    path: ['SMS_GATEWAY_URL'],
    error: 'is required when SMS_GATEWAY_TOKEN is set',
  });

/** An empty variable counts as unset. */
export function readSettings(environment: Environment): Settings {
  const parsed = variables.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!parsed.success) {
    throw new StartupError(parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '));
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: resolve(env.DATA_DIR),
    mediaDir: resolve(env.MEDIA_DIR ?? join(env.DATA_DIR, 'media')),
    publicUrl: env.PUBLIC_URL,
    databaseUrl: env.DATABASE_URL,
    smsGateway: env.SMS_GATEWAY_URL ? { url: env.SMS_GATEWAY_URL, token: env.SMS_GATEWAY_TOKEN } : undefined,
    trustProxy: env.TRUST_PROXY,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    phoneApp: { id: env.APP_ID, appleTeamId: env.APPLE_TEAM_ID, androidCertificates: env.ANDROID_CERT_SHA256 },
  };
}
