import type { Activity, DayEventInput } from '@workshop/core/api/day';
import { confirm, toast } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { dayIntent } from '../../services/clock/day';
import { runningIn, shownJobs } from '../../services/clock/shown-jobs';
import { useClocking } from '../clock/useClocking';

/**
 * The day's taps, none of which waits for the network. The server would stop a running job by itself, but the
 * job gets a tap of its own, which every screen already shows and which can overrule someone else's clock-off.
 */
export function useDayClocking() {
  const session = useSession();
  const enqueue = useEnqueue();
  const clock = useClocking();
  const mark = (event: Pick<DayEventInput, 'type' | 'activity'>, summary: string) =>
    enqueue(dayIntent({ id: session.device.newId(), ...event }, summary));
  return {
    start: (summary: string) => mark({ type: 'start' }, summary),
    async goOnTo({ key, name }: Activity) {
      const running = runningIn(shownJobs(session));
      if (running && !(await clock(running, { type: 'pause' }))) return;
      const saved = await mark({ type: 'activity', activity: key }, `Other time: ${name}`);
      if (saved && running) toast(`Job ${running.plannerRef} is paused.`);
    },
    async end() {
      const running = runningIn(shownJobs(session));
      if (running) {
        const message = `This clocks you off job ${running.plannerRef}.`;
        if (!(await confirm({ title: 'End your day?', message, confirmLabel: 'Clock off and end day' })))
          return;
        if (!(await clock(running, { type: 'off' }))) return;
      }
      await mark({ type: 'end' }, 'End day');
    },
  };
}
