import type { Job } from '@workshop/core/api/jobs';
import { isOnJob, technicianName } from '@workshop/core/jobs/lines';
import { ListRow, Loaded, Sheet, Text, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useTechnicianOptions } from './useTechnicianOptions';

export function AddHelperSheet({ job, onClose }: { job: Job; onClose: () => void }) {
  const { options, staff } = useTechnicianOptions();
  const others = options.filter(({ value }) => !isOnJob(job, value));
  const add = useCommand(
    async (call, techId: string) =>
      technicianName(await call('addHelper', { params: { id: job.id, techId } }), techId),
    {
      onSuccess(name) {
        onClose();
        toast(`Job ${job.plannerRef} is on ${name}’s list too`);
      },
    },
  );
  return (
    <Sheet
      title="Add a technician"
      caption={`They share job ${job.plannerRef}’s sold hours by the time that they work`}
      gap="none"
      onClose={onClose}
    >
      <Loaded query={staff} part="The staff list">
        {() =>
          others.length === 0 ? (
            <Text tone="quiet">Every technician is on this job already.</Text>
          ) : (
            others.map(({ value, label }) => (
              <ListRow
                key={value}
                role="button"
                icon="person-add-outline"
                title={label}
                disabled={add.isPending}
                onPress={() => add.mutate(value)}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
