import {
  FOLLOW_UP_NOTE_LIMIT,
  followUpChanges,
  type FollowUp,
  type FollowUpChanges,
} from '@workshop/core/api/follow-ups';
import { addDays } from '@workshop/core/time/calendar';
import { briefDay } from '@workshop/core/report/words';
import { Button, FormSelect, FormText, messageOf, Row, Sheet, toast, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { useToday } from '../../contexts/useTick';
import { dotted } from '@workshop/core/jobs/words';

const delays = { Tomorrow: 1, 'In a week': 7, 'In a month': 30, 'In three months': 91, 'In six months': 182 };

export function FollowUpSheet({ followUp, onClose }: { followUp: FollowUp; onClose: () => void }) {
  const { reportId, itemId, label, dueDate, note, customerFirstName, customerContact } = followUp;
  const session = useSession();
  const today = useToday();
  const params = { reportId, itemId };
  const { control, handleSubmit, formState, changesIn } = useSchemaForm(followUpChanges, {
    dueDate,
    note: note ?? '',
  });
  const reopen = () =>
    session.client.call('changeFollowUp', { params, body: { outcome: null } }).then(
      () => session.refresh(),
      (error: unknown) => toast(messageOf(error), { tone: 'urgent' }),
    );
  const change = useCommand(
    async (call, body: FollowUpChanges) => {
      await call('changeFollowUp', { params, body });
      if (body.outcome) toast(`${label} is off the list`, { action: { label: 'Undo', onPress: reopen } });
    },
    { onSuccess: onClose },
  );
  const save = (outcome?: FollowUpChanges['outcome']) =>
    handleSubmit((fields) => change.mutate({ ...changesIn(fields), outcome }));
  const later = Object.entries(delays).map(([words, days]) => ({
    value: addDays(today, days),
    label: words,
    detail: briefDay(addDays(today, days)),
  }));

  return (
    <Sheet
      title={label}
      caption={dotted(customerFirstName, customerContact)}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button label="Save" busy={change.isPending} onPress={save()} />}
    >
      <FormSelect
        control={control}
        name="dueDate"
        label="Follow up"
        options={[
          { value: dueDate, label: briefDay(dueDate) },
          ...later.filter(({ value }) => value !== dueDate),
        ]}
      />
      <FormText control={control} name="note" label="Note" multiline counter={FOLLOW_UP_NOTE_LIMIT} />
      <Row>
        <Button
          grow
          variant="plain"
          icon="checkmark"
          label="Booked in"
          disabled={change.isPending}
          onPress={save('booked')}
        />
        <Button
          grow
          variant="plain"
          icon="close"
          label="Not wanted"
          disabled={change.isPending}
          onPress={save('not_wanted')}
        />
      </Row>
    </Sheet>
  );
}
