import { useNavigation } from '@react-navigation/native';
import type { FiguresReport } from '@workshop/core/api/figures';
import { dotted } from '@workshop/core/jobs/words';
import { useState } from 'react';
import { Button, ListRow, SectionHeading, Stack } from '../../components';

const SHOWN_AT_FIRST = 10;

export function SkippedVhcs({ jobs }: { jobs: FiguresReport['skippedVhcs'] }) {
  const navigation = useNavigation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  if (jobs.length === 0) return null;
  return (
    <>
      <SectionHeading title="Completed without a VHC" />
      <Stack gap="none">
        {jobs.slice(0, shown).map(({ jobId, plannerRef, techName, reason }) => (
          <ListRow
            key={jobId}
            title={dotted(`Job ${plannerRef}`, techName)}
            detail={reason}
            onPress={() => navigation.navigate('JobDetail', { jobId })}
          />
        ))}
      </Stack>
      {jobs.length > shown && <Button label="Show more" variant="link" onPress={() => setShown(shown * 2)} />}
    </>
  );
}
