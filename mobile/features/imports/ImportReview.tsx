import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Refusal } from '@workshop/core/api/answer';
import type { ImportFormat, ImportResult } from '@workshop/core/api/imports';
import { recordsInWords, rowsInWords } from '@workshop/core/text/import-summary';
import {
  BackHeader,
  Button,
  confirm,
  ErrorState,
  messageOf,
  Notice,
  Screen,
  SectionHeading,
  Text,
} from '../../components';
import { ColumnMatches } from './ColumnMatches';
import { ImportProgress } from './ImportProgress';
import { PlannerNames } from './PlannerNames';
import { Notes, RejectedRows, ResultTotals } from './ResultDetails';
import type { ImportFlow, Upload } from './useImport';

interface Props {
  flow: ImportFlow;
  file: Upload;
  format: ImportFormat;
}

const goodRecords = ({ created, updated, unchanged }: ImportResult) => created + updated + unchanged;

const confirmLeaving = () =>
  confirm({
    title: 'Leave while it is importing?',
    message: 'The import carries on, but you will not see which rows were rejected.',
    confirmLabel: 'Leave',
    cancelLabel: 'Stay',
  });

export function ImportReview(props: Props) {
  const { flow, file } = props;
  const navigation = useNavigation();
  // This is a step inside Imports, so the phone's own back button or swipe returns there, as the header's does.
  usePreventRemove(true, async ({ data: { action } }) => {
    if (flow.save.isPending && !(await confirmLeaving())) return;
    if (action.type === 'GO_BACK' || action.type === 'POP') flow.close();
    else navigation.dispatch(action);
  });
  return (
    <Screen
      header={<BackHeader title={`Import ${file.kind}`} caption={file.name} />}
      footer={!flow.busy && <NextStep {...props} />}
    >
      <Stage {...props} />
    </Screen>
  );
}

function NextStep({ flow: { preview, save, pick, close }, file }: Props) {
  if (save.data) return <Button label="Done" onPress={close} />;
  const records = preview.data?.result ? goodRecords(preview.data.result) : 0;
  if (records > 0)
    return (
      <Button
        label={`Import ${recordsInWords(file.kind, records)}`}
        icon="cloud-upload-outline"
        onPress={() => save.mutate(file)}
      />
    );
  return <Button variant="plain" label="Choose another file" onPress={() => pick(file.kind)} />;
}

function Stage({ flow: { preview, save, busy, progress, match }, file, format }: Props) {
  if (busy) return <ImportProgress run={progress} doing={save.isPending ? 'Importing' : 'Checking'} />;
  if (save.data) {
    return (
      <>
        <Outcome
          title="Imported"
          result={save.data}
          advice="Correct these and import the file again. Rows that are already in will not be doubled."
        />
        {file.kind === 'jobs' && <PlannerNames />}
      </>
    );
  }
  if (!preview.data) {
    const { error } = preview;
    if (error instanceof Refusal && error.status < 500)
      return <ErrorState title="This file could not be read" error={error} />;
    return (
      <ErrorState title="This file could not be checked" error={error} onRetry={() => preview.mutate(file)} />
    );
  }
  const { problem, result, columns } = preview.data;
  return (
    <>
      {save.error && (
        <Notice
          tone="urgent"
          title="The import may not have finished"
          message={`${messageOf(save.error)} Importing again is safe.`}
        />
      )}
      {problem && (
        <Notice
          tone="recommended"
          title="Check the headings"
          message={`${problem} Match the columns below, or correct the file.`}
        />
      )}
      {result && (
        <Outcome
          title="Preview: nothing is saved yet"
          result={result}
          advice="These will be left out. The other rows can still be imported."
        />
      )}
      <SectionHeading title="Columns" />
      <Text variant="small" tone="quiet">
        Once you import this file, a match that you change is remembered for every later one.
      </Text>
      <ColumnMatches
        format={format}
        columns={columns}
        onMatch={(heading, field) => match(file, { heading, field })}
      />
    </>
  );
}

function Outcome({ title, result, advice }: { title: string; result: ImportResult; advice: string }) {
  return (
    <>
      <SectionHeading title={title} />
      <ResultTotals result={result} />
      {goodRecords(result) + result.rejectedRows === 0 && (
        <Notice tone="recommended" message="There are no rows under the headings. Choose another file." />
      )}
      <Notes notes={result.notes} />
      {result.rejectedRows > 0 && (
        <>
          <Notice
            tone="recommended"
            title={`${rowsInWords(result.rejectedRows)} rejected`}
            message={advice}
          />
          <RejectedRows result={result} />
        </>
      )}
    </>
  );
}
