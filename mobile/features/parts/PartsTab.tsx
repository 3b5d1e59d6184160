import { useNavigation } from '@react-navigation/native';
import type { Job } from '@workshop/core/api/jobs';
import type { Part, StockItem } from '@workshop/core/api/parts';
import { useState } from 'react';
import { Button, Footer, Grid, Loaded, Row, ScrollBody, Stack } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { NoteSheet, NotesThread } from './NotesThread';
import { PartsList, RequestsList } from './PartsList';
import { IssueSheet, PrepareSheet } from './QuantitySheet';
import { ReturnSheet } from './ReturnSheet';
import { ReturnsList } from './ReturnsList';
import { StockSearchSheet } from './StockSearchSheet';
import { preferPrepared, useParts, type PickedPart } from './useParts';

type OpenSheet =
  | { kind: 'note' | 'search' }
  | { kind: 'issue'; picked: PickedPart }
  | { kind: 'return'; picked: Part }
  | { kind: 'prepare'; picked: StockItem };

/** The same view for both sides: a technician issues parts, and the parts team prepares them. */
export function PartsTab({ job: { id: jobId } }: { job: Job }) {
  const navigation = useNavigation();
  const { role } = useProfile().user;
  const parts = useParts(jobId);
  const [sheet, setSheet] = useState<OpenSheet>();
  const close = () => setSheet(undefined);
  const issuing = role === 'technician';
  const findLabel = issuing ? 'Issue part' : 'Add part';
  const noteLabel = role === 'parts' ? 'Reply' : 'Note to parts';

  const pick = (item: StockItem) =>
    setSheet(
      issuing
        ? { kind: 'issue', picked: preferPrepared(item, parts.data ?? []) }
        : { kind: 'prepare', picked: item },
    );
  function scan() {
    close();
    navigation.navigate('BarcodeScan', { jobId });
  }

  return (
    <>
      <ScrollBody>
        <Grid gap="xxl">
          <Stack gap="lg">
            <Loaded query={parts} part="The parts">
              {(rows) => (
                <>
                  <RequestsList jobId={jobId} />
                  <PartsList
                    parts={rows}
                    onIssue={(picked) => setSheet({ kind: 'issue', picked })}
                    onReturn={(picked) => setSheet({ kind: 'return', picked })}
                  />
                  <ReturnsList parts={rows} />
                </>
              )}
            </Loaded>
          </Stack>
          <NotesThread jobId={jobId} />
        </Grid>
      </ScrollBody>
      <Footer>
        <Row wrap>
          <Button
            grow
            variant="plain"
            icon="chatbubble-outline"
            label={noteLabel}
            onPress={() => setSheet({ kind: 'note' })}
          />
          <Button
            grow
            icon={issuing ? 'barcode-outline' : 'add'}
            label={findLabel}
            onPress={() => setSheet({ kind: 'search' })}
          />
        </Row>
      </Footer>
      {sheet?.kind === 'note' && <NoteSheet jobId={jobId} title={noteLabel} onClose={close} />}
      {sheet?.kind === 'search' && (
        <StockSearchSheet
          title={findLabel}
          onPick={pick}
          onScan={issuing ? scan : undefined}
          onClose={close}
        />
      )}
      {sheet?.kind === 'issue' && <IssueSheet jobId={jobId} picked={sheet.picked} onClose={close} />}
      {sheet?.kind === 'return' && <ReturnSheet part={sheet.picked} onClose={close} />}
      {sheet?.kind === 'prepare' && <PrepareSheet jobId={jobId} picked={sheet.picked} onClose={close} />}
    </>
  );
}
