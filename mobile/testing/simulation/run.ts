import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { DAY, dayAt, HOUR, MINUTE, SECOND } from '@workshop/core/time/calendar';
import { vi } from 'vitest';
import { endSessions } from '../../../server/features/auth/sessions';
import { between, pick, seededRandom } from '../../../server/testing/random';
import type { TestDevice, TestServer } from '../../../server/testing/test-server';
import { withReadiness } from '../../services/outbox/action';
import { checkEnd, checkScreen } from './checks';
import { createNetwork } from './network';
import { createPhone } from './phone';
import { createTechnician } from './technician';

const STEPS_PER_PHONE = 18;
const CLOCK_ERRORS = [0, 0, 40 * SECOND, -7 * MINUTE, 3 * HOUR, -3 * HOUR, -400 * DAY];
/** Longer than any timeout or backoff. */
const LONGEST_TIMER = 31 * SECOND;

const isBusy = ({ session }) =>
  !session?.connection.state.getState().online ||
  [...withReadiness(session.outbox.actions)].some(([, readiness]) => readiness === 'ready');

/** Two new technicians, on a morning of their own. The first has two jobs, and may share a line of one with the second. */
async function setUp(server: TestServer, controller: TestDevice, shares: boolean) {
  server.clock.set((Math.floor(server.clock.now() / DAY) + 1) * DAY + 5 * HOUR);
  const { id: dealershipId, timeZone } = controller.dealership;
  const [userId, colleagueId] = [randomUUID(), randomUUID()];
  const user = { dealershipId, role: 'technician', displayName: 'Simulated', active: 1 };
  await server.db
    .insertInto('users')
    .values([userId, colleagueId].map((id) => ({ id, ...user })))
    .execute();

  const lines = [
    { description: 'Service', minutes: 60 },
    { description: 'Recall', minutes: 30 },
    { description: 'MOT', minutes: 45, techId: shares ? colleagueId : null },
  ];
  const plan = {
    allocatedTechId: userId,
    plannedDate: dayAt(server.clock.now(), timeZone),
    jobType: 'service',
  };
  const addJob = (registration, lines) =>
    controller.call('addJob', { body: { ...plan, plannerRef: randomUUID(), registration, lines } });
  const jobs = [await addJob('SIM1', lines), await addJob('SIM2', lines.slice(0, 1))];

  const item = { dealershipId, partNumber: 'SIM-PART' };
  const read = async () =>
    (await controller.call('findStockItem', { query: { barcode: item.partNumber } })).onHand;
  return { userId, colleagueId, jobs, stock: { ...item, read, atStart: await read() } };
}

