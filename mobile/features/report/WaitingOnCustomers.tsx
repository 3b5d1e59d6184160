import type { WaitingReport } from '@workshop/core/api/reports';
import { type Chase, rankWaits } from '@workshop/core/report/waits';
import { useState } from 'react';
import { LoadFailure } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useMinute } from '../../contexts/useTick';
import { CallSheet } from './CallSheet';
import { ReplySheet } from './ReplySheet';
import { TextLinkSheet } from './TextLinkSheet';
import { WaitCard } from './WaitCard';

interface Chasing {
  chase: Chase;
  wait: WaitingReport;
}

function ChaseSheet({ chase, wait, onClose }: Chasing & { onClose: () => void }) {
  const [question] = wait.questions;
  if (chase === 'reply' && question)
    return <ReplySheet customer={wait} question={question} onClose={onClose} />;
  if (chase === 'text' && wait.invitation)
    return <TextLinkSheet customer={wait} message={wait.invitation} onClose={onClose} />;
  return <CallSheet customer={wait} onClose={onClose} />;
}

/** The customers to chase or answer, most pressing first. A sheet outlives its card, so that a note is not lost. */
export function WaitingOnCustomers() {
  const overview = useServerData('getReportOverview', {});
  const waits = rankWaits(overview.data?.waiting ?? [], useMinute());
  const [chasing, setChasing] = useState<Chasing>();
  return (
    <>
      <LoadFailure query={overview} part="The cars waiting on customers" />
      {waits.map((wait) => (
        <WaitCard key={wait.reportId} wait={wait} onChase={(chase) => setChasing({ chase, wait })} />
      ))}
      {chasing && <ChaseSheet {...chasing} onClose={() => setChasing(undefined)} />}
    </>
  );
}
