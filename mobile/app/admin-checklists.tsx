import type { ChecklistTemplate } from '@workshop/core/api/checklist';
import { counted } from '@workshop/core/text/plural';
import { useState } from 'react';
import { BackHeader, Button, EmptyState, ListRow, Loaded, Screen, Stack, Text } from '../components';
import { useServerData } from '../contexts/serverData';
import { useSession } from '../contexts/session';
import { TemplateSheet, type EditedTemplate } from '../features/checklist/TemplateSheet';

const describe = ({ items, jobTypes }: ChecklistTemplate) =>
  `${counted(items.length, 'item')} · ${jobTypes.join(', ') || 'chosen job by job'}`;

export function AdminChecklistsScreen() {
  const { device } = useSession();
  const templates = useServerData('listChecklistTemplates', {});
  const [open, setOpen] = useState<EditedTemplate>();
  const startNew = () =>
    setOpen({
      id: device.newId(),
      name: '',
      jobTypes: [],
      items: [{ key: device.newId(), label: '', mandatory: false }],
    });
  return (
    <Screen
      header={<BackHeader title="Checklists" />}
      footer={<Button icon="add" label="New checklist" onPress={startNew} />}
    >
      <Text variant="small" tone="quiet">
        A job gets the checklist for its job type. Your changes reach only jobs that have not begun.
      </Text>
      <Loaded query={templates}>
        {(all) =>
          all.length === 0 ? (
            <EmptyState
              icon="list-outline"
              title="No checklists"
              message="Make one for each type of job that your planner sends."
            />
          ) : (
            <Stack gap="none">
              {all.map((template) => (
                <ListRow
                  key={template.id}
                  title={template.name}
                  detail={describe(template)}
                  onPress={() => setOpen(template)}
                />
              ))}
            </Stack>
          )
        }
      </Loaded>
      {open && (
        <TemplateSheet
          template={templates.data?.find(({ id }) => id === open.id) ?? open}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
