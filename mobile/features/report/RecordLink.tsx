import type { Job } from '@workshop/core/api/jobs';
import type { VhcReport } from '@workshop/core/api/vhc-records';
import { Button, Card, Text, useAddressBreaks } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { deliveryLines, pageMeanwhile } from './deliveryWords';
import { PassOnButtons } from './PassOnButtons';

/** The customer's way back to what they agreed, while nothing newer is out. */
export function RecordLink({ job, reports }: { job: Job; reports: VhcReport[] }) {
  const now = useMinute();
  const withBreaks = useAddressBreaks();
  const renew = useCommand((call, id: string) =>
    call('sendReport', { params: { id }, body: { resend: true } }),
  );
  const confirmed = reports.filter(({ confirmedAt }) => confirmedAt);
  const [last, linked] = [confirmed.at(-1), confirmed.findLast(({ link }) => link)];
  if (!last) return null;
  return (
    <Card aria-label="The customer's copy">
      <Text variant="strong">The customer’s copy</Text>
      {linked?.link ? (
        <>
          <Text aria-live="polite">
            {withBreaks(
              [...deliveryLines(linked, job.customerContact, now), pageMeanwhile(linked)].join(' '),
            )}
          </Text>
          <PassOnButtons job={job} report={linked} link={linked.link} />
        </>
      ) : (
        <>
          <Text>They have no working link to what was agreed.</Text>
          <Button
            compact
            variant="plain"
            icon="link"
            label="Send a new link"
            busy={renew.isPending}
            onPress={() => renew.mutate(last.id)}
          />
        </>
      )}
    </Card>
  );
}
