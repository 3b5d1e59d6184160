import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { api, type Call, type RouteName } from '@workshop/core/api';
import type { Grant } from '@workshop/core/api/accounts';
import { readAnswer } from '@workshop/core/api/answer';
import { urlPath, type AnyInput } from '@workshop/core/api/route';
import { demoAccount, type DemoName } from '../demo/accounts';
import { features } from '../features';
import { startSession } from '../features/auth/sessions';
import { buildApp } from '../platform/http/app';
import { readSettings } from '../platform/settings';
import { openSeededSite, type Seed } from './seeded-site';
import { createTestDatabase } from './test-database';
import { testStoreSettings } from './test-store';
import { todaysJob } from './todays-job';

export interface TestServerOptions {
  seed?: Seed;
  /** Where the clock starts. It stands still until it is moved, unless `ticking`. */
  time?: number;
  ticking?: boolean;
  env?: NodeJS.ProcessEnv;
  webRoot?: string;
}

function movableClock(start: number) {
  let ticking = false;
  const elapsed = () => (ticking ? Date.now() : 0);
  let offset = start - elapsed();
  return {
    now: () => elapsed() + offset,
    advance: (milliseconds: number) => void (offset += milliseconds),
    set: (time: number) => void (offset = time - elapsed()),
    setTicking(value: boolean) {
      offset += elapsed();
      ticking = value;
      offset -= elapsed();
    },
  };
}

/** The real routes on an in-memory SQLite database and a folder, or on PostgreSQL and S3 under `npm run test:cluster`. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { seed = 'jobs', time = Date.parse('2027-02-03T09:00:00Z'), ticking = false, env, webRoot } = options;
  const clock = movableClock(time);
  const dataDir = await mkdtemp(path.join(tmpdir(), 'workshop-test-'));
  const settings = readSettings({
    DATA_DIR: dataDir,
    DATABASE_URL: await createTestDatabase(),
    ...testStoreSettings(),
    LOG_LEVEL: 'error',
    // The clock may stand still, so a minute's allowance has to last the whole test.
    RATE_LIMIT: '1000000',
    ...env,
  });
  const services = await openSeededSite(settings, clock.now, seed, time);
  clock.setTicking(ticking);
  const app = await buildApp(services, features, webRoot);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  const callWith = (headers: () => Promise<Record<string, string>>) =>
    (async (name: RouteName, input: AnyInput = {}) => {
      const { method, path } = api[name];
      const answer = await app.inject({
        method,
        url: urlPath(path, input),
        body: input.body,
        headers: await headers(),
      });
      return readAnswer({ status: answer.statusCode, body: answer.body });
    }) as Call;

  /** A device that stays signed in as the clock moves. */
  async function signInByEmail(email: string) {
    const { id } = await services.db
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirstOrThrow();
    let grant: Grant = await startSession(services, id);
    let grantedAt = clock.now();
    const headers = async () => {
      if (Math.abs(clock.now() - grantedAt) > 30 * 60_000)
        [grant, grantedAt] = [await startSession(services, id), clock.now()];
      return { authorization: `Bearer ${grant.accessToken}` };
    };
    const call = callWith(headers);
    return { ...grant, call, headers, job: (plannerRef: string) => todaysJob(call, plannerRef) };
  }

  async function close() {
    // A download that is just ending would hold its connection open until the keep-alive timeout.
    app.server.closeAllConnections();
    await app.close();
    await services.close();
    await rm(dataDir, { recursive: true, force: true });
  }

  return {
    app,
    url,
    services,
    db: services.db,
    clock,
    signIn: (name: DemoName) => signInByEmail(demoAccount(name).email),
    signInByEmail,
    callWith,
    call: callWith(async () => ({})),
    close,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestDevice = Awaited<ReturnType<TestServer['signIn']>>;
