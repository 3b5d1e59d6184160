import { useNavigation } from '@react-navigation/native';
import type { ReviewEntry } from '@workshop/core/api/vhc';
import { EmptyState, Grid, SectionHeading, Stack } from '../../components';
import { useMinute } from '../../contexts/useTick';
import { ReviewCard } from './ReviewCard';

/** A car appears once, under the first thing that it waits for. */
const stageOf = ({ priceRequests, pricedTooLate, state }: ReviewEntry) => {
  if (priceRequests.length > 0) return 'Prices wanted';
  if (pricedTooLate.length > 0) return 'Priced, not yet offered';
  return state === 'reviewed' ? 'Ready to send' : 'To review';
};
const stages: ReturnType<typeof stageOf>[] = [
  'Prices wanted',
  'Priced, not yet offered',
  'To review',
  'Ready to send',
];

export function ReviewQueue({ entries }: { entries: ReviewEntry[] }) {
  const navigation = useNavigation();
  const now = useMinute();
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="shield-checkmark-outline"
        tone="ok"
        title="Nothing to review"
        message="Health checks that technicians hand over, and their requests for a price, appear here."
      />
    );
  }
  return stages.map((stage) => {
    const waiting = entries.filter((entry) => stageOf(entry) === stage);
    return (
      waiting.length > 0 && (
        <Stack key={stage}>
          <SectionHeading title={stage} />
          <Grid columns={3}>
            {waiting.map((entry) => (
              <ReviewCard
                key={entry.job.id}
                entry={entry}
                now={now}
                onPress={() => navigation.navigate('Quote', { jobId: entry.job.id })}
              />
            ))}
          </Grid>
        </Stack>
      )
    );
  });
}
