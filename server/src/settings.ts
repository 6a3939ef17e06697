import { z } from 'zod';

const required = z.string({ error: 'is not set' });
const PORT_RULE = 'must be a number from 0 to 65535';

const settingsSchema = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: required.regex(/^smtps?:\/\/./, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required.includes('@', 'must be an email address'),
  PHOTO_DIR: required,
  MAP_FILE: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(PORT_RULE).int().min(0).max(65_535).default(3000),
  TRUST_PROXY: z.union([z.stringbool(), z.string()]).default(false),
});

/** Reads the settings, or throws an error that names each one that is missing or wrong. */
export function readSettings(env: NodeJS.ProcessEnv): z.infer<typeof settingsSchema> {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  const faults = error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(`${faults.join('; ')}. See docs/server.md.`);
}
