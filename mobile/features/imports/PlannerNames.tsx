import type { PlannerName } from '@workshop/core/api/imports';
import { SECOND } from '@workshop/core/time/calendar';
import { Grid, SectionHeading, Select, Text, toast } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';

const NOBODY = '';

function hintFor({ jobsWaiting }: PlannerName) {
  if (jobsWaiting === 0) return undefined;
  return jobsWaiting === 1 ? '1 job is waiting for this' : `${jobsWaiting} jobs are waiting for this`;
}

/** The planner's names for technicians that Staff does not know, each with who is meant. */
export function PlannerNames() {
  const names = useServerData('listPlannerNames', {}, { pollEvery: 5 * SECOND }).data ?? [];
  const staff = useServerData('listStaff', {}).data ?? [];
  const match = useCommand(
    (call, { id, techId }: Pick<PlannerName, 'id' | 'techId'>) =>
      call('matchPlannerName', { params: { id }, body: { techId } }),
    { onSuccess: () => toast('The match is saved') },
  );
  if (names.length === 0) return null;

  const technicians = staff.filter(({ role, active }) => role === 'technician' && active);
  const options = [
    { value: NOBODY, label: 'Not matched' },
    ...technicians.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <>
      <SectionHeading title="Technicians in the planner" />
      <Text variant="small" tone="quiet">
        Say once who is meant. Their waiting jobs go to them now, and so do later ones.
      </Text>
      <Grid>
        {names.map((each) => (
          <Select
            key={each.id}
            label={each.name ?? 'Former staff'}
            hint={hintFor(each)}
            options={options}
            value={technicians.find(({ id }) => id === each.techId)?.id ?? NOBODY}
            onChange={(techId) => match.mutate({ id: each.id, techId: techId || null })}
          />
        ))}
      </Grid>
    </>
  );
}
