import type { RouteName } from '@workshop/core/api';
import { readAnswer } from '@workshop/core/api/answer';
import { MOST_READS, tagIn, type CheckedRead, type HeldRead } from '@workshop/core/api/reads';
import { urlPath, type AnyInput } from '@workshop/core/api/route';
import { applyDifference } from '@workshop/core/text/difference';
import type { ApiClient } from './client';
import { routes } from './routes';

/** An answer, with the server's name for it and its exact text, from which the next can be made. */
export interface Reading<Value = unknown> {
  value: Value;
  tag: string;
  text: string;
}

export async function readWhole(client: ApiClient, name: RouteName, input: AnyInput): Promise<Reading> {
  let version = { tag: '', text: '' };
  const value = await client.exchange(async (headers) => {
    const answer = await client.connection.send(urlPath(routes[name].path, input), {
      method: 'GET',
      headers,
    });
    version = { tag: tagIn(answer.etag), text: answer.body };
    return answer;
  });
  return { value, ...version };
}

const asText = (query: Record<string, unknown>) =>
  Object.fromEntries(
    Object.entries(query).flatMap(([name, value]) => (value === undefined ? [] : [[name, String(value)]])),
  );

/** Brings held answers up to date. Those that are asked for at the same moment share a request. */
export function createRereader(client: ApiClient) {
  let gathering: { reads: HeldRead[]; answers: Promise<CheckedRead[]> } | undefined;

  async function check(read: HeldRead) {
    if (!gathering || gathering.reads.length === MOST_READS) {
      const reads: HeldRead[] = [];
      const answers = Promise.resolve().then(() => {
        gathering = undefined;
        return client.call('checkReads', { body: { reads } });
      });
      gathering = { reads, answers };
    }
    const place = gathering.reads.push(read) - 1;
    return (await gathering.answers)[place] as CheckedRead;
  }

  return async (route: RouteName, { params, query }: AnyInput, held: Reading): Promise<Reading> => {
    const answer = await check({ route, params, query: query && asText(query), tag: held.tag });
    const { status, tag = '', body = '', difference } = answer;
    if (status === 304) return held;
    const text = difference ? applyDifference(held.text, difference) : body;
    return { value: readAnswer({ status, body: text }), tag, text };
  };
}
