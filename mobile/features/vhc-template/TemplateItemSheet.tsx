import type { TemplateItem } from '@workshop/core/api/vhc-template';
import { useController, useWatch } from 'react-hook-form';
import { Button, confirm, FormSwitch, FormText, Notice, Row, Sheet, useSchemaForm } from '../../components';
import { FuelsField } from '../vhc/FuelsField';
import { templateForm, toForm } from './templateForm';

interface Props {
  item: TemplateItem;
  busy: boolean;
  onSave: (item: TemplateItem) => void;
  /** Left out for an item that is not in the template yet. */
  onRemove?: () => void;
  onClose: () => void;
}

export function TemplateItemSheet({ item, busy, onSave, onRemove, onClose }: Props) {
  const { control, handleSubmit, formState } = useSchemaForm(templateForm, toForm(item));
  const measured = useWatch({ control, name: 'measured' });
  const { field: only } = useController({ control, name: 'fuels' });
  const number = { control, inputMode: 'decimal', style: { flex: 1 } } as const;

  async function remove() {
    const sure = await confirm({
      title: `Remove “${item.label}”?`,
      message: 'Health checks that have been begun keep it.',
      confirmLabel: 'Remove',
      danger: true,
    });
    if (sure) onRemove?.();
  }

  return (
    <Sheet
      title={onRemove ? 'Edit item' : 'New item'}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save" busy={busy} onPress={handleSubmit((saved) => onSave(saved))} />}
    >
      {item.label !== '' && !onRemove && !busy && (
        <Notice tone="recommended" message="Someone else has removed this item. Saving puts it back." />
      )}
      <FormText control={control} name="label" label="Item" />
      <FormText control={control} name="group" label="Group" hint="A new name starts a new group." />
      <FormSwitch
        control={control}
        name="measured"
        label="Measured"
        detail="A low reading suggests the status"
        last
      />
      {measured && (
        <>
          <Row align="flex-start">
            <FormText {...number} name="gauge.urgentBelow" label="Urgent below" />
            <FormText {...number} name="gauge.recommendedBelow" label="Recommended below" />
          </Row>
          <Row align="flex-start">
            <FormText {...number} name="gauge.max" label="Highest reading" />
            <FormText
              control={control}
              name="gauge.unit"
              label="Unit"
              autoCapitalize="none"
              style={number.style}
            />
          </Row>
          <FormSwitch
            control={control}
            name="gauge.threeReadings"
            label="Three readings"
            detail="Inner, middle and outer; the lowest counts"
          />
          <FormSwitch
            control={control}
            name="gauge.required"
            label="Reading required"
            detail="Rest OK skips it, and the check cannot be sent without it"
            last
          />
        </>
      )}
      <FormText
        control={control}
        name="readyNotes"
        label="Ready-made notes"
        hint="One on each line, in words that a customer knows."
        multiline
      />
      <FormText
        control={control}
        name="workKeywords"
        label="Suggested work"
        hint="Words from the names of menu items, best first, such as: front pads, brake pads"
        autoCapitalize="none"
      />
      <FuelsField hint="Tick none for every vehicle." value={only.value} onChange={only.onChange} />
      {onRemove && (
        <Button
          variant="plain"
          tone="urgent"
          icon="trash-outline"
          label="Remove this item"
          onPress={remove}
        />
      )}
    </Sheet>
  );
}
