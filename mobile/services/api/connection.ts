import { NoAnswer, readAnswer, Refusal, type Answer } from '@workshop/core/api/answer';
import { SERVER_TIME_HEADER } from '@workshop/core/api/route';
import { SECOND } from '@workshop/core/time/calendar';
import { createStore } from 'zustand/vanilla';
import { backoff } from './backoff';
import type { Device } from '../device/device';

export interface TimedAnswer extends Answer {
  /** The value of `SERVER_TIME_HEADER`. */
  serverTime: string | null | undefined;
  etag?: string | null;
}

export interface HttpRequest {
  method: string;
  headers?: Record<string, string>;
  body?: RequestInit['body'];
  timeout?: number;
}

const USUAL_TIMEOUT = 15 * SECOND;
const PROBE_TIMEOUT = 4 * SECOND;
const LONGEST_PROBE_GAP = 5 * SECOND;
const TOO_LARGE_FOR_PROXY =
  "This file is larger than the server's proxy allows. Send a smaller one, or ask for its limit to be raised.";

export const clockOffsetPreference = (serverUrl: string) => `clockOffset ${serverUrl}`;

/** The line to one server: whether it answers, and how far its clock is from the phone's. */
export class Connection {
  readonly state;
  private probeTimer?: ReturnType<typeof setTimeout>;
  private failedProbes = 0;
  private closed = false;

  constructor(
    private readonly device: Device,
    readonly serverUrl: string,
    clockOffset?: number,
  ) {
    this.state = createStore(() => ({ online: true, clockOffset }));
  }

  serverNow = () => this.device.now() + (this.state.getState().clockOffset ?? 0);

  async send(path: string, { timeout = USUAL_TIMEOUT, ...init }: HttpRequest): Promise<TimedAnswer> {
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeout);
    try {
      const response = await this.device.fetch(this.serverUrl + path, { ...init, signal: abort.signal });
      return {
        status: response.status,
        body: await response.text(),
        serverTime: response.headers.get(SERVER_TIME_HEADER),
        etag: response.headers.get('etag'),
      };
    } finally {
      clearTimeout(timer);
    }
  }

  /** Makes one request by any means, learns from how it went, and returns the answer's value. */
  async exchange(request: () => Promise<TimedAnswer>): Promise<unknown> {
    const askedAt = this.device.now();
    const answer = await request().catch((cause: unknown) => this.lost(cause));
    const serverTime = Number(answer.serverTime);
    // A proxy says this for the server, and would say it again at every try.
    if (!serverTime && answer.status === 413) throw new Refusal(413, 'too_large', TOO_LARGE_FOR_PROXY);
    if (!serverTime) this.lost();
    this.reached(serverTime - this.device.now(), serverTime - askedAt);
    return readAnswer(answer);
  }

  /** Asks now whether the server answers, for when the network has changed or the app has come back. */
  probe = async () => {
    await this.exchange(() => this.send('/health', { method: 'GET', timeout: PROBE_TIMEOUT })).catch(
      () => undefined,
    );
  };

  close() {
    this.closed = true;
    clearTimeout(this.probeTimer);
  }

  /** One exchange only bounds the offset. Moving it no further than it must go keeps a slow answer from jolting the countdown. */
  private reached(leastOffset: number, greatestOffset: number) {
    const known = this.state.getState();
    const clockOffset = Math.max(Math.min(known.clockOffset ?? 0, greatestOffset), leastOffset);
    this.failedProbes = 0;
    clearTimeout(this.probeTimer);
    if (clockOffset !== known.clockOffset) {
      this.device.store.setPreference(clockOffsetPreference(this.serverUrl), clockOffset).catch(console.warn);
    }
    if (!known.online || clockOffset !== known.clockOffset)
      this.state.setState({ online: true, clockOffset });
  }

  private lost(cause?: unknown): never {
    if (this.state.getState().online) this.state.setState({ online: false });
    clearTimeout(this.probeTimer);
    if (!this.closed)
      this.probeTimer = setTimeout(this.probe, backoff(++this.failedProbes, LONGEST_PROBE_GAP));
    throw new NoAnswer({ cause });
  }
}
