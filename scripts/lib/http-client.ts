import { api, type Call, type RouteName } from '@workshop/core/api';
import { readAnswer } from '@workshop/core/api/answer';
import { urlPath, type AnyInput } from '@workshop/core/api/route';
import { DEMO_PASSWORD, demoAccount, type DemoName } from '../../server/demo/accounts.ts';
import { todaysJob } from '../../server/testing/todays-job.ts';

/** The typed API over real HTTP, for a server in another process. */
export const callOver = (origin: string, headers: Record<string, string> = {}) =>
  (async (name: RouteName, input: AnyInput = {}) => {
    const { method, path } = api[name];
    const answer = await fetch(origin + urlPath(path, input), {
      method,
      headers: { ...headers, 'content-type': 'application/json' },
      body: input.body && JSON.stringify(input.body),
    });
    return readAnswer({ status: answer.status, body: await answer.text() });
  }) as Call;

export async function signInOver(origin: string, name: DemoName) {
  const body = { email: demoAccount(name).email, password: DEMO_PASSWORD };
  const grant = await callOver(origin)('signIn', { body });
  const headers = { authorization: `Bearer ${grant.accessToken}` };
  const call = callOver(origin, headers);
  return { ...grant, headers, call, job: (plannerRef: string) => todaysJob(call, plannerRef) };
}
