import { z } from 'zod';
import { isLoopback } from './networkAddress';

const PORT_RULE = 'must be a whole number from 0 to 65535';

export const POSTGRES_URL = /^postgres(ql)?:\/\//;

const urlWith = (protocol: RegExp, example: string) =>
  z.string().regex(protocol, `must look like ${example}`).optional();

/** Trusting every address would let any client name its own, and so dodge the rate limits. */
function readTrustProxy(text: string): string | false {
  if (/^(false|0)$/i.test(text)) return false;
  return /^(true|1)$/i.test(text) ? 'loopback,linklocal,uniquelocal' : text;
}

const settingsSchema = z
  .object({
    PORT: z.coerce
      .number(PORT_RULE)
      .int(PORT_RULE)
      .min(0, PORT_RULE)
      .max(65_535, PORT_RULE)
      .default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: urlWith(POSTGRES_URL, 'postgres://user:password@host/database'),
    SMTP_URL: urlWith(/^smtps?:\/\//, 'smtps://user:password@host:465'),
    MAIL_FROM: z.string().default('Hockey Lineup Manager <no-reply@localhost>'),
    TRUST_PROXY: z.string().transform(readTrustProxy).default(false),
  })
  .transform((env) => ({
    port: env.PORT,
    host: env.HOST,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    trustProxy: env.TRUST_PROXY,
  }));

export type Settings = z.infer<typeof settingsSchema>;

/** Whether other machines are meant to reach the server, directly or through a proxy. */
export const isShared = ({ host, trustProxy }: Settings): boolean =>
  !isLoopback(host) || trustProxy !== false;

/** A blank variable counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (data) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}`).join('; '));
}
