import { plannerKeyFields } from '@workshop/core/api/planner';
import { Button, FormText, Notice, Sheet, showRefusal, Text, useSchemaForm } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { copy } from './copy';

export function NewKeySheet({ onClose }: { onClose: () => void }) {
  const form = useSchemaForm(plannerKeyFields, { name: '' });
  const add = useCommand((call, body: { name: string }) => call('addPlannerKey', { body }), {
    onError: showRefusal(form),
  });
  const submit = form.handleSubmit((body) => add.mutateAsync(body).catch(() => false));
  const { isDirty } = form.formState;

  if (add.data) {
    const { name, key } = add.data;
    return (
      <Sheet
        title={`Key for ${name}`}
        onClose={onClose}
        footer={<Button icon="copy-outline" label="Copy key" onPress={() => copy(key)} />}
      >
        <Text selectable variant="label" testID="planner-key">
          {key}
        </Text>
        <Notice
          tone="recommended"
          message="Copy it now, because it is not shown again. Keep it as safe as a password."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Make a key"
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Make key" busy={add.isPending} onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="name"
        label="Name"
        hint="The system that will use it"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
