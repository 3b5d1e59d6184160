import type { ChecklistItem } from '@workshop/core/api/checklist';
import type { Job, JobLine } from '@workshop/core/api/jobs';
import { applicableItems, missingItems, percentDone } from '@workshop/core/jobs/checklist';
import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button, Loaded, Notice, ProgressBar, Row, Stack, Text, useListStyle } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { WriteUpButton } from '../write-up/WriteUpButton';
import { WriteUpSheet } from '../write-up/WriteUpSheet';
import { AddItemSheet } from './AddItemSheet';
import { ChecklistRow } from './ChecklistRow';
import { CompletionFooter } from './CompletionFooter';
import { ItemNoteSheet } from './ItemNoteSheet';
import { TemplateChoice } from './TemplateChoice';
import { useChecklist, useChecklistEdits } from './useChecklist';

export function ChecklistTab({ job }: { job: Job }) {
  return <Loaded query={useChecklist(job.id)}>{(items) => <Checklist job={job} items={items} />}</Loaded>;
}

function Progress({ items }: { items: ChecklistItem[] }) {
  if (items.length === 0)
    return <Notice tone="quiet" message="There is no checklist for this type of job." />;
  const percent = percentDone(items);
  return (
    <Stack gap="sm">
      <Row spread align="baseline">
        <Text variant="strong" grow tabular>
          {`${items.filter(({ done }) => done).length} of ${applicableItems(items).length} done`}
        </Text>
        <Text variant="small" tone="quiet" tabular>{`${percent}% complete`}</Text>
      </Row>
      <ProgressBar value={percent / 100} tone="ok" label="Checklist progress" />
    </Stack>
  );
}

function Checklist({ job, items }: { job: Job; items: ChecklistItem[] }) {
  const { role } = useProfile().user;
  const edits = useChecklistEdits(job.id);
  const [sheet, setSheet] = useState<ChecklistItem | 'add'>();
  const [writingUp, setWritingUp] = useState<JobLine>();
  const [stopped, setStopped] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const rows = useRef<View>(null);
  const firstMissingRow = useRef<View>(null);
  const missing = missingItems(items);
  const readOnly = role === 'parts' || job.status === 'complete';
  const onlyLine = job.lines.length === 1 && job.lines[0];
  const closeSheet = () => setSheet(undefined);

  function showMissing() {
    setStopped(true);
    if (rows.current)
      firstMissingRow.current?.measureLayout(rows.current, (_, y) => scroller.current?.scrollTo({ y }));
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={useListStyle()}
      >
        <Progress items={items} />
        <View ref={rows} collapsable={false}>
          {items.map((item) => (
            <ChecklistRow
              key={item.key}
              ref={item === missing[0] ? firstMissingRow : undefined}
              item={item}
              blocking={stopped && missing.includes(item)}
              readOnly={readOnly}
              onTick={edits.tick}
              onOpen={setSheet}
            />
          ))}
        </View>
        {!readOnly && (
          <Button variant="plain" compact icon="add" label="Add an item" onPress={() => setSheet('add')} />
        )}
        {onlyLine && role !== 'parts' && (
          <WriteUpButton line={onlyLine} onPress={() => setWritingUp(onlyLine)} />
        )}
        {!readOnly && role === 'controller' && <TemplateChoice job={job} />}
      </ScrollView>
      {role !== 'parts' && (
        <CompletionFooter
          job={job}
          items={items}
          stopped={stopped}
          onMissing={showMissing}
          onUnwritten={setWritingUp}
        />
      )}
      {writingUp && <WriteUpSheet job={job} line={writingUp} onClose={() => setWritingUp(undefined)} />}
      {sheet === 'add' && <AddItemSheet jobId={job.id} onClose={closeSheet} />}
      {typeof sheet === 'object' && <ItemNoteSheet item={sheet} onClose={closeSheet} />}
    </>
  );
}
