import type { ImportFormat, ImportKind } from '@workshop/core/api/imports';
import { importNames } from '@workshop/core/text/import-summary';
import { useState } from 'react';
import {
  Badge,
  Button,
  ListRow,
  messageOf,
  Row,
  SettingsCard,
  Sheet,
  toast,
  type IconName,
} from '../../components';
import { shareCsv } from '../../services/sharing/share-file';

const about: Record<ImportKind, { icon: IconName; sentence: string }> = {
  jobs: {
    icon: 'calendar-outline',
    sentence: 'Bookings from your planner. The order of the rows is each technician’s order of work.',
  },
  menu: {
    icon: 'pricetags-outline',
    sentence: 'Priced work for quoting. Quotes that were already made keep their prices.',
  },
  stock: { icon: 'cube-outline', sentence: 'Part numbers, barcodes and quantities on hand.' },
  tyres: {
    icon: 'disc-outline',
    sentence: 'Tyres by size, each with its grade and its price fitted, for quoting worn tyres.',
  },
  vehicles: {
    icon: 'car-outline',
    sentence: 'Your register of vehicles, which fills in their details by registration or VIN.',
  },
  history: {
    icon: 'time-outline',
    sentence: 'Past jobs, shown on the History tab. Attach their documents under Vehicles.',
  },
};

export function FormatCard({
  format: { kind, fields, template },
  onPick,
}: {
  format: ImportFormat;
  onPick: () => void;
}) {
  const [showingColumns, setShowingColumns] = useState(false);
  const saveTemplate = () =>
    shareCsv(`${kind}-template.csv`, template).catch((error: unknown) =>
      toast(messageOf(error), { tone: 'urgent' }),
    );

  return (
    <SettingsCard
      grow
      {...about[kind]}
      title={importNames[kind]}
      button={{ label: `Choose ${kind} file`, icon: 'document-attach-outline', onPress: onPick }}
    >
      <Row wrap gap="lg">
        <Button
          compact
          variant="link"
          icon="download-outline"
          label="Template"
          aria-label={`Template for ${kind}`}
          onPress={saveTemplate}
        />
        <Button
          compact
          variant="link"
          icon="list-outline"
          label="Columns"
          aria-label={`Columns for ${kind}`}
          onPress={() => setShowingColumns(true)}
        />
      </Row>
      <Sheet
        open={showingColumns}
        title={`${importNames[kind]} columns`}
        caption="In any order. The usual DMS headings work too, and you can match any other."
        gap="none"
        onClose={() => setShowingColumns(false)}
      >
        {fields.map(({ name, label, example, required }) => (
          <ListRow
            key={name}
            title={label}
            detail={`Such as ${example}`}
            right={required && <Badge label="Required" tone="action" />}
          />
        ))}
      </Sheet>
    </SettingsCard>
  );
}
