import { pick, type Random } from '../../../server/testing/random';
import type { TestServer } from '../../../server/testing/test-server';

export const SERVER_URL = 'https://workshop.test';

interface Answer {
  status: number;
  body: string;
  headers: Record<string, unknown>;
}

interface Packet {
  url: string;
  init: RequestInit;
  /** Set once the server has run the request, while the answer is on its way back. */
  answer?: Answer;
  arrive(answer: Answer): void;
  fail(): void;
}

const foreign = (status: number): Answer => ({ status, body: '<h1>Guest Wi-Fi</h1>', headers: {} });

/** Holds every request and answer until it is told to move one, so that a seed decides their order and their fate. */
export function createNetwork(server: TestServer, random: Random) {
  const inFlight: Packet[] = [];

  const ours = (status: number): Answer => ({
    status,
    body: JSON.stringify({ error: { code: 'unavailable', message: 'Try again in a moment.' } }),
    headers: { 'x-server-time': server.clock.now() },
  });

  async function serve({ url, init: { method, headers, body } }: Packet): Promise<Answer> {
    const answer = await server.app.inject({ method, url: url.slice(SERVER_URL.length), headers, body });
    if (answer.statusCode >= 500) throw new Error(`${method} ${url} failed: ${answer.body}`);
    return { status: answer.statusCode, body: answer.body, headers: answer.headers };
  }

  async function carry(packet: Packet) {
    if (packet.answer) packet.arrive(packet.answer);
    else inFlight.push({ ...packet, answer: await serve(packet) });
  }

  /** Each can befall a request or its answer. */
  const mishaps = [
    (packet: Packet) => packet.fail(),
    function vanish() {},
    (packet: Packet) => packet.arrive(foreign(pick(random, [200, 403, 404, 502]))),
    (packet: Packet) => packet.arrive(ours(pick(random, [408, 429, 500, 503]))),
    function repeat(packet: Packet) {
      inFlight.push(packet, { ...packet, answer: undefined, arrive() {}, fail() {} });
    },
  ];

  return {
    /** A request that times out stays in flight, and may still reach the server after its retry. */
    send: (url: string, init: RequestInit) =>
      new Promise((resolve, reject) => {
        const fail = () => reject(new TypeError('Network request failed'));
        init.signal?.addEventListener('abort', fail);
        const arrive = ({ status, body, headers }: Answer) =>
          resolve({ status, text: async () => body, headers: { get: (name: string) => headers[name] } });
        inFlight.push({ url, init, arrive, fail });
      }),

    isIdle: () => inFlight.length === 0,

    async moveOne(mishapRate: number) {
      const [packet] = inFlight.splice(Math.floor(random() * inFlight.length), 1);
      if (random() < mishapRate) pick(random, mishaps)(packet);
      else await carry(packet);
    },
  };
}

export type Network = ReturnType<typeof createNetwork>;
