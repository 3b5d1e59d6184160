import type { Call, RouteName } from '@workshop/core/api';
import type { Grant } from '@workshop/core/api/accounts';
import { Refusal } from '@workshop/core/api/answer';
import { urlPath, type AnyInput } from '@workshop/core/api/route';
import { MINUTE } from '@workshop/core/time/calendar';
import type { Connection, HttpRequest, TimedAnswer } from './connection';
import { routes } from './routes';

function sendJson(
  connection: Connection,
  name: RouteName,
  input: AnyInput,
  headers: Record<string, string> = {},
) {
  const { method, path } = routes[name];
  const json = input.body && {
    headers: { ...headers, 'content-type': 'application/json' },
    body: JSON.stringify(input.body),
  };
  return connection.send(urlPath(path, input), { method, headers, ...json });
}

/** Calls a public route, such as signing in. */
export const publicCall = (connection: Connection) =>
  ((name: RouteName, input: AnyInput = {}) =>
    connection.exchange(() => sendJson(connection, name, input))) as Call;

const isSignedOut = (error: unknown) => error instanceof Refusal && error.status === 401;

/** A refused token that is older than this may just have run out, as when the phone slept before its retry. */
const FRESH_FOR = 10 * MINUTE;

interface TokenEvents {
  renewed(grant: Grant): Promise<void>;
  expired(): void;
}

/** Calls the server as one user. A 401 gets one refresh, and after that the user must sign in again. */
export class ApiClient {
  private renewing?: Promise<void>;
  private renewedAt = -Infinity;

  constructor(
    readonly connection: Connection,
    private grant: Grant,
    private readonly events: TokenEvents,
  ) {}

  get accessToken() {
    return this.grant.accessToken;
  }

  call = ((name: RouteName, input: AnyInput = {}) =>
    this.exchange((headers) => sendJson(this.connection, name, input, headers))) as Call;

  /** For a request whose body is not JSON. */
  send = (path: string, request: HttpRequest) =>
    this.exchange((headers) =>
      this.connection.send(path, { ...request, headers: { ...request.headers, ...headers } }),
    );

  /** For a request that `fetch` cannot make, such as an upload from disk. It may be made again. */
  async exchange(request: (headers: { authorization: string }) => Promise<TimedAnswer>): Promise<unknown> {
    const usedToken = this.accessToken;
    try {
      return await this.connection.exchange(() => request({ authorization: `Bearer ${usedToken}` }));
    } catch (error) {
      if (!isSignedOut(error)) throw error;
      if (this.accessToken !== usedToken) return this.exchange(request);
      if (Math.abs(this.connection.serverNow() - this.renewedAt) < FRESH_FOR) {
        this.events.expired();
        throw error;
      }
    }
    await (this.renewing ??= this.renew().finally(() => (this.renewing = undefined)));
    return this.exchange(request);
  }

  private async renew() {
    try {
      const body = { refreshToken: this.grant.refreshToken };
      this.grant = await publicCall(this.connection)('refreshToken', { body });
      this.renewedAt = this.connection.serverNow();
    } catch (error) {
      if (isSignedOut(error)) this.events.expired();
      throw error;
    }
    await this.events.renewed(this.grant);
  }
}
