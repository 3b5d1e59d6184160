import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { api } from '@workshop/core/api';
import { makesStale } from '@workshop/core/api/route';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { members, openDealership, recordsOf } from './testing/access/dealership';
import { anyValue, fromSchema } from './testing/access/from-schema';
import { fillIn, guard, recordNames, send } from './testing/access/requests';
import { accessTable } from './testing/access/table';
import { startTestServer } from './testing/test-server';

const rows = Object.entries(accessTable);
const UNCHANGED = { gone: [], new: [] };
const LONG = { timeout: 600_000 };

async function emptyServer() {
  const server = await startTestServer({ seed: 'none' });
  onTestFinished(server.close);
  return server;
}

/** A dealership with one record of each kind, which nobody else may see or touch, and its neighbour on the server. */
async function neighbours() {
  const server = await emptyServer();
  const [guarded, neighbour] = [await openDealership(server, 'Secret'), await openDealership(server, 'Nosy')];
  const records = recordsOf(guarded);
  const names = new Set(['photo', ...rows.flatMap(([, row]) => recordNames(row))]);
  for (const name of names) await records(name);
  return { server, guarded, neighbour, records, names: [...names], watch: await guard(guarded) };
}

/** The only controller may not delete their account. */
const allowedStatus = (route, { status = 200 }, member) =>
  route === 'DELETE /me' && member === 'controller' ? 409 : status;
const refusedStatus = ({ who }, member) => (member === 'planner' || who.includes('planner') ? 401 : 403);

test('every route has a row in the access table', async () => {
  const routes = [];
  const collect = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', collect);
  await emptyServer().finally(() => unsubscribe('fastify.initialization', collect));

  expect(routes.filter((route) => !route.startsWith('HEAD')).sort()).toEqual(Object.keys(accessTable).sort());
});

test('each route serves those whom the table names', LONG, async () => {
  const server = await emptyServer();
  const dealership = await openDealership(server, 'Own');
  for (const [route, row] of rows) {
    for (const member of row.who === 'anyone' ? ['signed out'] : row.who) {
      const request = await fillIn(row, recordsOf(dealership));
      const answer = await send(
        server,
        route,
        request,
        row.who === 'anyone' ? {} : dealership.headersOf(member),
      );
      expect
        .soft(answer.statusCode, `${route} as ${member}: ${answer.body.slice(0, 200)}`)
        .toBe(allowedStatus(route, row, member));
    }
    if (route === 'POST /auth/logout') await dealership.signInAll();
  }
});

test(
  'each route refuses other roles and the signed out, and shows another dealership nothing',
  LONG,
  async () => {
    const { server, guarded, neighbour, records, watch } = await neighbours();
    for (const [route, row] of rows.filter(([, { who }]) => who !== 'anyone')) {
      const check = async (caller, headers, status) => {
        const request = await fillIn(row, records);
        const answer = await send(server, route, request, headers);
        expect
          .soft([answer.statusCode, watch.leaks(request, answer.body)], `${route} as ${caller}`)
          .toEqual([status, []]);
      };
      await check('signed out', {}, 401);
      for (const member of members) {
        if (row.who.includes(member)) {
          const status =
            row.foreign ?? (recordNames(row).length > 0 ? 404 : allowedStatus(route, row, member));
          await check(`another dealership's ${member}`, neighbour.headersOf(member), status);
        } else {
          await check(member, guarded.headersOf(member), refusedStatus(row, member));
        }
      }
      if (route === 'POST /auth/logout') await neighbour.signInAll();
    }
    expect(await watch.changes()).toEqual(UNCHANGED);
  },
);

test('a client id that another dealership has used neither shows nor changes its record', LONG, async () => {
  const server = await emptyServer();
  const [guarded, neighbour] = [await openDealership(server, 'Secret'), await openDealership(server, 'Nosy')];
  const creating = rows.filter(([, { body, form }]) => (body ?? form)?.id === '$new');
  const repeats = [];
  for (const [route, row] of creating) {
    const first = await fillIn(row, recordsOf(guarded));
    await send(server, route, first, guarded.headersOf(row.who[0]));
    const repeat = await fillIn(row, recordsOf(neighbour));
    (repeat.body ?? repeat.form).id = (first.body ?? first.form).id;
    repeats.push([route, repeat]);
  }
  const watch = await guard(guarded);

  for (const [route, repeat] of repeats) {
    const answer = await send(server, route, repeat, neighbour.headersOf(repeat.who[0]));
    expect.soft([answer.statusCode >= 500, watch.leaks(repeat, answer.body)], route).toEqual([false, []]);
  }
  expect(await watch.changes()).toEqual(UNCHANGED);
});

