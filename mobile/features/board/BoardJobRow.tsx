import type { Job } from '@workshop/core/api/jobs';
import { formatHours, hasNoTimeYet } from '@workshop/core/clock/countdown';
import { workSummary } from '@workshop/core/jobs/lines';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Text, Touchable } from '../../components';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { JobFlags } from '../job-flags/JobFlags';
import { TimeBar, TimeLeft } from '../clock/Timers';
import { dotted } from '@workshop/core/jobs/words';

interface Props {
  job: Job;
  onOpen: (jobId: string) => void;
  first?: boolean;
  detail?: string;
  /** A button of the row's own, outside its pressable part. */
  action?: ReactNode;
}

export function BoardJobRow({ job, onOpen, first, detail, action }: Props) {
  const styles = useStyles();
  const started = job.status !== 'allocated' && job.status !== 'cancelled';
  return (
    <View style={[styles.row, !first && styles.lined]}>
      <Touchable testID={`job-${job.plannerRef}`} onPress={() => onOpen(job.id)} style={styles.main}>
        <Row spread wrap>
          <Text variant="label">{dotted(vehicleLabel(job.vehicle), `Job ${job.plannerRef}`)}</Text>
          {started ? (
            <TimeLeft job={job} size={job.runningSince ? 'figure' : 'label'} />
          ) : (
            !action && (
              <Text variant="small" tone="quiet" tabular>
                {hasNoTimeYet(job) ? 'No time yet' : formatHours(job.allottedMinutes)}
              </Text>
            )
          )}
        </Row>
        <Text variant="small" tone="quiet" numberOfLines={action ? 2 : 1}>
          {dotted(detail, workSummary(job))}
        </Text>
        {job.runningSince && <TimeBar job={job} />}
        <JobFlags job={job} withStatus={started} />
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  lined: { borderTopWidth: 1, borderColor: colours.line },
  main: { flex: 1, minHeight: TOUCH_TARGET, gap: 6, paddingVertical: 10 },
}));
