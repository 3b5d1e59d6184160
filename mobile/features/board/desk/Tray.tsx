import type { Job } from '@workshop/core/api/jobs';
import { formatHours, hasNoTimeYet } from '@workshop/core/clock/countdown';
import { workSummary } from '@workshop/core/jobs/lines';
import { dotted } from '@workshop/core/jobs/words';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { useStore } from 'zustand';
import { Row, Text } from '../../../components';
import { radius, space, themedStyles, TOUCH_TARGET } from '../../../styles';
import { COLUMNS, ROW_HEIGHT } from './columns';
import { Movable } from './Movable';
import type { Carrier } from './useCarry';

/** The board's last row: the jobs that nobody has. */
export function Tray({ jobs, carrier }: { jobs: Job[]; carrier: Carrier }) {
  const styles = useStyles();
  const isTarget = useStore(carrier.carrying, ({ held }) => held?.to === null && held.from !== null);
  return (
    <Row role="group" aria-label="Not allocated" gap="none" style={[styles.tray, isTarget && styles.target]}>
      <Text variant="label" style={COLUMNS.name}>
        Not allocated
      </Text>
      <Row wrap grow>
        {jobs.length === 0 && (
          <Text variant="small" tone="quiet">
            No job is waiting for a technician.
          </Text>
        )}
        {jobs.map((job) => (
          <Movable key={job.id} job={job} from={null} carrier={carrier} style={styles.job}>
            <Text variant="tag" numberOfLines={1} selectable={false}>
              {dotted(
                vehicleLabel(job.vehicle),
                hasNoTimeYet(job) ? 'No time yet' : formatHours(job.allottedMinutes),
                job.dueTime && `Due ${job.dueTime}`,
              )}
            </Text>
            <Text variant="caption" tone="quiet" numberOfLines={1} selectable={false}>
              {dotted(job.customerWaiting && 'Customer waiting', workSummary(job))}
            </Text>
          </Movable>
        ))}
      </Row>
    </Row>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  tray: { minHeight: ROW_HEIGHT, paddingVertical: space.xs, borderBottomWidth: 1, borderColor: colours.line },
  target: { backgroundColor: colours.actionTint },
  job: {
    maxWidth: 210,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.quietTint,
  },
}));
