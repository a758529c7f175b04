import { TIMEOUT_MS } from '@earnstile/relay-client';
import { z } from 'zod';

/** Leaves time for the relay's reason to reach the app before it gives up. */
const TIMEOUT_MARGIN_MS = 1_000;

function whole(least: number, most = 2 ** 31 - 1): z.ZodCoercedNumber {
  return z.coerce
    .number(`must be a whole number from ${least} to ${most}`)
    .int()
    .min(least)
    .max(most);
}

const webAddress = z.url({
  protocol: /^https?$/,
  error: 'must be an http or https address',
});

const settingsSchema = z.object({
  MODEL_URL: webAddress,
  MODEL_NAME: z.string(),
  MODEL_KEY: z.string(),
  MODEL_FORMAT: z
    .enum(['json_schema', 'json_object'], 'must be json_schema or json_object')
    .default('json_schema'),
  MODEL_MAX_TOKENS: whole(0).default(8_000),
  MODEL_TIMEOUT_MS: whole(1).default(TIMEOUT_MS - TIMEOUT_MARGIN_MS),
  HOST: z.string().default('127.0.0.1'),
  PORT: whole(0, 65_535).default(8787),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(webAddress.transform((address) => new URL(address).origin)))
    .optional(),
  TRUSTED_PROXIES: whole(0, 10).default(0),
  MAX_BODY_BYTES: whole(1).default(4_000_000),
  MAX_IN_FLIGHT: whole(1).default(64),
  CLIENT_REQUESTS_PER_MINUTE: whole(1).default(30),
  CLIENT_CALLS_PER_DAY: whole(1).default(200),
  TOTAL_CALLS_PER_DAY: whole(1).default(5_000),
});
export type Settings = z.infer<typeof settingsSchema>;

/** Throws with a line for each bad setting, which never quotes its value. */
export function readSettings(
  environment: Record<string, string | undefined>
): Settings {
  const given = Object.fromEntries(
    Object.keys(settingsSchema.shape).map((name) => [
      name,
      environment[name]?.trim() || undefined,
    ])
  );
  const settings = settingsSchema.safeParse(given);
  if (settings.success) return settings.data;

  const problems = settings.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${given[name] ? message : 'is not set'}.`;
  });
  throw new Error(problems.join('\n'));
}
