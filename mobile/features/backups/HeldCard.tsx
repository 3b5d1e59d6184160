import { Button, confirm, ListRow, SettingsCard, Stack, type IconName } from '../../components';
import { useCommand } from '../../contexts/serverData';

interface HeldRow {
  id: string;
  title: string;
  detail: string;
}

interface Props {
  icon: IconName;
  title: string;
  sentence: string;
  rows: HeldRow[];
  stopLabel: string;
  /** What follows from stopping one. */
  stopMeans: string;
  allowLabel: string;
}

/** The controller stops those that should not work, and then allows the rest together. */
export function HeldCard({ rows, stopLabel, stopMeans, allowLabel, ...card }: Props) {
  const allow = useCommand((call, ids: string[]) => call('allowHeld', { body: { ids } }));
  const stop = useCommand((call, id: string) => call('stopHeld', { params: { id } }));
  if (rows.length === 0) return null;

  async function askToStop({ id, title }: HeldRow) {
    const question = { title: `${stopLabel} ${title}?`, message: stopMeans, confirmLabel: stopLabel };
    if (await confirm({ ...question, danger: true })) stop.mutate(id);
  }

  return (
    <SettingsCard
      {...card}
      button={{
        label: allowLabel,
        variant: 'filled',
        busy: allow.isPending,
        disabled: stop.isPending,
        onPress: () => allow.mutate(rows.map(({ id }) => id)),
      }}
    >
      <Stack gap="none">
        {rows.map((row, at) => (
          <ListRow
            key={row.id}
            title={row.title}
            detail={row.detail}
            last={at === rows.length - 1}
            actions={
              <Button
                compact
                variant="link"
                tone="urgent"
                label={stopLabel}
                aria-label={`${stopLabel} ${row.title}`}
                onPress={() => askToStop(row)}
              />
            }
          />
        ))}
      </Stack>
    </SettingsCard>
  );
}
