import { WRITE_UP_LIMIT, writeUpFields } from '@workshop/core/api/job-lines';
import type { Job, JobLine, WriteUp } from '@workshop/core/api/jobs';
import { dotted } from '@workshop/core/jobs/words';
import { needsWriteUp, UNWRITTEN, writeUpPartNames, writeUpParts } from '@workshop/core/jobs/write-up';
import { Button, FormText, Notice, Sheet, useSchemaForm } from '../../components';
import { useEnqueue } from '../../contexts/serverData';
import { editLine } from '../../services/clock/job-intents';

const HINTS: WriteUp = {
  complaint: 'What was reported',
  cause: 'What you found, and how',
  correction: 'What you did, and how you checked it',
};

export function WriteUpSheet({ job, line, onClose }: { job: Job; line: JobLine; onClose: () => void }) {
  const enqueue = useEnqueue();
  const { control, handleSubmit, formState, changesIn } = useSchemaForm(
    writeUpFields,
    line.writeUp ?? UNWRITTEN,
  );
  const save = handleSubmit(async (typed) => {
    const changes = changesIn(typed);
    if (Object.keys(changes).length === 0 || (await enqueue(editLine(job, line, changes)))) onClose();
  });
  return (
    <Sheet
      title="Write-up"
      caption={dotted(job.lines.length > 1 && `Line ${line.code}`, line.description)}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save write-up" busy={formState.isSubmitting} onPress={save} />}
    >
      {needsWriteUp(line) && (
        <Notice
          tone="recommended"
          message="Warranty work needs all three parts before the job can be completed."
        />
      )}
      {writeUpParts.map((part) => (
        <FormText
          key={part}
          multiline
          control={control}
          name={part}
          label={writeUpPartNames[part]}
          hint={HINTS[part]}
          counter={WRITE_UP_LIMIT}
        />
      ))}
    </Sheet>
  );
}
