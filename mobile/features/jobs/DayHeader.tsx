import { formatHours } from '@workshop/core/clock/countdown';
import { memo } from 'react';
import { Header, TotalsStrip } from '../../components';
import { useTimeWords } from '../clock/useTimeWords';
import { VoiceButton } from '../voice/VoiceButton';
import { useSales } from './useSales';

/** Takes figures and not the jobs, so that a clocking does not draw it again. */
export const DayHeader = memo(function DayHeader({ count, minutes }: { count?: number; minutes?: number }) {
  const words = useTimeWords();
  const { approved } = useSales();
  return (
    <>
      <Header title="My Jobs" caption={words.date(words.today)} right={<VoiceButton />} />
      <TotalsStrip
        totals={[
          { label: count === 1 ? 'Job' : 'Jobs', value: count ?? '–' },
          { label: 'Allotted', value: minutes === undefined ? '–' : formatHours(minutes) },
          { label: 'Approved today', value: approved },
        ]}
      />
    </>
  );
});
