import { LONGEST_JOB_SEARCH, MOST_JOBS_FOUND } from '@workshop/core/api/board';
import { technicianName, workSummary } from '@workshop/core/jobs/lines';
import { dotted } from '@workshop/core/jobs/words';
import { counted } from '@workshop/core/text/plural';
import { periodInWords } from '@workshop/core/time/periods';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { useDebounce } from 'use-debounce';
import { Card, ListRow, Loaded, Stack, Text } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { StatusBadge } from '../clock/StatusBadge';

const TYPING_PAUSE = 200;

function summary(count: number) {
  if (count === 0)
    return 'No job matches. For one from over 90 days ago, give its whole number or registration.';
  return count === MOST_JOBS_FOUND
    ? `The first ${count} jobs. Type more to narrow it.`
    : counted(count, 'job');
}

export function FoundJobs({ typed, onOpen }: { typed: string; onOpen: (jobId: string) => void }) {
  const [search] = useDebounce(typed.slice(0, LONGEST_JOB_SEARCH), TYPING_PAUSE);
  const found = useServerData('searchJobs', { query: { search } }, { keepPrevious: true });
  return (
    <Card aria-label="Jobs found">
      <Loaded query={found} part="The search">
        {(jobs) => (
          <Stack gap="none">
            <Text variant="small" tone="quiet" aria-live="polite">
              {summary(jobs.length)}
            </Text>
            {jobs.map((job, index) => (
              <ListRow
                key={job.id}
                title={dotted(vehicleLabel(job.vehicle), `Job ${job.plannerRef}`, job.customerFirstName)}
                detail={dotted(
                  periodInWords({ from: job.plannedDate, to: job.plannedDate }),
                  job.allocatedTechId && technicianName(job, job.allocatedTechId),
                  workSummary(job),
                )}
                right={<StatusBadge job={job} />}
                last={index === jobs.length - 1}
                onPress={() => onOpen(job.id)}
              />
            ))}
          </Stack>
        )}
      </Loaded>
    </Card>
  );
}