test('a write that names an aspect changes no read of another', LONG, async () => {
  const server = await emptyServer();
  const dealership = await openDealership(server, 'Own');
  const routes = Object.values(api).filter(({ aspect }) => aspect);
  for (const write of routes.filter(({ method }) => method !== 'GET')) {
    const records = recordsOf(dealership);
    const prepare = async ({ method, path }) => {
      const request = await fillIn(accessTable[`${method} ${path}`], records);
      return async () =>
        (await send(server, `${method} ${path}`, request, dealership.headersOf(request.who[0]))).body;
    };
    await records('link');
    const change = await prepare(write);
    const others = routes.filter(
      (read) => read.method === 'GET' && !makesStale({ topic: 'job', ...write }, read),
    );
    const reads = await Promise.all(others.map(prepare));
    const readAll = () => Promise.all(reads.map((read) => read()));
    const before = await readAll();

    expect(await change()).not.toContain('"error"');
    expect(await readAll(), write.path).toEqual(before);
  }
});

/** The row's own request with one or two of its fields generated from the route's schema, valid or not. */
function variations(request, operation, ids) {
  const queryFields = (operation.parameters ?? []).filter((field) => field.in === 'query');
  const bodySchema = Object.values(operation.requestBody?.content ?? {})[0]?.schema;
  const fields = [
    ...(request.params ?? []).map((_, index) => ['params', index, { type: 'string' }]),
    ...queryFields.map(({ name, schema }) => ['query', name, schema]),
    ...Object.entries(bodySchema?.properties ?? {}).map((field) => [
      request.form ? 'form' : 'body',
      ...field,
    ]),
    ...(Array.isArray(request.body) ? Object.keys(request.body[0]).map((name) => ['row', name, {}]) : []),
  ];
  const edits = fields.map(([part, name, schema]) =>
    fc
      .oneof(
        { arbitrary: fromSchema(String(name), schema, ids), weight: 4 },
        { arbitrary: anyValue, weight: 1 },
      )
      .map((value) => (varied) => {
        const target = part === 'row' ? varied.body[0] : (varied[part] ??= {});
        target[name] =
          ['body', 'row'].includes(part) || typeof value === 'string' ? value : JSON.stringify(value);
      }),
  );
  return {
    count: fields.length,
    edits: edits.length > 0 && fc.array(fc.oneof(...edits), { minLength: 1, maxLength: 2 }),
  };
}

test('generated requests, valid or not, never get a 5xx or cross a dealership', LONG, async () => {
  const perField = Number(process.env.REQUESTS_PER_FIELD ?? 4);
  const { server, neighbour, records, names, watch } = await neighbours();
  const { paths } = server.app.swagger();
  // A link or a token is a right in itself, so the neighbour is not given those.
  const known = names.filter((name) => !['link', 'pass', 'refreshToken', 'email'].includes(name));

  for (const [index, [route, row]] of rows.entries()) {
    const [method, pattern] = route.split(' ');
    const operation = paths[pattern.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()] ?? {};
    const own = recordsOf(neighbour);
    const headers = row.who === 'anyone' ? {} : neighbour.headersOf(row.who[0]);
    const check = async (request) => {
      const answer = await send(server, route, request, headers);
      const outcome = { failed: answer.statusCode >= 500, leaks: watch.leaks(request, answer.body) };
      expect
        .soft(outcome, `${route} ${JSON.stringify(request).slice(0, 600)}`)
        .toEqual({ failed: false, leaks: [] });
    };

    // The neighbour's own request, with each of its records in turn swapped for the guarded dealership's.
    const swappable = recordNames(row).filter((name) => known.includes(name));
    for (const swapped of swappable) {
      await check(await fillIn(row, (name) => (name === swapped ? records(name) : own(name))));
    }
    const real = await Promise.all(swappable.flatMap((name) => [own(name), records(name)]));
    const ids = fc.constantFrom('none', ...real.filter((value) => !value.startsWith('SECRET')));
    const { count, edits } = variations(await fillIn(row, own), operation, ids);
    for (const chosen of edits ? fc.sample(edits, { seed: index, numRuns: count * perField }) : []) {
      const request = await fillIn(row, own);
      for (const edit of chosen) edit(request);
      await check(request);
    }
    // Later routes need the usual items, and a report that the technician may send.
    if (route === 'PUT /vhc-template')
      await neighbour.as('controller')('saveVhcTemplate', { body: row.body });
    await server.db.updateTable('dealerships').set({ requireReview: 0 }).execute();
  }
  expect(await watch.changes()).toEqual(UNCHANGED);
});
