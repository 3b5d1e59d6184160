import type { DiskUse } from '@workshop/core/api/storage';
import { formatSize } from '@workshop/core/media/limits';
import { Loaded, Notice, Row, SettingsCard, Text } from '../../components';
import { useServerData } from '../../contexts/serverData';

const ROWS: [label: string, figure: keyof DiskUse][] = [
  ['Videos', 'videoBytes'],
  ['Photos', 'photoBytes'],
  ['Documents', 'documentBytes'],
  ['The server’s database', 'databaseBytes'],
  ['Free on the server’s disk', 'freeBytes'],
];

/** A busy workshop's videos take this in a few days. */
const LITTLE_ROOM_BYTES = 5e9;

export function DiskUseCard() {
  const diskUse = useServerData('getDiskUse', {});
  return (
    <SettingsCard
      icon="pie-chart-outline"
      title="Disk use"
      sentence="Backups and thumbnails take room besides this."
    >
      <Loaded query={diskUse}>
        {(bytes) => (
          <>
            {ROWS.map(([label, figure]) => (
              <Row key={figure}>
                <Text grow>{label}</Text>
                <Text variant="strong">{formatSize(bytes[figure])}</Text>
              </Row>
            ))}
            {bytes.freeBytes < LITTLE_ROOM_BYTES && (
              <Notice
                tone="urgent"
                title="The disk is nearly full"
                message="Nothing can be saved once it fills. Tell whoever runs your server."
              />
            )}
          </>
        )}
      </Loaded>
    </SettingsCard>
  );
}
