import type { BoardTechnician } from '@workshop/core/api/board';
import type { Job } from '@workshop/core/api/jobs';
import { isClockedOn } from '@workshop/core/jobs/queue';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, Row, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space } from '../../styles';
import { useEachMinute } from '../../contexts/useTick';
import { dotted } from '@workshop/core/jobs/words';
import { BoardJobRow } from './BoardJobRow';
import { dayBadge, offTheClock, STATE_BADGES, stateOf, workload } from './technicianState';

interface Props {
  technician: BoardTechnician;
  jobs: Job[];
  /** Another day's board is a plan, and says nothing of what people are doing now. */
  isToday: boolean;
  onOpen: (jobId: string) => void;
}

export function TechnicianCard({ technician, jobs, isToday, onOpen }: Props) {
  const { timeZone } = useProfile().dealership;
  const { id } = technician;
  const byJobs = STATE_BADGES[useEachMinute((now) => stateOf(id, jobs, now, timeZone))];
  const state = dayBadge(technician) ?? byJobs;
  const stopped = isToday && !jobs.some((job) => isClockedOn(job, id));
  const runningFirst = (a: Job, b: Job) => Number(isClockedOn(b, id)) - Number(isClockedOn(a, id));
  const summary = useEachMinute((now) =>
    dotted(stopped && offTheClock(technician, now, timeZone), workload(id, jobs, now)),
  );
  return (
    <Card aria-label={technician.displayName} stripe={isToday ? state.tone : 'quiet'}>
      <Stack gap="none">
        <Row>
          <Text role="heading" aria-level={3} variant="strong" grow>
            {technician.displayName}
          </Text>
          {isToday && <Badge {...state} />}
        </Row>
        <Text variant="small" tone="quiet">
          {summary}
        </Text>
      </Stack>
      {jobs.length > 0 && (
        <View style={styles.jobs}>
          {[...jobs].sort(runningFirst).map((job) => (
            <BoardJobRow key={job.id} job={job} onOpen={onOpen} />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ jobs: { marginBottom: -space.sm } });
