import type { ImportResult, Rejection } from '@workshop/core/api/imports';
import { withCommas } from '@workshop/core/text/import-summary';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Button, ListRow, Notice, Sheet, sheetListProps, Stack, TotalsStrip } from '../../components';

export function ResultTotals({ result }: { result: ImportResult }) {
  return (
    <TotalsStrip
      totals={[
        { label: 'New', value: withCommas(result.created) },
        { label: 'Changed', value: withCommas(result.updated) },
        { label: 'Same', value: withCommas(result.unchanged), tone: 'quiet' },
        {
          label: 'Rejected',
          value: withCommas(result.rejectedRows),
          tone: result.rejectedRows ? 'urgent' : 'quiet',
        },
      ]}
    />
  );
}

const SHOWN_IN_PLACE = 5;

export function Notes({ notes }: { notes: string[] }) {
  const [showingAll, setShowingAll] = useState(false);
  const shown = showingAll ? notes : notes.slice(0, SHOWN_IN_PLACE);
  return (
    <>
      {shown.map((note) => (
        <Notice key={note} message={note} />
      ))}
      {shown.length < notes.length && (
        <Button
          compact
          variant="plain"
          label={`Show all ${notes.length} notes`}
          onPress={() => setShowingAll(true)}
        />
      )}
    </>
  );
}

const RejectedRow = ({ row, column, message, last }: Rejection & { last?: boolean }) => (
  <ListRow
    icon="close-circle"
    iconTone="urgent"
    title={`Row ${row} · ${column}`}
    detail={message}
    last={last}
  />
);

export function RejectedRows({ result: { rejected, rejectedRows } }: { result: ImportResult }) {
  const [showingAll, setShowingAll] = useState(false);
  const first = rejected.slice(0, SHOWN_IN_PLACE);
  const listedRows = new Set(rejected.map(({ row }) => row)).size;
  return (
    <Stack gap="none">
      {first.map((each, at) => (
        <RejectedRow key={at} {...each} last={at === first.length - 1} />
      ))}
      {rejected.length > SHOWN_IN_PLACE && (
        <Button
          compact
          variant="plain"
          label={`Show ${withCommas(rejected.length - SHOWN_IN_PLACE)} more`}
          onPress={() => setShowingAll(true)}
        />
      )}
      <Sheet
        open={showingAll}
        title="Rejected rows"
        caption={
          listedRows < rejectedRows
            ? `${withCommas(listedRows)} of the ${withCommas(rejectedRows)} are listed`
            : undefined
        }
        scroll={false}
        onClose={() => setShowingAll(false)}
      >
        <FlatList
          {...sheetListProps}
          tabIndex={0}
          data={rejected}
          renderItem={({ item }) => <RejectedRow {...item} />}
        />
      </Sheet>
    </Stack>
  );
}
