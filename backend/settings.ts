import * as field from '@prumo/core/contracts/fields';
import pg from 'pg';
import * as z from 'zod';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[?::1\]?)$/;

const publicUrl = z
  .url({ protocol: /^https?$/ })
  .transform((text) => new URL(text))
  .refine(
    (url) => url.protocol === 'https:' || LOOPBACK.test(url.hostname),
    'Must be https, unless it is a loopback address',
  )
  .transform((url) => url.origin);

const withParameter = (url: string, parameter: string) =>
  `${url}${url.includes('?') ? '&' : '?'}${parameter}`;

/** The driver is asked, since it also takes the host, or a socket's folder, from `?host=` and `PGHOST`. */
function isLocalDatabase(url: string) {
  const { host } = new pg.Client(url);
  return host.startsWith('/') || LOOPBACK.test(host);
}

// Off this machine, both need TLS and a valid certificate, unless the address says what it wants.
const databaseUrl = z
  .string()
  .regex(/^postgres(ql)?:\/\//, 'Must be a postgres:// address')
  .transform((url) =>
    /[?&]ssl(mode)?=\w/.test(url) || isLocalDatabase(url)
      ? url
      : withParameter(url, 'sslmode=verify-full'),
  );

const smtpUrl = z
  .url({ protocol: /^smtps?$/ })
  .transform((url) =>
    /[?&](ignoreTLS=true|requireTLS=\w)/.test(url) || LOOPBACK.test(new URL(url).hostname)
      ? url
      : withParameter(url, 'requireTLS=true'),
  );

const appSecret = z
  .string()
  .refine(
    (secret) => secret.length >= 32 && new Set(secret).size >= 8 && !/^(.{1,15}?)\1+$/.test(secret),
    'Too weak. Use 32 or more random characters, such as the output of: openssl rand -base64 48',
  );

/** `BR 51 2027 000001-0` is written in the inspection files as its digits. */
const inpiNumber = z
  .string()
  .overwrite((text) => text.replace(/^\s*BR|[\s.-]/gi, ''))
  .regex(/^\d{1,17}$/, 'Must be the registration number, such as BR 51 2027 000001-0');

const taxId = z
  .string()
  .transform((text) => field.cnpj.or(field.cpf).safeParse(text).data)
  .pipe(z.string('Must be a valid CNPJ or CPF'));

const variables = z.object({
  DATABASE_URL: databaseUrl,
  APP_SECRET: appSecret,
  PUBLIC_URL: publicUrl,
  SMTP_URL: smtpUrl,
  MAIL_FROM: z.string().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  FILES_DIR: z.string().default('data/files'),
  /** A bucket to keep files in, in place of `FILES_DIR`. */
  S3_URL: z
    .url({ protocol: /^https?$/ })
    .overwrite((url) => url.replace(/\/$/, ''))
    .optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY: z.string().default(''),
  S3_SECRET_KEY: z.string().default(''),
  /** Unset, sign-up is open until the first company exists. */
  SIGN_UP: z.stringbool().optional(),
  /** Addresses or ranges, comma-separated, whose `X-Forwarded-For` is believed. */
  TRUST_PROXY: z.string().optional(),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  MAPBOX_TOKEN: z.string().startsWith('pk.', 'Must be a public token (pk.…)').optional(),
  INPI_NUMBER: inpiNumber.optional(),
  // The lengths are those of the AEJ's record 08.
  DEVELOPER_NAME: z.string().trim().min(1).max(150).optional(),
  DEVELOPER_TAX_ID: taxId.optional(),
  DEVELOPER_EMAIL: z.email().max(50).optional(),
  /** A PKCS#12 file (.p12 or .pfx). */
  CERTIFICATE_FILE: z.string().optional(),
  CERTIFICATE_PASSWORD: z.string().optional(),
});

const DEVELOPER = ['DEVELOPER_NAME', 'DEVELOPER_TAX_ID', 'DEVELOPER_EMAIL'] as const;

const schema = variables.superRefine((settings, issues) => {
  const requireWith = (given: keyof typeof settings, name: keyof typeof settings) => {
    if (!settings[given] || settings[name]) return;
    issues.addIssue({ code: 'custom', path: [name], message: `Required with ${given}` });
  };
  const given = DEVELOPER.find((name) => settings[name]);
  if (given) for (const name of DEVELOPER) requireWith(given, name);
  requireWith('S3_URL', 'S3_ACCESS_KEY');
  requireWith('S3_URL', 'S3_SECRET_KEY');
  requireWith('CERTIFICATE_PASSWORD', 'CERTIFICATE_FILE');
});

export type Settings = z.infer<typeof schema>;

/** Something that the operator must mend. It is shown without a stack trace. */
export class StartupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value !== '');
  const { data, error } = schema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
    throw new StartupError(problems.join('\n'));
  }
  return data;
}
