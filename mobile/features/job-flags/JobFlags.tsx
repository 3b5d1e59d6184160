import type { Job } from '@workshop/core/api/jobs';
import { isOpen } from '@workshop/core/clock/overlay';
import { othersClockedOn } from '@workshop/core/clock/own-clock';
import { PAUSE_WORDS } from '@workshop/core/clock/words';
import { Badge, Row } from '../../components';
import { useActions, useProfile, useServerData } from '../../contexts/serverData';
import { PAUSE_ICONS, useStatusLook, type Look } from '../clock/StatusBadge';
import { useCustomerNews } from '../report/useCustomerNews';
import { ReadyBadge } from '../due-time/ReadyBadge';
import { timeRequestLook } from '../due-time/words';

/** What else to know about an unfinished job, most pressing first. */
function flagsOf(job: Job, news: ReturnType<typeof useCustomerNews>, colleagues: string[]): Look[] {
  const { pauseReason, customerWaiting, carriedOver } = job;
  const answered = pauseReason === 'awaiting_authority' && news?.endsPause;
  const flags: (Look | false | undefined)[] = [
    pauseReason !== null &&
      !answered && {
        label: PAUSE_WORDS[pauseReason],
        tone: 'recommended',
        icon: PAUSE_ICONS[pauseReason],
      },
    ...colleagues.map((name): Look => ({ label: `${name} is clocked on`, tone: 'action', icon: 'people' })),
    job.running.length > 1 && {
      label: `Time runs ${job.running.length}× as fast`,
      tone: 'action',
      icon: 'play-forward',
    },
    news?.look,
    customerWaiting && { label: 'Customer waiting', tone: 'recommended', icon: 'person' },
    carriedOver && { label: 'Carried over', tone: 'quiet', icon: 'return-down-forward' },
  ];
  return flags.flatMap((flag) => flag || []);
}

const SENT_BACK: Look = { label: 'Check sent back', tone: 'urgent', icon: 'arrow-undo' };

/** Whether the controller has sent the health check back, and the technician has yet to hand it over again. */
function useSentBack(id: string, enabled: boolean) {
  const report = useServerData('getVhc', { params: { id } }, { enabled }).data?.report;
  const answered = useActions(
    ({ route, jobId, state }) => route === 'handOverVhc' && jobId === id && state !== 'rejected',
  );
  return enabled && report?.state === 'draft' && report.sendBackNote !== null && answered.length === 0;
}

export function JobFlags({ job, withStatus }: { job: Job; withStatus?: boolean }) {
  const news = useCustomerNews(job.id);
  const status = useStatusLook(job);
  const { user } = useProfile();
  const colleagues = user.role === 'technician' ? othersClockedOn(job, user.id) : [];
  const sentBack = useSentBack(job.id, user.role === 'technician' && isOpen(job));
  const unsent = useActions(
    ({ route, jobId, state }) => route === 'askMoreTime' && jobId === job.id && state === 'waiting',
  );
  const moreTime = isOpen(job) && timeRequestLook(job, unsent.length > 0);
  const looks = [
    ...(withStatus ? [status] : []),
    ...(sentBack ? [SENT_BACK] : []),
    ...(isOpen(job) ? flagsOf(job, news, colleagues) : []),
    ...(moreTime ? [moreTime] : []),
  ];
  if (looks.length === 0 && !isOpen(job)) return null;
  return (
    <Row wrap gap="xs">
      {looks.map((look) => (
        <Badge key={look.label} {...look} />
      ))}
      {isOpen(job) && <ReadyBadge job={job} />}
    </Row>
  );
}
