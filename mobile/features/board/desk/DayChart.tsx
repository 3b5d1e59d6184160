import type { Board } from '@workshop/core/api/board';
import { isOpen } from '@workshop/core/clock/overlay';
import { openingOf, turnsOf, type DayPlan } from '@workshop/core/jobs/queue';
import { addDays, HOUR, timeOn } from '@workshop/core/time/calendar';
import { hoursOn, type Opening } from '@workshop/core/time/working-hours';
import { useState } from 'react';
import { View } from 'react-native';
import { useProfile } from '../../../contexts/serverData';
import { useStableParts } from '../../../contexts/useStableParts';
import { useMinute, useToday } from '../../../contexts/useTick';
import { freeTimeOf } from '../technicianState';
import { useMoveJob } from '../useMoveJob';
import { axisFor } from './blocks';
import { InHand } from './InHand';
import { Headings, Legend, NowLine } from './Scale';
import { TechnicianRow } from './TechnicianRow';
import { Tray } from './Tray';
import { createCarrying, type Carrier } from './useCarry';
import { useDrag } from './useDrag';

const CLOSED_DAY_LENGTH = 10 * HOUR;

/** A later day's work starts when it opens, and an earlier day has none to come. */
function planOf({ day, jobs }: Board, today: string, now: number, opening: Opening): DayPlan {
  if (day > today) return { jobs, now, from: openingOf(day, opening) };
  return { jobs: day === today ? jobs : jobs.filter((job) => !isOpen(job)), now };
}

function axisOf({ day, technicians }: Board, plan: DayPlan, isToday: boolean, opening: Opening) {
  const startedAt = openingOf(day, opening);
  const clocked = technicians.flatMap(({ day: theirs }) =>
    theirs ? [theirs.startedAt, theirs.endedAt ?? theirs.startedAt] : [],
  );
  return axisFor(
    { startedAt, endedAt: hoursOn(day, opening)?.closesAt ?? startedAt + CLOSED_DAY_LENGTH },
    { startedAt: timeOn(day, opening.timeZone), endedAt: timeOn(addDays(day, 1), opening.timeZone) },
    {
      past: [...clocked.map(Date.parse), ...(isToday ? [plan.now] : [])],
      // Even a short job needs about an hour's width for its registration.
      planned: technicians
        .flatMap(({ id }) => turnsOf(id, plan))
        .map(({ startsAt, endsAt }) => Math.max(endsAt, startsAt + HOUR)),
    },
  );
}

interface Props {
  board: Board;
  onOpen: (jobId: string) => void;
  onOpenTechnician: (techId: string) => void;
}

/** A row for each technician along the day. The plan is laid out again each minute, and only timers follow the seconds. */
export function DayChart({ board, onOpen, onOpenTechnician }: Props) {
  const { day, technicians, jobs } = board;
  const { dealership } = useProfile();
  const [now, today] = [useMinute(), useToday()];
  const isToday = day === today;
  const plan = planOf(board, today, now, dealership);
  const axis = useStableParts(axisOf(board, plan, isToday, dealership));
  const hours = day < today ? undefined : hoursOn(day, dealership);

  const [carrying] = useState(createCarrying);
  const rows = [...technicians.map(({ id }) => id), null];
  const carrier: Carrier = {
    carrying,
    rows,
    open: onOpen,
    move: useMoveJob(technicians),
  };
  const { chart, handlers } = useDrag(carrier);

  return (
    <View>
      <Headings axis={axis} isToday={isToday} />
      <View {...handlers} ref={chart} collapsable={false}>
        <View>
          {/* Behind the blocks, so that it strikes through no registration. */}
          {isToday && <NowLine axis={axis} now={now} />}
          {technicians.map((technician) => (
            <TechnicianRow
              key={technician.id}
              technician={technician}
              plan={plan}
              axis={axis}
              free={freeTimeOf(technician, plan, hours)}
              isToday={isToday}
              carrier={carrier}
              onOpenTechnician={onOpenTechnician}
            />
          ))}
        </View>
        <Tray jobs={jobs.filter((job) => isOpen(job) && !job.allocatedTechId)} carrier={carrier} />
        <InHand carrier={carrier} technicians={technicians} plan={plan} />
      </View>
      <Legend />
    </View>
  );
}
