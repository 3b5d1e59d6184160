import { checklistTemplateFields, type VersionedTemplate } from '@workshop/core/api/checklist';
import { commaList } from '@workshop/core/api/fields';
import { useFieldArray } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { z } from 'zod';
import {
  Button,
  Card,
  confirm,
  FormSwitch,
  FormText,
  IconButton,
  Notice,
  Row,
  Sheet,
  showRefusal,
  Stack,
  useIsCramped,
  useSchemaForm,
  useVersionedList,
} from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';

const templateForm = checklistTemplateFields.extend({
  jobTypes: commaList.pipe(checklistTemplateFields.shape.jobTypes),
});

interface Props {
  /** As it stands now. One that is not saved yet has no version. */
  template: EditedTemplate;
  onClose: () => void;
}

export type EditedTemplate = Omit<VersionedTemplate, 'dealershipId' | 'itemsVersion'> & {
  itemsVersion?: string;
};

export function TemplateSheet({ template: { id, name, jobTypes, items, itemsVersion }, onClose }: Props) {
  const { device } = useSession();
  const form = useSchemaForm(templateForm, { name, jobTypes: jobTypes.join(', '), items });
  const { control, formState } = form;
  const cramped = useIsCramped();
  const steps = useFieldArray({ control, name: 'items' });
  const list = useVersionedList({
    name: 'items',
    saved: { rows: items, version: itemsVersion },
    idOf: ({ key }) => key,
    read: () => form.getValues('items'),
    write: steps.replace,
  });
  const isNew = list.version === undefined;
  const save = useCommand(
    (call, typed: z.output<typeof templateForm>) => {
      const changes = isNew ? typed : form.changesIn(typed);
      const relisted = (changes.items || list.merged) && { items: typed.items, itemsVersion: list.version };
      return call('saveChecklistTemplate', { params: { id }, body: { ...changes, ...relisted } });
    },
    {
      onSuccess: onClose,
      onError: showRefusal(form),
    },
  );
  const remove = useCommand((call) => call('deleteChecklistTemplate', { params: { id } }), {
    onSuccess: onClose,
  });
  const askToRemove = async () => {
    const message = 'Jobs that have begun keep their items.';
    if (await confirm({ title: `Delete “${name}”?`, message, confirmLabel: 'Delete', danger: true }))
      remove.mutate();
  };
  const listError = formState.errors.items?.root?.message ?? formState.errors.items?.message;

  return (
    <Sheet
      title={isNew ? 'New checklist' : name}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={
        <>
          {!save.isPending && list.notice}
          <Button
            label="Save checklist"
            busy={save.isPending}
            onPress={form.handleSubmit((body) => save.mutate(body))}
          />
        </>
      }
    >
      <FormText control={control} name="name" label="Name" />
      <FormText
        control={control}
        name="jobTypes"
        label="Job types"
        hint="As your planner names them, with commas between"
        autoCapitalize="none"
      />
      {steps.fields.map((step, index) => (
        <Card key={step.id}>
          <FormText control={control} name={`items.${index}.label`} label={`Item ${index + 1}`} />
          <Row wrap gap="none" style={styles.controls}>
            <Stack style={[styles.mandatory, { width: cramped ? '100%' : 148 }]}>
              <FormSwitch control={control} name={`items.${index}.mandatory`} label="Mandatory" last />
            </Stack>
            <IconButton
              icon="arrow-up"
              label={`Move item ${index + 1} up`}
              disabled={index === 0}
              onPress={() => steps.move(index, index - 1)}
            />
            <IconButton
              icon="trash-outline"
              tone="urgent"
              label={`Remove item ${index + 1}`}
              onPress={() => steps.remove(index)}
            />
          </Row>
        </Card>
      ))}
      {listError && <Notice tone="urgent" message={listError} />}
      <Button
        variant="plain"
        icon="add"
        label="Add an item"
        onPress={() => steps.append({ key: device.newId(), label: '', mandatory: false })}
      />
      {!isNew && (
        <Button
          variant="link"
          tone="urgent"
          label="Delete checklist"
          busy={remove.isPending}
          onPress={askToRemove}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'flex-end' },
  mandatory: { flexGrow: 1 },
});
