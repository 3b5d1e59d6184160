import type { PlannerKey } from '@workshop/core/api/planner';
import { briefMoment } from '@workshop/core/report/words';
import { useState } from 'react';
import { Button, confirm, ListRow, SettingsCard, Stack, toast } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { dotted } from '@workshop/core/jobs/words';
import { NewKeySheet } from './NewKeySheet';

export function KeysCard({ keys }: { keys: PlannerKey[] }) {
  const { timeZone } = useProfile().dealership;
  const [adding, setAdding] = useState(false);
  const revoke = useCommand((call, id: string) => call('revokePlannerKey', { params: { id } }), {
    onSuccess: () => toast('Key revoked'),
  });

  async function askToRevoke({ id, name }: PlannerKey) {
    const message = 'Whatever uses it stops syncing at once. This cannot be undone.';
    if (
      await confirm({
        title: `Revoke the key for ${name}?`,
        message,
        confirmLabel: 'Revoke key',
        danger: true,
      })
    )
      revoke.mutate(id);
  }

  return (
    <SettingsCard
      grow
      icon="key-outline"
      title="API keys"
      sentence="With a key, your DMS sends jobs and reads back clockings, approved work, issued parts and completions."
      button={{ label: 'Make a key', icon: 'add', onPress: () => setAdding(true) }}
    >
      <Stack gap="none">
        {keys.map((key, at) => (
          <ListRow
            key={key.id}
            title={key.name}
            detail={dotted(
              `Ends ${key.ending}`,
              key.lastUsedAt ? `Used ${briefMoment(key.lastUsedAt, timeZone)}` : 'Never used',
            )}
            last={at === keys.length - 1}
            actions={
              <Button
                compact
                variant="link"
                tone="urgent"
                label="Revoke"
                aria-label={`Revoke ${key.name}`}
                onPress={() => askToRevoke(key)}
              />
            }
          />
        ))}
      </Stack>
      {adding && <NewKeySheet onClose={() => setAdding(false)} />}
    </SettingsCard>
  );
}
