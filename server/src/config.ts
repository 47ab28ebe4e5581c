import { createSecretKey } from 'node:crypto';
import path from 'node:path';

import { emailSchema } from '@nabura/domain/auth';
import dotenv from 'dotenv';
import { z } from 'zod';

const JWT_SECRET_MIN_BYTE_COUNT = 32;

type Environment = Record<string, string | undefined>;

const databaseVariablesSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
});

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must list SHA-256 fingerprints such as AB:CD:…');

const configSchema = databaseVariablesSchema
  .extend({
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    SUPPORT_EMAIL: emailSchema,
    JWT_SECRET: z
      .string()
      .refine(
        secret => Buffer.byteLength(secret) >= JWT_SECRET_MIN_BYTE_COUNT,
        `must have at least ${JWT_SECRET_MIN_BYTE_COUNT} bytes`,
      ),
    MEDIA_DIRECTORY: z.string(),
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
    DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
    LOG_LEVEL: z.enum(['info', 'warn', 'error', 'silent']).default('info'),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}$/, 'must be 10 capital letters or digits')
      .optional(),
    ANDROID_CERTIFICATE_FINGERPRINTS: z
      .string()
      .transform(text => text.split(','))
      .pipe(z.array(fingerprintSchema))
      .default([]),
  })
  .transform(variables => ({
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    // jsonwebtoken would otherwise convert a string secret on every request.
    secretKey: createSecretKey(variables.JWT_SECRET, 'utf8'),
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    logLevel: variables.LOG_LEVEL,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  }));

export type Config = z.infer<typeof configSchema>;

function parseVariables<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });

  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${String(issue.path[0])}: ${issue.message}`);
    throw new Error(['Invalid configuration', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseVariables(configSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseVariables(databaseVariablesSchema, environment).DATABASE_URL;
}

/** Returns the process environment, completed from `.env` in the working directory. */
export function readEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return process.env;
}
