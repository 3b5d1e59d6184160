import { errorBody } from './fields';

/** Our server understood the request and said no. The message is fit to show. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Whether asking again would get the same refusal. */
export const isFinal = (error: unknown): error is Refusal =>
  error instanceof Refusal &&
  error.status >= 400 &&
  error.status < 500 &&
  ![401, 408, 429].includes(error.status);

/** Nothing that was sure to be our server answered: a timeout, no signal, or a Wi-Fi portal. */
export class NoAnswer extends Error {
  constructor(options?: ErrorOptions) {
    super("Can't reach the server. Check your connection and try again.", options);
  }
}

export interface Answer {
  status: number;
  body: string;
}

/** The value in one of our server's answers, or else its refusal, thrown. */
export function readAnswer({ status, body }: Answer): unknown {
  let value: unknown;
  try {
    value = JSON.parse(body);
  } catch (cause) {
    throw new NoAnswer({ cause });
  }
  if (status < 300) return value;
  const refusal = errorBody.safeParse(value);
  if (!refusal.success) throw new NoAnswer();
  const { code, message, fields } = refusal.data.error;
  throw new Refusal(status, code, message, fields);
}

/** The refusal of a repeat that comes after its first answer has been pruned. The action stands. */
export const ALREADY_APPLIED = 'already_applied';
