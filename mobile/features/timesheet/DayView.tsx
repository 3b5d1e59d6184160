import { useNavigation } from '@react-navigation/native';
import type { ShownSpan } from '@workshop/core/api/day';
import type { TimesheetDay } from '@workshop/core/api/timesheets';
import { formatLength } from '@workshop/core/clock/countdown';
import { FLAG_WORDS } from '@workshop/core/clock/words';
import { inAndOut } from '@workshop/core/day/words';
import { dotted } from '@workshop/core/jobs/words';
import { SECOND, toIso } from '@workshop/core/time/calendar';
import { spacePlate } from '@workshop/core/vehicles/plate';
import { useState } from 'react';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  Notice,
  Row,
  SectionHeading,
  Stack,
  Text,
} from '../../components';
import { useMayCall, useProfile, useServerData } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { lookOf } from '../day/blockLook';
import { DayStrip } from '../day/DayStrip';
import { hoursText, Ratios } from '../figures/HoursCards';
import { TimelineSheet } from '../timeline/Timeline';
import { DayChanges } from './DayChanges';
import { activityChoice, type Correcting } from './dayCorrectionForm';
import { DayCorrectionSheet } from './DayCorrectionSheet';

/** Less than this off a job is only the moment between two taps. It counts, but is not listed. */
const BETWEEN_TAPS = 10 * SECOND;

const timesOf = ({ startedAt, endedAt }: ShownSpan, now: number) => ({
  startedAt: Date.parse(startedAt),
  endedAt: endedAt === null ? Math.max(now, Date.parse(startedAt)) : Date.parse(endedAt),
});

function Spans({ spans, onCorrect }: { spans: ShownSpan[]; onCorrect?: (span: ShownSpan) => void }) {
  const { timeZone } = useProfile().dealership;
  const now = useMinute();
  if (spans.length === 0) return null;
  return (
    <Stack gap="none">
      <SectionHeading title="Through the day" />
      {spans.map((span) => {
        const { startedAt, endedAt } = timesOf(span, now);
        if (span.kind === 'idle' && span.endedAt && endedAt - startedAt < BETWEEN_TAPS) return null;
        const times = inAndOut(span, timeZone);
        return (
          <ListRow
            key={startedAt}
            title={span.label}
            detail={dotted(times, formatLength(endedAt - startedAt))}
            actions={
              onCorrect && (
                <IconButton
                  icon="create-outline"
                  tone="action"
                  label={`Correct ${span.label}, ${times}`}
                  onPress={() => onCorrect({ ...span, endedAt: toIso(endedAt) })}
                />
              )
            }
          />
        );
      })}
    </Stack>
  );
}

function Jobs({ jobs }: Pick<TimesheetDay, 'jobs'>) {
  const navigation = useNavigation();
  if (jobs.length === 0) return null;
  return (
    <Stack gap="none">
      <SectionHeading title="Jobs" />
      {jobs.map(({ id, plannerRef, registration, description, onJobSeconds, allottedSeconds }) => (
        <ListRow
          key={id}
          title={dotted(`Job ${plannerRef}`, spacePlate(registration))}
          detail={`${description}\n${dotted(
            `${hoursText(onJobSeconds)} clocked`,
            allottedSeconds === null ? 'not completed on this day' : `${hoursText(allottedSeconds)} sold`,
          )}`}
          onPress={() => navigation.navigate('JobDetail', { jobId: id })}
        />
      ))}
    </Stack>
  );
}

function JobTimeSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const { data: job } = useServerData('getJob', { params: { id } });
  return job && <TimelineSheet job={job} onClose={onClose} />;
}

/** One technician's day. A controller can correct it here. */
export function DayView({ sheet }: { sheet: TimesheetDay }) {
  const { startedAt, endedAt, ending, spans, flags } = sheet;
  const { timeZone } = useProfile().dealership;
  const mayCorrect = useMayCall('correctDay');
  const now = useMinute();
  const [correcting, setCorrecting] = useState<Correcting>();
  const [correctingJob, setCorrectingJob] = useState<string | null>(null);
  function correct(span: ShownSpan) {
    if (span.kind === 'job') return setCorrectingJob(span.jobId);
    setCorrecting({ ...span, spentOn: span.activity ? activityChoice(span.activity) : 'idle' });
  }
  const blocks = spans.flatMap((span) => {
    const look = lookOf(span, span.endedAt === null);
    return look ? { look, label: span.label, ...timesOf(span, now) } : [];
  });
  const plain = { variant: 'plain', compact: true, grow: true } as const;
  return (
    <>
      {ending === 'assumed' && (
        <Notice
          tone="recommended"
          title="This day was not ended"
          message={`It counts up to its last clocking. ${mayCorrect ? 'Correct the end' : 'Tell your controller'} if work went on longer.`}
        />
      )}
      {flags.length > 0 && (
        <Notice
          tone="recommended"
          title="Time to check"
          message={flags.map((flag) => `${FLAG_WORDS[flag]}.`).join(' ')}
        />
      )}
      {startedAt ? (
        <Card aria-label="Hours">
          <Text variant="strong" tabular>
            {inAndOut(sheet, timeZone)}
          </Text>
          <DayStrip since={Date.parse(startedAt)} blocks={blocks} now={ending === 'open' ? now : undefined} />
          <Ratios time={sheet} />
          {mayCorrect && (
            <Row>
              <Button
                {...plain}
                label="Correct start"
                onPress={() => setCorrecting({ edge: 'start', startedAt })}
              />
              <Button
                {...plain}
                label="Correct end"
                onPress={() => setCorrecting({ edge: 'end', endedAt })}
              />
            </Row>
          )}
        </Card>
      ) : (
        <EmptyState
          icon="calendar-outline"
          title="Nothing was clocked"
          message="A controller can add time that was missed."
        />
      )}
      <Spans spans={spans} onCorrect={mayCorrect ? correct : undefined} />
      {mayCorrect && (
        <Button variant="plain" compact icon="add" label="Add other time" onPress={() => setCorrecting({})} />
      )}
      <Jobs jobs={sheet.jobs} />
      <DayChanges {...sheet} />
      {correcting && (
        <DayCorrectionSheet row={sheet} correcting={correcting} onClose={() => setCorrecting(undefined)} />
      )}
      {correctingJob && <JobTimeSheet id={correctingJob} onClose={() => setCorrectingJob(null)} />}
    </>
  );
}
