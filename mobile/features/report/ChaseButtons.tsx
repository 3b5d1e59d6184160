import type { Job } from '@workshop/core/api/jobs';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { isClosed } from '@workshop/core/report/progress';
import { Button, confirm, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { PassOnButtons } from './PassOnButtons';

interface Props {
  job: Job;
  report: VhcReport;
  /** Left out where the health check has changed, and has to be sent as a new version instead. */
  onNewLink?: () => void;
}

export function ChaseButtons({ job, report, onNewLink }: Props) {
  const remind = useCommand((call) => call('remindCustomer', { params: { id: report.id } }), {
    onSuccess: () => toast('The e-mail is queued'),
  });
  async function replaceLink() {
    const message = 'The old link stops working, and any choices made on it are cleared.';
    if (await confirm({ title: 'Send a new link?', message, confirmLabel: 'Send a new link' })) onNewLink?.();
  }
  if (!report.link)
    return onNewLink && <Button compact icon="refresh" label="Send a new link" onPress={onNewLink} />;
  const canRemind = report.email === 'sent' && !isClosed(job) && report.updating.length === 0;
  return (
    <>
      <PassOnButtons job={job} report={report} link={report.link}>
        {onNewLink && <Button compact variant="link" icon="refresh" label="New link" onPress={replaceLink} />}
      </PassOnButtons>
      {(canRemind || report.email === 'failed') && (
        <Button
          compact
          variant="link"
          icon="mail-outline"
          label={canRemind ? 'Remind' : 'Try the e-mail again'}
          busy={remind.isPending}
          onPress={() => remind.mutate()}
        />
      )}
    </>
  );
}
