import { isDeepStrictEqual } from 'node:util';
import { api } from '@workshop/core/api';
import { paramNames, roles } from '@workshop/core/api/route';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startSession } from '../../../server/features/auth/sessions';
import { openDealership, recordsOf } from '../../../server/testing/access/dealership';
import { fillIn, send } from '../../../server/testing/access/requests';
import { accessTable } from '../../../server/testing/access/table';
import { startTestServer } from '../../../server/testing/test-server';
import { openWatcher } from '../../testing/watching';

const rowOf = ({ method, path }) => accessTable[`${method} ${path}`];

/** Screens poll for these: the DMS changes the first two by merely calling, and nobody hears of a colleague's jobs. */
const POLLED = ['getPlannerStatus', 'listImportFormats', 'listColleagueJobs'];
/** Anything on the machine changes these, so they are read when their screen opens. */
const MEASURED = ['getDiskUse'];
/** Asking for these would itself send the report or confirm it, ahead of the write. */
const NEEDS_ITS_OWN_STATE = ['getAuthorityRecord'];
/** These end the session or its user, or are no write. */
const NOT_WATCHED = /^GET|\/auth\/|\/me\b|\/voice\/|\/reads/;

const reads = Object.entries(api).filter(
  ([name, route]) =>
    route.method === 'GET' && route.access !== 'public' && ![...POLLED, ...MEASURED].includes(name),
);
const writes = Object.entries(accessTable).filter(([route]) => !NOT_WATCHED.test(route));

async function keyOf(name, route, records) {
  const { params = [], query } = await fillIn(rowOf(route), records);
  return [
    name,
    { params: Object.fromEntries(paramNames(route.path).map((param, at) => [param, params[at]])), query },
  ];
}

/** Every read of one role, open in the app. */
async function watchAs(server, grant, keys) {
  const watcher = await openWatcher(server.url, grant, { now: server.clock.now });
  onTestFinished(watcher.session.close);
  const own = keys.filter(([name]) => api[name].access.includes(grant.user.role));
  const call = server.callWith(async () => ({ authorization: `Bearer ${grant.accessToken}` }));
  // The stored profile is fetched only once the socket has connected.
  await expect.poll(() => watcher.sees(['getProfile', {}]), { interval: 5 }).toBeDefined();
  own.forEach(watcher.show);
  await expect.poll(watcher.isIdle, { interval: 5 }).toBe(true);
  const { queries } = watcher.session.snapshots;
  const shown = (key) => queries.getQueryState(key).error?.code ?? watcher.sees(key);
  return async function behind() {
    const fresh = await Promise.all(own.map((key) => call(...key).catch(({ code }) => code)));
    return own
      .filter((key, at) => !isDeepStrictEqual(shown(key), fresh[at]))
      .map(([name]) => `${grant.user.role} ${name}`);
  };
}

const server = await startTestServer({ seed: 'none' });
afterAll(server.close);
let dealerships = 0;

test.for(writes)("after %s, each open client's reads equal fresh ones", async ([route, row]) => {
  const dealership = await openDealership(server, `Own${++dealerships}`);
  const records = recordsOf(dealership);
  const hasRecord = JSON.stringify(row).includes('$confirmedReport');
  const keys = [];
  for (const [name, read] of reads) {
    if (hasRecord || !NEEDS_ITS_OWN_STATE.includes(name)) keys.push(await keyOf(name, read, records));
  }
  const request = await fillIn(row, records);
  const grants = await Promise.all(
    roles.map((role) => startSession(server.services, dealership.userIds[role])),
  );
  const watchers = await Promise.all(grants.map((grant) => watchAs(server, grant, keys)));

  const answer = await send(
    server,
    route,
    request,
    row.who === 'anyone' ? {} : dealership.headersOf(row.who[0]),
  );

  expect(answer.statusCode, answer.body).toBe(row.status ?? 200);
  const behind = async () => (await Promise.all(watchers.map((watcher) => watcher()))).flat();
  await expect.poll(behind, { interval: 40 }).toEqual([]);
});
