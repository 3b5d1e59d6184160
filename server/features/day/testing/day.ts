import { randomUUID } from 'node:crypto';
import type { DayEventInput } from '@workshop/core/api/day';
import type { TestDevice } from '../../../testing/test-server';

/** The test server's first day. In February, London's clocks show UTC. */
export const DATE = '2027-02-03';

export const iso = (time: string, date = DATE) => `${date}T${time}:00.000Z`;
export const at = (time: string, date = DATE) => Date.parse(iso(time, date));

/** The times of a tap that was made then, whenever it is sent. */
export const madeAt = (time: string, date = DATE) => ({ deviceTime: iso(time, date), clockOffset: 0 });

export const dayTap = (
  device: Pick<TestDevice, 'call'>,
  type: DayEventInput['type'],
  more: Partial<DayEventInput> = {},
) => device.call('recordDayEvent', { body: { id: randomUUID(), type, ...more } });

export const dayOf = (tech: TestDevice, date = DATE) =>
  tech.call('getTimesheetDay', { query: { techId: tech.user.id, date } });

/** `08:10-10:10 Job 1042` for each span. */
export const storyOf = async (tech: TestDevice, date = DATE) =>
  (await dayOf(tech, date)).spans.map(
    ({ startedAt, endedAt, label }) =>
      `${startedAt.slice(11, 16)}-${endedAt?.slice(11, 16) ?? 'now'} ${label}`,
  );
