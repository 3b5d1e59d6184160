import type { Job } from '@workshop/core/api/jobs';
import { formatLength } from '@workshop/core/clock/countdown';
import { typedEnd } from '@workshop/core/clock/typed-times';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormText, Sheet, Text, useSchemaForm } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import type { Finish } from './finishTime';
import { useTimeWords } from './useTimeWords';

interface Props {
  job: Job;
  onAnswer: (finish?: Finish) => void;
}

/** Asks when work really stopped, on a job whose clock was left running. */
export function FinishTimeSheet({ job, onAnswer }: Props) {
  const { connection } = useSession();
  const { timeZone } = useProfile().dealership;
  const words = useTimeWords();
  const since = job.runningSince ?? '';
  const finish = typedEnd(Date.parse(since), connection.serverNow, timeZone);
  const form = useSchemaForm(z.object({ stoppedAt: finish }), { stoppedAt: '' });
  const typed = finish.safeParse(useWatch({ control: form.control, name: 'stoppedAt' })).data;
  const submit = form.handleSubmit(({ stoppedAt }) => onAnswer({ stoppedAt }));
  return (
    <Sheet
      title="When did you stop work?"
      caption={`Job ${job.plannerRef}`}
      dirty={form.formState.isDirty}
      onClose={() => onAnswer()}
      footer={
        <>
          <Button label={typed ? `Clock off at ${words.time(typed)}` : 'Clock off'} onPress={submit} />
          <Button label="I worked until now" variant="link" onPress={() => onAnswer({})} />
        </>
      }
    >
      <Text>You clocked on {words.moment(since)}, and the clock is still running.</Text>
      <FormText
        control={form.control}
        name="stoppedAt"
        label="Finish time"
        inputMode="decimal"
        hint={
          typed
            ? `Time worked: ${formatLength(typed - Date.parse(since))}. Your controller sees that you entered it.`
            : 'On the 24-hour clock, such as 17:15 or 1715'
        }
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
