import { z } from 'zod';

function address(protocol: RegExp, example: string): z.ZodType<string, string> {
  return z.string('is not set').regex(protocol, `must be an address like ${example}`);
}

/** Express takes a number of proxies or a list of their addresses. */
function toTrust(text: string): number | string {
  const hops = { true: 1, false: 0 }[text] ?? Number(text);
  return Number.isInteger(hops) ? hops : text;
}

const settingsSchema = z.object({
  DATABASE_URL: address(/^postgres(ql)?:\/\//, 'postgres://user:password@host/database'),
  SMTP_URL: address(/^smtps?:\/\//, 'smtps://user:password@host:465'),
  MAIL_FROM: z.string('is not set').includes('@', 'must hold an e-mail address'),
  AUTH_SECRET: z.string('is not set').min(16, 'must be at least 16 characters long'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number('must be a number')
    .int()
    .min(0)
    .max(65_535, 'must be 65535 at most')
    .default(3000),
  TRUST_PROXY: z.string().transform(toTrust).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim().replace(/\/$/, '')))
    .default([]),
});

export type Settings = z.output<typeof settingsSchema>;
export const SETTINGS = Symbol('settings');

/** A setting that is empty counts as not set. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('; '),
  );
}
