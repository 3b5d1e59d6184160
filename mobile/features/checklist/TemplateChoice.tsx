import type { Job } from '@workshop/core/api/jobs';
import { LoadFailure, Select } from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';

const BY_JOB_TYPE = '';

/** Lets the controller give one job a different checklist from that of its job type. */
export function TemplateChoice({ job }: { job: Job }) {
  const query = useServerData('listChecklistTemplates', {});
  const templates = query.data;
  const choose = useCommand((call, id: string) =>
    call('chooseChecklist', { params: { id: job.id }, body: { checklistTemplateId: id || null } }),
  );
  if (!templates) return <LoadFailure query={query} part="The other checklists" />;
  return (
    <Select
      label="Checklist"
      options={[
        { value: BY_JOB_TYPE, label: 'The one for this job type' },
        ...templates.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={templates.find(({ id }) => id === job.checklistTemplateId)?.id ?? BY_JOB_TYPE}
      onChange={choose.mutate}
    />
  );
}
