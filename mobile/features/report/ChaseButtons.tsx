import type { VhcReport } from '@workshop/core/api/vhc-records';
import { Button, confirm, Row, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';

/** `onResend` is left out where the health check has changed, and has to be sent as a new version instead. */
export function ChaseButtons({ report, onResend }: { report: VhcReport; onResend?: () => void }) {
  const remind = useCommand((call) => call('remindCustomer', { params: { id: report.id } }), {
    onSuccess: () => toast('The e-mail is queued'),
  });
  async function resend() {
    const message = 'The old link stops working, and any choices made on it are cleared.';
    if (await confirm({ title: 'Send a new link?', message, confirmLabel: 'Send a new link' })) onResend?.();
  }
  const canRemind = report.link !== null && (report.email === 'sent' || report.email === 'failed');
  if (!canRemind && !onResend) return null;
  return (
    <Row wrap align="stretch">
      {canRemind && (
        <Button
          compact
          grow
          variant="link"
          icon="mail-outline"
          label={report.email === 'failed' ? 'Try the e-mail again' : 'Remind'}
          busy={remind.isPending}
          onPress={() => remind.mutate()}
        />
      )}
      {onResend && <Button compact grow variant="link" icon="refresh" label="Resend" onPress={resend} />}
    </Row>
  );
}
