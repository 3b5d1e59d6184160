import type { Output } from '@workshop/core/api';
import { templateItem, type TemplateItem } from '@workshop/core/api/vhc-template';
import { groupsOf } from '@workshop/core/vhc/findings';
import { useState } from 'react';
import {
  Button,
  IconButton,
  ListRow,
  mergeFields,
  SectionHeading,
  Stack,
  Text,
  TextSheet,
} from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { dotted } from '@workshop/core/jobs/words';
import { withGroupRenamed, withGroupUp, withItem, withItemUp, withoutItem } from './arrange';
import { TemplateItemSheet } from './TemplateItemSheet';

function describe({ gauge, fuels }: TemplateItem) {
  const limits = gauge && `Limits ${gauge.urgentBelow} and ${gauge.recommendedBelow} ${gauge.unit}`;
  return dotted(
    limits,
    gauge?.required && 'Reading required',
    fuels.length > 0 && `Only ${fuels.join(', ')}`,
  );
}

/** Each change is saved as it is made. */
export function TemplateEditor({ items, version }: Output<'getVhcTemplate'>) {
  const { device } = useSession();
  const [editing, setEditing] = useState<TemplateItem>();
  const [renaming, setRenaming] = useState<string>();
  const close = () => setEditing(undefined);
  const save = useCommand(
    (call, next: TemplateItem[]) => call('saveVhcTemplate', { body: { items: next, version } }),
    { onSuccess: close },
  );

  const current = items.find(({ key }) => key === editing?.key);

  const addTo = (group: string) =>
    setEditing({
      key: device.newId(),
      group,
      label: '',
      gauge: null,
      fuels: [],
      readyNotes: [],
      workKeywords: [],
    });
  const moveUp = (name: string, index: number, arranged: () => TemplateItem[]) =>
    index > 0 && (
      <IconButton
        icon="arrow-up"
        tone="quiet"
        label={`Move ${name} up`}
        disabled={save.isPending}
        onPress={() => save.mutate(arranged())}
      />
    );

  return (
    <>
      <Text variant="small" tone="quiet">
        Changes reach new jobs, and health checks that nobody has begun.
      </Text>
      {groupsOf(items).map((group, groupIndex) => (
        <Stack key={group.name} gap="none">
          <SectionHeading
            title={group.name}
            right={
              <>
                <IconButton
                  icon="create-outline"
                  tone="quiet"
                  label={`Rename ${group.name}`}
                  onPress={() => setRenaming(group.name)}
                />
                {moveUp(`the group ${group.name}`, groupIndex, () => withGroupUp(items, group.name))}
              </>
            }
          />
          {group.items.map((item, index) => (
            <ListRow
              key={item.key}
              title={item.label}
              detail={describe(item)}
              onPress={() => setEditing(item)}
              actions={moveUp(item.label, index, () => withItemUp(items, item.key)) || <></>}
            />
          ))}
          <Button
            compact
            variant="link"
            icon="add"
            label={`Add to ${group.name}`}
            onPress={() => addTo(group.name)}
          />
        </Stack>
      ))}
      <Button variant="plain" icon="add" label="Add an item in a new group" onPress={() => addTo('')} />
      {renaming && (
        <TextSheet
          title="Rename the group"
          caption="The name of another group merges the two."
          label="Name"
          schema={templateItem.shape.group}
          saved={renaming}
          onSave={(name) => save.mutateAsync(withGroupRenamed(items, renaming, name)).catch(() => false)}
          onClose={() => setRenaming(undefined)}
        />
      )}
      {editing && (
        <TemplateItemSheet
          item={editing}
          busy={save.isPending}
          onSave={(mine) =>
            save.mutate(withItem(items, mergeFields({ opened: editing, mine, theirs: current ?? editing })))
          }
          onRemove={current && (() => save.mutate(withoutItem(items, current.key)))}
          onClose={close}
        />
      )}
    </>
  );
}
