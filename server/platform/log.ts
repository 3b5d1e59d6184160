import type { FastifyRequest } from 'fastify';
import { destination, pino, type DestinationStream, type Logger } from 'pino';

/** We log none of these ourselves, but a library may quote one in an error's message. */
const SECRETS: [RegExp, string][] = [
  [/(?<=:\/\/)[^\s/"@]+@/g, '[credentials]@'],
  [/(?<![\w.+'\\-])[\w.+'-]{1,64}@[\w-]+(\.[\w-]+)+/g, '[e-mail]'],
  [/(?<=\/v\/)[\w-]+/g, '[link]'],
  [/(?<=[?&]\w{1,30}=)[^\s&"\\]+/g, '[value]'],
];

const withoutSecrets = (text: string) =>
  SECRETS.reduce((kept, [secret, mask]) => kept.replace(secret, mask), text);

/** An error's other fields stay out: a database's or a mail server's can hold the row or the recipient. */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { message: withoutSecrets(String(error)) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: withoutSecrets(error.message),
    stack: withoutSecrets(error.stack ?? ''),
    cause: error.cause && depth < 3 ? describeError(error.cause, depth + 1) : undefined,
  };
}

// A full disk under the log must not stop the server.
const standardOutput = () => destination({ sync: true, maxLength: 2 ** 20 }).on('error', () => undefined);

/** One JSON object a line. */
export function openLog(level: string, stream: DestinationStream = standardOutput()): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: {
        err: describeError,
        msg: (message) => withoutSecrets(String(message)),
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions?.url }),
      },
    },
    stream,
  );
}
