import { isIPv6 } from 'node:net';
import { resolve } from 'node:path';

import { APP_ID } from '@opinion-spectrum/contract';
import { emailSchema } from '@opinion-spectrum/contract/schemas';
import * as z from 'zod';

import { SetupError } from './refusal';

const commaSeparated = z
  .string()
  .default('')
  .transform((list) =>
    list
      .toLowerCase()
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean),
  );

function wholeNumber(fallback: number, least: number, most: number): z.ZodType<number> {
  const message = `must be a whole number from ${least} to ${most}`;
  return z.coerce
    .number(message)
    .int(message)
    .min(least, message)
    .max(most, message)
    .default(fallback);
}

/** Tools print a fingerprint with or without colons. Android accepts only capitals, with them. */
const fingerprint = z
  .string()
  .regex(/^([\da-f]{2}:?){32}$/, 'must be SHA-256 fingerprints, of 32 hexadecimal pairs each')
  .transform((text) =>
    text
      .replaceAll(':', '')
      .replace(/..(?!$)/g, '$&:')
      .toUpperCase(),
  );

const environmentSchema = z
  .object({
    PORT: wholeNumber(3000, 1, 65535),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address', abort: true })
      .refine(
        (url) => new URL(url).href === `${new URL(url).origin}/`,
        'must have no path, query or user name',
      )
      .transform((url) => new URL(url).origin)
      .optional(),
    DATA_DIR: z.string().default('./data'),
    DATABASE_URL: z
      .string()
      .refine(
        (url) => /^postgres(ql)?:/.test(url) && URL.canParse(url),
        'must be a postgres:// address, with special characters in the password percent-encoded',
      )
      .optional(),
    AUTH_SECRET: z.string().min(32, 'must have at least 32 characters').optional(),
    EDITOR_EMAILS: commaSeparated.pipe(z.array(emailSchema)),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' })
      .optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n]+@[^\r\n]+$/, 'must hold an email address')
      .optional(),
    NEWSLETTER_CONNECTIONS: wholeNumber(24, 1, 200),
    TRUST_PROXY: wholeNumber(0, 0, 10),
    FEED_PRIVATE_HOSTS: commaSeparated,
    APP_ID: z.string().regex(APP_ID.pattern, APP_ID.rule).default(APP_ID.fallback),
    APPLE_TEAM_ID: z
      .string()
      .toUpperCase()
      .regex(/^[A-Z\d]{10}$/, 'must be ten letters and digits')
      .optional(),
    ANDROID_CERT_SHA256: commaSeparated.pipe(z.array(fingerprint)),
  })
  .superRefine((env, context) => {
    const demand = (name: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [name], message });
    if (env.DATABASE_URL && !env.AUTH_SECRET) {
      demand(
        'AUTH_SECRET',
        'is required with DATABASE_URL, and must be the same on every instance',
      );
    }
    if (env.SMTP_URL && !env.MAIL_FROM) demand('MAIL_FROM', 'is required with SMTP_URL');
    if (env.PUBLIC_URL?.startsWith('https:') && env.TRUST_PROXY === 0) {
      demand(
        'TRUST_PROXY',
        'must count your proxies when PUBLIC_URL is https, or all readers would share one rate limit',
      );
    }
  });

export const SETTING_NAMES = Object.keys(environmentSchema.shape);

export type Environment = Record<string, string | undefined>;

export type Config = {
  port: number;
  host: string;
  publicUrl: string;
  dataDir: string;
  databaseUrl?: string;
  authSecret?: string;
  editorEmails: ReadonlySet<string>;
  smtpUrl?: string;
  mailFrom?: string;
  newsletterConnections: number;
  trustedProxies: number;
  feedPrivateHosts: readonly string[];
  appId: string;
  appleTeamId?: string;
  androidCertificates: readonly string[];
};

/** Checks every setting, and names each wrong one. A blank value counts as unset. */
export function readConfig(environment: Environment): Config {
  const trimmed = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (error) {
    throw new SetupError(
      error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  return {
    port: env.PORT,
    host: env.HOST,
    publicUrl:
      env.PUBLIC_URL ?? `http://${isIPv6(env.HOST) ? `[${env.HOST}]` : env.HOST}:${env.PORT}`,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    authSecret: env.AUTH_SECRET,
    editorEmails: new Set(env.EDITOR_EMAILS),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    newsletterConnections: env.NEWSLETTER_CONNECTIONS,
    trustedProxies: env.TRUST_PROXY,
    feedPrivateHosts: env.FEED_PRIVATE_HOSTS,
    appId: env.APP_ID,
    appleTeamId: env.APPLE_TEAM_ID,
    androidCertificates: env.ANDROID_CERT_SHA256,
  };
}