/** One seeded day: two phones of one technician and perhaps a colleague's, on a network that does its worst. Needs fake timers. */
export async function simulate(server: TestServer, controller: TestDevice, seed: number) {
  const random = seededRandom(seed);
  const jitter = vi.spyOn(Math, 'random').mockImplementation(seededRandom(-seed));
  const plan = {
    mishapRate: pick(random, [0.02, 0.08, 0.25]),
    bothClock: random() < 0.5,
    changesClock: random() < 0.25,
    movesJobs: random() < 0.35,
    clocksOff: random() < 0.35,
    shares: random() < 0.6,
  };
  const { userId, colleagueId, jobs, stock } = await setUp(server, controller, plan.shares);
  const jobIds = jobs.map(({ id }) => id);
  const network = createNetwork(server, random);
  const phones = [
    await createPhone(server, network, userId, pick(random, CLOCK_ERRORS)),
    await createPhone(server, network, userId, pick(random, CLOCK_ERRORS)),
  ];
  if (plan.shares) phones.push(await createPhone(server, network, colleagueId, pick(random, CLOCK_ERRORS)));
  const { diary, tap, join, answerAny } = createTechnician(random, server.clock, stock.partNumber);
  const run = { server, controller, plan, jobIds, stock, phones, diary };

  // The colleague joins the second job by phone, unless it may be unallocated just then, and so refuse them.
  const yetToJoin = new Set(plan.movesJobs ? [] : phones.slice(2));
  if (plan.shares && plan.movesJobs)
    await controller.call('addHelper', { params: { id: jobIds[1], techId: colleagueId } });

  async function carry(packets: number, mishapRate: number) {
    await setImmediate();
    for (let moved = 0; moved < packets && !network.isIdle(); moved++) {
      await network.moveOne(mishapRate);
      await setImmediate();
    }
  }

  /** A long gap is the app asleep in a pocket, where its timers do not run. */
  function wait(ms: number) {
    server.clock.advance(Math.round(ms));
    vi.advanceTimersByTime(Math.min(ms, LONGEST_TIMER));
  }

  /** On a sound network, with nothing to nudge them, the outboxes must empty by themselves. */
  async function drain() {
    for (let round = 0; phones.some(isBusy); round++) {
      if (round > 40) throw new Error('An outbox is stuck.');
      for (const phone of phones) if (!phone.session) await phone.signIn();
      wait(3 * SECOND);
      await carry(Infinity, 0);
    }
  }

  async function catchUp() {
    for (const phone of phones) phone.session?.catchUp();
    await carry(Infinity, 0);
  }

  const allocate = (id: string, allocatedTechId: string | null) =>
    controller.call('changeJob', { params: { id }, body: { allocatedTechId } });
  async function clockOff() {
    const now = await Promise.all(jobIds.map((id) => controller.call('getJob', { params: { id } })));
    const job = now.find(({ runningSince }) => runningSince);
    if (!job) return;
    const body = { id: randomUUID(), techId: pick(random, job.running).techId, reason: 'Wanted elsewhere' };
    await controller.call('clockOffTechnician', { params: { id: job.id }, body });
    diary.clockOffs.push(body);
  }
  /** The live update reaches one phone, and the other hears whenever it next catches up. */
  async function interrupt(phone) {
    if (plan.clocksOff && random() < 0.6) await clockOff();
    else if (plan.movesJobs) await allocate(pick(random, jobIds), pick(random, [null, userId]));
    phone.session?.catchUp();
  }
  const unchangedClocks = new Set(plan.changesClock ? phones : []);
  const upsets = [
    [4, (phone) => (phone.hasSignal = !phone.hasSignal)],
    [2, (phone) => phone.restart()],
    [1.5, (phone) => (phone.close(), wait(between(random, MINUTE, 80 * MINUTE)))],
    [2, () => wait(between(random, MINUTE, 80 * MINUTE))],
    [0.3, () => endSessions(server.db, userId)],
    [0.3, (phone) => phone.signOut()],
    [2, (phone) => unchangedClocks.delete(phone) && (phone.clockError = pick(random, CLOCK_ERRORS))],
  ].flatMap(([weight, upset]) => Array(weight * 10).fill(upset));

  try {
    await carry(Infinity, 0);
    for (let step = 0; step < STEPS_PER_PHONE * phones.length; step++) {
      const phone = pick(random, phones);
      if (phone.isClosed) await phone.restart();
      else if (!phone.session && phone.hasSignal) await phone.signIn();
      else if ((plan.movesJobs || plan.clocksOff) && random() < 0.15) await interrupt(phone);
      else if (random() < 0.35) await pick(random, upsets)(phone);
      else if (phone.session && yetToJoin.delete(phone)) await join(phone, jobs[1]);
      else await tap(phone, plan.bothClock || phone !== phones[1]);
      await carry(random() * 10, plan.mishapRate);
      wait(pick(random, [5, 300, 2 * SECOND, 6 * SECOND]));
      await setImmediate();
      for (const each of phones) checkScreen(run, each);
    }

    if (plan.movesJobs) for (const id of jobIds) await allocate(id, userId);
    for (const phone of phones) phone.hasSignal = true;
    for (const phone of phones) if (phone.isClosed) await phone.restart();
    // Requests that vanished earlier still have to time out.
    wait(LONGEST_TIMER);
    await carry(Infinity, 0);
    await drain();
    // In place of the live updates that tell a phone of another's work. A revoked phone finds out the first time.
    await catchUp();
    await drain();
    await catchUp();
    if (await answerAny(phones[0])) {
      await drain();
      await catchUp();
    }
    await checkEnd(run);
    return diary;
  } catch (error) {
    error.message = `Seed ${seed} ${JSON.stringify(plan)}: ${error.message}`;
    throw error;
  } finally {
    for (const phone of phones) phone.close();
    jitter.mockRestore();
  }
}
