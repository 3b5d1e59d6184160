import type { Job, JobLine } from '@workshop/core/api/jobs';
import { runningLineOf } from '@workshop/core/clock/line-time';
import { isOpen } from '@workshop/core/clock/overlay';
import { workSummary } from '@workshop/core/jobs/lines';
import { useState } from 'react';
import { Sheet, Stack, Text, Touchable } from '../../components';
import { useMayCall, useProfile } from '../../contexts/serverData';
import { space, themedStyles, TOUCH_TARGET } from '../../styles';
import { LineRow } from './LineRow';
import { useLines } from './useLines';

/**
 * A job with one line has no list, as its clock card says all that there is. Approved work brings the list only
 * where someone else pays for that line, and their times must be kept apart.
 */
export const hasSeveralLines = ({ lines, approvedLines }: Job) =>
  lines.length > 1 || (approvedLines.length > 0 && lines[0]?.payType !== 'customer');

/** Names the line that the viewer's clock is on, which may be out of sight in a long list. */
export function useOwnLineWords(job: Job) {
  const runningId = runningLineOf(job, useProfile().user.id);
  const line = job.lines.find(({ id }) => id === runningId);
  return line && `On line ${line.code} · ${line.description}`;
}

interface Props {
  job: Job;
  /** A tap on a line then puts the viewer's clock on it. */
  canClock?: boolean;
  /** The write-up's sheet belongs to the caller, since the list may give way to the keyboard. */
  onWriteUp?: (line: JobLine) => void;
}

export function JobLines({ job, canClock, onWriteUp }: Props) {
  const { lines, runningId, isLive, workOn, mark } = useLines(job);
  const mayEdit = useMayCall('updateJobLine');
  return (
    <Stack gap="sm" role="list" aria-label="Lines">
      {lines.map((line) => {
        const { planned } = line;
        const workable = isOpen(job) && isLive(line);
        return (
          <LineRow
            key={line.id}
            job={job}
            line={line}
            running={line.id === runningId}
            onWork={workable && canClock ? () => workOn(line) : undefined}
            onMark={workable && mayEdit ? (done) => mark(line, done) : undefined}
            onWriteUp={mayEdit && planned && onWriteUp ? () => onWriteUp(planned) : undefined}
          />
        );
      })}
    </Stack>
  );
}

/** Stands in for the lines while the clock is shrunk, so that none is overlooked. */
export function LinesSummary({ job, canClock, onWriteUp }: Required<Props>) {
  const styles = useStyles();
  const onLine = useOwnLineWords(job);
  const [open, setOpen] = useState(false);
  function writeUp(line: JobLine) {
    setOpen(false);
    onWriteUp(line);
  }
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.summary}>
        <Text variant="small" numberOfLines={1} grow>
          {onLine ?? workSummary(job)}
        </Text>
        <Text variant="tag" tone="action">{`Show ${job.lines.length + job.approvedLines.length} lines`}</Text>
      </Touchable>
      <Sheet open={open} title="Lines" caption={`Job ${job.plannerRef}`} onClose={() => setOpen(false)}>
        <JobLines job={job} canClock={canClock} onWriteUp={writeUp} />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  summary: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
}));
