import * as z from 'zod';
import {DEFAULT_SMS_LIMITS} from './sms/limits';

const MIN_JWT_SECRET_LENGTH = 32;
// The job worker and a migration each hold one connection for as long as they run.
const MIN_POOL_SIZE = 3;

function createUrlSchema(protocol: RegExp, example: string): z.ZodURL {
  return z.url({protocol, error: `must be a URL such as ${example}`});
}

const addressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

function isAddressList(text: string): boolean {
  return text
    .split(',')
    .every(address => addressSchema.safeParse(address.trim()).success);
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(
      /^postgres(ql)?:\/\//,
      'must be a URL such as postgres://user:password@host:5432/counterfoil',
    ),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(MIN_POOL_SIZE).default(20),
  JWT_SECRET: z
    .string()
    .min(
      MIN_JWT_SECRET_LENGTH,
      `must have at least ${MIN_JWT_SECRET_LENGTH} characters`,
    ),
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp://127.0.0.1:2525'),
  MAIL_FROM: z.string(),
  SMS_GATEWAY_URL: createUrlSchema(
    /^https?$/,
    'http://host:13013/cgi-bin/sendsms?username=name&password=secret',
  ).optional(),
  SMS_DAILY_LIMIT: z.coerce
    .number()
    .int()
    .min(0)
    .default(DEFAULT_SMS_LIMITS.dailySegmentLimit),
  SMS_ALLOWED_COUNTRIES: z
    .string()
    .regex(/^[A-Z]{2}(,[A-Z]{2})*$/, 'must be country codes such as IN,LK')
    .transform(text => text.split(','))
    .default(DEFAULT_SMS_LIMITS.allowedCountries),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: createUrlSchema(/^https?$/, 'https://shop.example').optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      isAddressList,
      'must be addresses or CIDR ranges such as 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  SIGN_IN_LIMIT_PER_ADDRESS: z.coerce.number().int().min(1).default(600),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});

export type Environment = z.infer<typeof environmentSchema>;

/** Throws an error that names each missing or invalid variable. An empty variable counts as missing. */
export function parseEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const result = environmentSchema.safeParse(
    Object.fromEntries(Object.entries(variables).filter(([, value]) => value)),
  );
  if (result.success) {
    return result.data;
  }
  const messages = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return variables[name] ? `${name}: ${message}` : `${name} is required`;
  });
  throw new Error(messages.join('; '));
}
