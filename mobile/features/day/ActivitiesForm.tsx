import { activityItems, type ActivityList } from '@workshop/core/api/day';
import { LUNCH, MOST_ACTIVITIES } from '@workshop/core/day/activities';
import { useFieldArray } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  Footer,
  FormText,
  IconButton,
  Notice,
  Row,
  ScrollBody,
  showRefusal,
  Stack,
  Text,
  toast,
  useLeaveGuard,
  useSchemaForm,
  useVersionedList,
} from '../../components';
import { useCommand } from '../../contexts/serverData';

const activitiesForm = z.object({ items: activityItems });
type Typed = z.infer<typeof activitiesForm>;

export function ActivitiesForm({ items, version }: ActivityList) {
  const form = useSchemaForm(activitiesForm, { items });
  const { control, formState } = form;
  const rows = useFieldArray({ control, name: 'items' });
  const list = useVersionedList<Typed['items'][number], number>({
    name: 'activities',
    saved: { rows: items, version },
    idOf: ({ key }) => key,
    read: () => form.getValues('items'),
    write: rows.replace,
  });
  const leave = useLeaveGuard(formState.isDirty);
  const save = useCommand(
    (call, typed: Typed) => call('saveActivities', { body: { ...typed, version: list.version } }),
    {
      onError: showRefusal(form),
      onSuccess() {
        toast('Activities saved', { tone: 'ok' });
        leave();
      },
    },
  );
  const listError = formState.errors.items?.root?.message ?? formState.errors.items?.message;
  return (
    <>
      <ScrollBody>
        <Text variant="small" tone="quiet">
          Technicians choose from these under Other time. One that you remove keeps its past hours.
        </Text>
        {rows.fields.map(({ id, key }, index) => (
          <Row key={id} align="flex-end">
            <Stack grow>
              <FormText
                control={control}
                name={`items.${index}.name`}
                label={`Activity ${index + 1}`}
                hint={key === LUNCH ? 'The meal break. It alone is not attended time.' : undefined}
              />
            </Stack>
            {key !== LUNCH && (
              <IconButton
                icon="trash-outline"
                tone="urgent"
                label={`Remove activity ${index + 1}`}
                onPress={() => rows.remove(index)}
              />
            )}
          </Row>
        ))}
        {rows.fields.length < MOST_ACTIVITIES && (
          <Button
            variant="plain"
            icon="add"
            label="Add an activity"
            onPress={() => rows.append({ name: '' })}
          />
        )}
      </ScrollBody>
      <Footer>
        {listError && <Notice tone="urgent" message={listError} />}
        {!save.isPending && !save.isSuccess && list.notice}
        <Button
          label="Save activities"
          busy={save.isPending}
          onPress={form.handleSubmit((typed) => save.mutate(typed))}
        />
      </Footer>
    </>
  );
}
