import { formatLength } from '@workshop/core/clock/countdown';
import { typedEnd } from '@workshop/core/clock/typed-times';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Button, FormTime, Sheet, Text, useSchemaForm } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import type { Finish } from './finishTime';
import { useTimeWords } from './useTimeWords';

interface Props {
  plannerRef: string;
  since: string;
  /** Work cannot have gone on past this, as the technician then clocked on again. */
  latest?: number;
  /** What became of the clock, to end the sentence "You clocked on at 09:00, and …". */
  situation: string;
  onAnswer: (finish?: Finish) => void;
}

/** Asks when work really stopped, where the clock cannot say. */
export function FinishTimeSheet({ plannerRef, since, latest, situation, onAnswer }: Props) {
  const { connection } = useSession();
  const { timeZone } = useProfile().dealership;
  const words = useTimeWords();
  const finish = typedEnd(Date.parse(since), connection.serverNow, timeZone).refine(
    (at) => latest === undefined || at <= latest,
    latest ? `You clocked on again at ${words.time(latest + 1)}. Enter an earlier time` : undefined,
  );
  const form = useSchemaForm(z.object({ stoppedAt: finish }), { stoppedAt: '' });
  const typed = finish.safeParse(useWatch({ control: form.control, name: 'stoppedAt' })).data;
  const submit = form.handleSubmit(({ stoppedAt }) => onAnswer({ stoppedAt }));
  return (
    <Sheet
      title="When did you stop work?"
      caption={`Job ${plannerRef}`}
      dirty={form.formState.isDirty}
      onClose={() => onAnswer()}
      footer={
        <>
          <Button label={typed ? `Clock off at ${words.time(typed)}` : 'Clock off'} onPress={submit} />
          <Button
            label={`I worked until ${latest ? 'my next clock-on' : 'now'}`}
            variant="link"
            onPress={() => onAnswer({ stoppedAt: latest })}
          />
        </>
      }
    >
      <Text>
        You clocked on {words.moment(since)}, and {situation}.
      </Text>
      <FormTime
        control={form.control}
        name="stoppedAt"
        label="Finish time"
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
