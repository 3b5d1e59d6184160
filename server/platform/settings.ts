import path from 'node:path';
import { z } from 'zod';

const environment = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().optional(),
  PLANNER_DIR: z.string().optional(),
  BACKUP_DIR: z.string().optional(),
  BACKUPS_KEPT: z.coerce.number().int().min(0).default(7),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUSTED_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], "Give the proxy's IP address or range")),
    )
    .optional(),
  RATE_LIMIT: z.coerce.number().int().min(100).default(1200),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().optional(),
  S3_ENDPOINT: z.url().optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  SPEECH_MODEL_DIR: z.string().default('/usr/share/pocketsphinx/model/en-us/en-us'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

/** Half of a group would quietly mean no encryption, or media on the wrong disk. */
const SET_TOGETHER = [
  ['TLS_CERT', 'TLS_KEY'],
  ['S3_ENDPOINT', 'S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
];

export function readSettings(variables: NodeJS.ProcessEnv, defaultDataDir = 'data/site') {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const parsed = environment.safeParse(given);
  if (!parsed.success) throw new Error(`A setting is wrong.\n${z.prettifyError(parsed.error)}`);
  for (const group of SET_TOGETHER) {
    const [present] = group.filter((name) => name in given);
    const absent = group.filter((name) => !(name in given));
    if (present && absent.length > 0)
      throw new Error(`${present} is set, so set ${absent.join(' and ')} too.`);
  }
  const env = parsed.data;
  return {
    port: env.PORT,
    host: env.HOST,
    dataDir: path.resolve(env.DATA_DIR ?? defaultDataDir),
    plannerDir: path.resolve(env.PLANNER_DIR ?? path.join(env.DATA_DIR ?? defaultDataDir, 'planner')),
    backups: {
      folder: path.resolve(env.BACKUP_DIR ?? path.join(env.DATA_DIR ?? defaultDataDir, 'backups')),
      kept: env.BACKUPS_KEPT,
    },
    publicUrl: env.PUBLIC_URL?.replace(/\/+$/, ''),
    databaseUrl: env.DATABASE_URL,
    tls: env.TLS_CERT && env.TLS_KEY ? { certFile: env.TLS_CERT, keyFile: env.TLS_KEY } : undefined,
    trustedProxy: env.TRUSTED_PROXY,
    rateLimit: env.RATE_LIMIT,
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM,
    s3:
      env.S3_ENDPOINT && env.S3_BUCKET
        ? {
            endpoint: env.S3_ENDPOINT,
            bucket: env.S3_BUCKET,
            region: env.S3_REGION,
            accessKeyId: env.S3_ACCESS_KEY_ID,
            secretAccessKey: env.S3_SECRET_ACCESS_KEY,
          }
        : undefined,
    speechModelDir: path.resolve(env.SPEECH_MODEL_DIR),
    logLevel: env.LOG_LEVEL,
  };
}

export type Settings = ReturnType<typeof readSettings>;

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|::1|\[::1\])$/i.test(host);

/** Why these settings would send a real dealership's data unencrypted, if they would. */
export function transportProblem({ host, tls, trustedProxy, publicUrl }: Settings): string | undefined {
  if (!isLoopback(host) && !tls && !trustedProxy) {
    return (
      `HOST=${host} can be reached from the network, so it needs HTTPS. Set TLS_CERT and TLS_KEY, ` +
      'or set TRUSTED_PROXY to the address of the HTTPS proxy in front of this server.'
    );
  }
  const onlyLocal =
    isLoopback(host) && !trustedProxy && (!publicUrl || isLoopback(new URL(publicUrl).hostname));
  if (!onlyLocal && !/^https:/i.test(publicUrl ?? '')) {
    return 'Set PUBLIC_URL to the https:// address that phones and customers use.';
  }
  return undefined;
}
