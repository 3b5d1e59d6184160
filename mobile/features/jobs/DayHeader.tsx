import type { Job } from '@workshop/core/api/jobs';
import { formatHours } from '@workshop/core/clock/countdown';
import { sum } from '@workshop/core/quote/money';
import { Header, TotalsStrip } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';
import { VoiceButton } from '../voice/VoiceButton';
import { useSales } from './useSales';

export function DayHeader({ jobs }: { jobs: Job[] | undefined }) {
  const words = useTimeWords();
  const { approved } = useSales();
  return (
    <>
      <Header title="My Jobs" caption={words.date(words.today)} right={<VoiceButton />} />
      <TotalsStrip
        totals={[
          { label: jobs?.length === 1 ? 'Job' : 'Jobs', value: jobs?.length ?? '–' },
          { label: 'Allotted', value: jobs ? formatHours(sum(jobs.map((job) => job.allottedMinutes))) : '–' },
          { label: 'Approved today', value: approved },
        ]}
      />
    </>
  );
}
