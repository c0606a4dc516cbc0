import {resolve} from 'node:path';
import {z} from 'zod';

export const DEFAULT_ENGINE_FILE = resolve(
  __dirname,
  '../speech/weights/checker.onnx',
);

export interface Settings {
  databaseUrl: string;
  uploadDir: string;
  host: string;
  port: number;
  engineFile: string;
  /** The proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
}

const DATABASE =
  "must be PostgreSQL's address, such as postgres://user:password@localhost/masma";
const PORT = 'must be a number from 0 to 65535';

const PROXIES =
  "must be the proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8";

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
]);
const proxies = z
  .string()
  .transform(list => list.split(/[\s,]+/).filter(Boolean))
  .refine(list => z.array(proxy).safeParse(list).success, PROXIES);

const schema = z.object({
  DATABASE_URL: z.string(DATABASE).regex(/^postgres(ql)?:\/\//, DATABASE),
  UPLOAD_DIR: z.string('must name the folder for audio'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT)
    .int(PORT)
    .min(0, PORT)
    .max(65535, PORT)
    .default(8080),
  ENGINE_FILE: z.string().default(DEFAULT_ENGINE_FILE),
  TRUST_PROXY: proxies.optional(),
});

/** Throws an error that names each variable that is missing or wrong. */
export function readSettings(
  env: Record<string, string | undefined>,
): Settings {
  const given = Object.keys(schema.shape).map(name => [
    name,
    env[name]?.trim() || undefined,
  ]);
  const {data, error} = schema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new Error(
      error.issues
        .map(({path, message}) => `${path.join()} ${message}.`)
        .join('\n'),
    );
  }
  return {
    databaseUrl: data.DATABASE_URL,
    uploadDir: resolve(data.UPLOAD_DIR),
    host: data.HOST,
    port: data.PORT,
    engineFile: resolve(data.ENGINE_FILE),
    trustProxy: data.TRUST_PROXY,
  };
}
