import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const SECRET_VARIABLES = ['DATABASE_URL', 'AI_API_KEY'];

/** The app waits 150 s for a paid call, which includes the upload and the settlement. */
const MAX_AI_TIMEOUT_MS = 120_000;

const textSchema = z.string({ error: 'must be set' });
const positiveIntegerSchema = z
  .string({ error: 'must be set' })
  .regex(/^[1-9]\d{0,8}$/, { error: 'must be a positive integer' })
  .transform(Number);
const listSchema = textSchema.transform((list) => list.split(',').map((item) => item.trim()));

const serverSchema = z
  .object({
    DATABASE_URL: textSchema.regex(/^postgres(ql)?:\/\//, { error: 'must be a postgres:// URL' }),
    DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
    HOST: textSchema.default('0.0.0.0'),
    PORT: textSchema
      .refine((port) => /^\d+$/.test(port) && Number(port) <= 65_535, 'must be a TCP port')
      .transform(Number)
      .default(8787),
    TRUSTED_PROXIES: listSchema.default([]),
    LOG_LEVEL: z
      .enum(['info', 'warn', 'error', 'silent'], { error: 'must be info, warn, error or silent' })
      .default('info'),
    AI_TIMEOUT_MS: positiveIntegerSchema
      .refine((timeoutMs) => timeoutMs <= MAX_AI_TIMEOUT_MS, `must be at most ${MAX_AI_TIMEOUT_MS}`)
      .default(90_000),
    REQUESTS_PER_MINUTE: positiveIntegerSchema.default(600),
    PAID_CALLS_PER_MINUTE: positiveIntegerSchema.default(60),
    INSTALLS_PER_HOUR: positiveIntegerSchema.default(120),
    TRANSFERS_PER_HOUR: positiveIntegerSchema.default(60),
    TRIAL_CREDITS_PER_DAY: positiveIntegerSchema.default(300),
    AUDIO_BUFFER_MB: positiveIntegerSchema.default(64),
  })
  .transform((variables) => ({
    host: variables.HOST,
    port: variables.PORT,
    database: { url: variables.DATABASE_URL, poolSize: variables.DATABASE_POOL_SIZE },
    trustedProxies: variables.TRUSTED_PROXIES,
    log: { level: variables.LOG_LEVEL },
    limits: {
      providerTimeoutMs: variables.AI_TIMEOUT_MS,
      requestsPerMinute: variables.REQUESTS_PER_MINUTE,
      paidCallsPerMinute: variables.PAID_CALLS_PER_MINUTE,
      installsPerHour: variables.INSTALLS_PER_HOUR,
      transfersPerHour: variables.TRANSFERS_PER_HOUR,
      trialCreditsPerDay: variables.TRIAL_CREDITS_PER_DAY,
      audioBufferBytes: variables.AUDIO_BUFFER_MB * 1024 * 1024,
    },
  }));

const providerSchema = z
  .object({
    AI_BASE_URL: z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' }),
    AI_API_KEY: textSchema,
    AI_CHAT_MODEL: textSchema,
    AI_TRANSCRIPTION_MODEL: textSchema,
    AI_TRANSCRIPTION_LANGUAGE_FIELD: z
      .enum(['language', 'languages'], { error: 'must be language or languages' })
      .default('language'),
  })
  .transform((variables) => ({
    baseUrl: variables.AI_BASE_URL,
    apiKey: variables.AI_API_KEY,
    chatModel: variables.AI_CHAT_MODEL,
    transcriptionModel: variables.AI_TRANSCRIPTION_MODEL,
    transcriptionLanguageField: variables.AI_TRANSCRIPTION_LANGUAGE_FIELD,
  }));

const appStoreSchema = z
  .object({
    APP_STORE_BUNDLE_ID: textSchema,
    APP_STORE_APP_ID: textSchema.regex(/^\d+$/, { error: 'must be a number' }).transform(Number),
    APP_STORE_ROOT_CERTIFICATES: listSchema,
  })
  .transform((variables) => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    rootCertificatePaths: variables.APP_STORE_ROOT_CERTIFICATES,
  }));

const googlePlaySchema = z
  .object({ GOOGLE_PLAY_PACKAGE_NAME: textSchema, GOOGLE_PLAY_SERVICE_ACCOUNT: textSchema })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    serviceAccountPath: variables.GOOGLE_PLAY_SERVICE_ACCOUNT,
  }));

type ServerConfig = z.output<typeof serverSchema>;
export type Limits = ServerConfig['limits'];
export type ProviderConfig = z.output<typeof providerSchema>;

export interface StoreConfig {
  appStore?: z.output<typeof appStoreSchema>;
  googlePlay?: z.output<typeof googlePlaySchema>;
}

export function readServerConfig(environment: Environment): ServerConfig {
  return parseVariables(serverSchema, environment);
}

export function readProviderConfig(environment: Environment): ProviderConfig {
  return parseVariables(providerSchema, environment);
}

/** A store is optional, but one of its variables makes the others required. */
export function readStoreConfig(environment: Environment): StoreConfig {
  const hasPrefix = (prefix: string): boolean =>
    Object.entries(environment).some(([name, value]) => name.startsWith(prefix) && value);
  return {
    appStore: hasPrefix('APP_STORE_') ? parseVariables(appStoreSchema, environment) : undefined,
    googlePlay: hasPrefix('GOOGLE_PLAY_')
      ? parseVariables(googlePlaySchema, environment)
      : undefined,
  };
}

/** An empty variable counts as unset. Throws one line for each invalid variable. */
function parseVariables<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = schema.safeParse(variables);
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    const isPrintable = name in variables && !SECRET_VARIABLES.includes(name);
    return `${name} ${message}${isPrintable ? `, received "${variables[name]}"` : ''}`;
  });
  throw new Error(lines.join('\n'));
}
