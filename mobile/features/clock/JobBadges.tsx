import type { Job, PauseReason } from '@workshop/core/api/jobs';
import { isOpen } from '@workshop/core/clock/overlay';
import { memo } from 'react';
import { Badge, Row, type IconName } from '../../components';
import type { Tone } from '../../styles';
import { useCustomerNews } from '../report/useCustomerNews';
import { PAUSE_WORDS } from './words';

interface Look {
  label: string;
  tone: Tone;
  icon: IconName;
}

const STATUS_LOOKS: Record<Job['status'], Look> = {
  allocated: { label: 'Allocated', tone: 'quiet', icon: 'ellipse-outline' },
  in_progress: { label: 'In progress', tone: 'action', icon: 'play' },
  paused: { label: 'Paused', tone: 'recommended', icon: 'pause' },
  complete: { label: 'Complete', tone: 'ok', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'urgent', icon: 'close-circle' },
};

export const PAUSE_ICONS: Record<PauseReason, IconName> = {
  awaiting_parts: 'cube-outline',
  awaiting_authority: 'call-outline',
  break: 'cafe-outline',
};

export function statusLook({ status, clockedOff, allocatedTechId }: Job): Look {
  if (status === 'paused' && clockedOff) return { label: 'Clocked off', tone: 'quiet', icon: 'stop' };
  if (status === 'allocated' && !allocatedTechId)
    return { ...STATUS_LOOKS.allocated, label: 'Not allocated' };
  return STATUS_LOOKS[status];
}

export const StatusBadge = ({ job }: { job: Job }) => <Badge {...statusLook(job)} />;

type Flagged = Pick<Job, 'pauseReason' | 'customerWaiting' | 'dueTime' | 'carriedOver'>;
type FlagsProps = Flagged & { id: string; status?: Look; open: boolean };

/** What else to know about an unfinished job, most pressing first. */
function flagsOf(job: Flagged, news: ReturnType<typeof useCustomerNews>): Look[] {
  const { pauseReason, customerWaiting, dueTime, carriedOver } = job;
  const answered = pauseReason === 'awaiting_authority' && news?.endsPause;
  const flags: (Look | false | undefined)[] = [
    pauseReason !== null &&
      !answered && {
        label: PAUSE_WORDS[pauseReason],
        tone: 'recommended',
        icon: PAUSE_ICONS[pauseReason],
      },
    news?.look,
    customerWaiting && { label: 'Customer waiting', tone: 'recommended', icon: 'person' },
    dueTime !== null && { label: `Due ${dueTime}`, tone: 'quiet', icon: 'time-outline' },
    carriedOver && { label: 'Carried over', tone: 'quiet', icon: 'return-down-forward' },
  ];
  return flags.flatMap((flag) => flag || []);
}

export function JobFlags({ job, withStatus }: { job: Job; withStatus?: boolean }) {
  const { id, pauseReason, customerWaiting, dueTime, carriedOver } = job;
  const status = withStatus ? statusLook(job) : undefined;
  return <Flags {...{ id, status, pauseReason, customerWaiting, dueTime, carriedOver }} open={isOpen(job)} />;
}

/** Takes only what it shows, so that most clockings do not draw it again. */
const Flags = memo(function Flags({ id, status, open, ...job }: FlagsProps) {
  const news = useCustomerNews(id);
  const looks = [...(status ? [status] : []), ...(open ? flagsOf(job, news) : [])];
  if (looks.length === 0) return null;
  return (
    <Row wrap gap="xs">
      {looks.map((look) => (
        <Badge key={look.label} {...look} />
      ))}
    </Row>
  );
});
