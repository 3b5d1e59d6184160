import { randomUUID } from 'node:crypto';
import { lineToResume } from '@workshop/core/clock/line-time';
import { pick, type Random } from '../../../server/testing/random';
import { dayIntent } from '../../services/clock/day';
import { clockIntent } from '../../services/clock/intents';
import { acknowledge, interruptionsOverlay } from '../../services/clock/interruptions';
import { editLine, joinJob } from '../../services/clock/job-intents';
import { shownJobs } from '../../services/clock/shown-jobs';
import { addFinding, editItem } from '../../features/vhc/intents';
import { vhcOverlay } from '../../features/vhc/overlay';
import type { Phone } from './phone';

export const vhcKey = (jobId: string) => ['getVhc', { params: { id: jobId } }];
export const INTERRUPTIONS = ['listInterruptions', {}];
const checklistKey = (jobId: string) => ['getChecklist', { params: { id: jobId } }];

const DAY_TAPS = [
  { type: 'start' },
  { type: 'activity', activity: 'cleaning' },
  { type: 'activity', activity: 'lunch' },
  { type: 'end' },
];

/** Taps what the phone shows, and keeps a diary of it in true time for the checks to hold against the server. */
export function createTechnician(random: Random, { now, advance }, partNumber: string) {
  const diary = {
    clockings: [],
    dayTaps: [],
    clockOffs: [],
    answered: [],
    edits: [],
    notes: [],
    findings: [],
    parts: [],
    refused: [],
  };
  let written = 0;
  const someText = () => `Note ${++written}`;
  const add = (phone: Phone, intent) => phone.session.outbox.add({ summary: '', ...intent });

  async function clock(phone: Phone, job, jobs) {
    const id = randomUUID();
    const onLine = { type: 'on', lineId: pick(random, job.lines).id };
    const request = job.runningSince
      ? pick(random, [{ type: 'pause', reason: 'break' }, { type: 'off' }, onLine])
      : pick(random, [{ type: 'on', lineId: lineToResume(job, phone.userId) }, onLine]);
    const running = jobs.find((each) => each.runningSince);
    await add(phone, clockIntent(job, request, { id, source: 'tap', running }));
    diary.clockings.push({ phone, id, jobId: job.id, ...request, at: now() });
  }

  /** As in the app, a job that the phone shows as running is stopped first. One that it knows nothing of is left to the server. */
  async function markDay(phone: Phone, _job, jobs) {
    const mark = { id: randomUUID(), ...pick(random, DAY_TAPS) };
    const running = jobs.find((each) => each.runningSince);
    if (running && mark.type !== 'start') {
      const [id, type] = [randomUUID(), mark.type === 'end' ? 'off' : 'pause'];
      await add(phone, clockIntent(running, { type }, { id, source: 'tap' }));
      diary.clockings.push({ phone, id, jobId: running.id, type, at: now() });
      advance(20);
    }
    await add(phone, dayIntent(mark, ''));
    diary.dayTaps.push({ phone, ...mark, at: now() });
  }

  async function writeUp(phone: Phone, job) {
    const [line, note] = [pick(random, job.lines), someText()];
    await add(phone, editLine(job, line, { cause: note, done: random() < 0.5 }));
    diary.edits.push({ phone, field: line.id, note });
  }

  /** Resolves to whether the phone was asking about a clock that someone else stopped. */
  async function answerAny(phone: Phone) {
    const interruption = phone.sees(INTERRUPTIONS, interruptionsOverlay)?.at(-1);
    if (!interruption) return false;
    const { jobId, plannerRef, workedOn, nextStartedAt } = interruption;
    if (!workedOn && !nextStartedAt && random() < 0.5) {
      const id = randomUUID();
      await add(phone, clockIntent({ id: jobId, plannerRef }, { type: 'off' }, { id, source: 'tap' }));
      diary.clockings.push({ phone, id, jobId, type: 'off', at: now() });
    }
    await add(phone, acknowledge(interruption));
    diary.answered.push(interruption.id);
    return true;
  }

  async function noteOnChecklist(phone: Phone, { id: jobId }) {
    const key = phone.sees(checklistKey(jobId))?.[0].key;
    if (!key) return;
    const note = someText();
    await add(phone, {
      route: 'tickChecklistItem',
      jobId,
      input: { params: { id: jobId, key }, body: { note } },
    });
    diary.edits.push({ phone, field: `${jobId} ${key}`, note });
  }

  async function noteOnFinding(phone: Phone, job) {
    const items = phone.sees(vhcKey(job.id), vhcOverlay)?.items;
    if (!items) return;
    const item = items.at(-1);
    const note = someText();
    await add(phone, editItem(item, { note }));
    diary.edits.push({ phone, field: item.id, note });
  }

  async function findSomething(phone: Phone, { id: jobId }) {
    const id = randomUUID();
    await add(phone, addFinding(jobId, id, { label: someText(), status: 'urgent' }));
    diary.findings.push({ phone, id, jobId });
  }

  async function writeToParts(phone: Phone, { id: jobId }) {
    const body = { id: randomUUID(), jobId, text: someText() };
    await add(phone, { route: 'addPartsNote', jobId, input: { body } });
    diary.notes.push(body.text);
  }

  /** A part that is not in the stock list is refused, which must hold its issue and nothing else. */
  async function issuePart(phone: Phone, { id: jobId }) {
    const id = randomUUID();
    const known = random() < 0.8;
    const body = { id, partNumber: known ? partNumber : 'NO SUCH PART', qty: 1 };
    const actionIds = [
      await add(phone, { route: 'addPart', jobId, input: { params: { id: jobId }, body }, creates: id }),
      await add(phone, { route: 'issuePart', jobId, input: { params: { id }, body: {} }, needs: [id] }),
    ];
    if (known) diary.parts.push(id);
    else diary.refused.push({ phone, actionIds });
  }

  const edits = [
    noteOnChecklist,
    noteOnChecklist,
    noteOnFinding,
    noteOnFinding,
    findSomething,
    writeToParts,
    issuePart,
    writeUp,
  ];

  return {
    diary,
    answerAny,
    join: (phone: Phone, job) => add(phone, joinJob(job, phone.session.profile.user)),
    async tap(phone: Phone, mayClock: boolean) {
      if (mayClock && random() < 0.7 && (await answerAny(phone))) return;
      const jobs = phone.session ? shownJobs(phone.session) : [];
      if (jobs.length === 0) return;
      const action =
        mayClock && random() < 0.6 ? pick(random, [clock, clock, clock, markDay]) : pick(random, edits);
      await action(phone, pick(random, jobs), jobs);
    },
  };
}
