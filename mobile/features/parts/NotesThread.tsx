import { PARTS_NOTE_LIMIT, partsRoutes, type PartsNote } from '@workshop/core/api/parts';
import { useIsFocused } from '@react-navigation/native';
import { weekdayMoment } from '@workshop/core/report/words';
import { useEffect, useState } from 'react';
import {
  Badge,
  Button,
  Card,
  FormText,
  Loaded,
  Row,
  SectionHeading,
  Sheet,
  Stack,
  Text,
  useSchemaForm,
} from '../../components';
import { useCommand, useEnqueue, useProfile } from '../../contexts/serverData';
import { useIsOnline, useSession } from '../../contexts/session';
import { useUnreadNotes } from './UnreadNotes';
import { UNSENT, useNotes } from './useNotes';

/** Marks the thread read, and returns the notes that were unread, so that they stay marked while it is open. */
function useMarkRead(jobId: string): readonly string[] {
  const session = useSession();
  const canMark = [useIsFocused(), useIsOnline()].every(Boolean);
  const unread = useUnreadNotes(jobId).map(({ id }) => id);
  const [seen, setSeen] = useState(unread);
  if (unread.some((id) => !seen.includes(id))) setSeen([...new Set([...seen, ...unread])]);
  const ids = unread.join();
  useEffect(() => {
    if (!ids || !canMark) return;
    session.client
      .call('markPartsNotesRead', { body: { jobId, ids: ids.split(',') } })
      .then(() => session.refresh([{ topic: 'job', jobId }]))
      .catch(() => undefined); // They stay unread, and are marked next time.
  }, [ids, canMark, jobId, session]);
  return seen;
}

function Receipt({ note, isNew }: { note: PartsNote; isNew: boolean }) {
  const { user } = useProfile();
  if (isNew) return <Badge label="New" tone="action" icon="ellipse" />;
  if (note.authorId === UNSENT) return <Badge label="Waiting to send" tone="quiet" icon="time-outline" />;
  if (note.authorId !== user.id) return null;
  const read = note.fromParts ? note.readByTechnician : note.readByParts;
  return read ? (
    <Badge label="Read" tone="ok" icon="checkmark-done" />
  ) : (
    <Badge label="Sent" tone="quiet" icon="checkmark" />
  );
}

export function NotesThread({ jobId }: { jobId: string }) {
  const notes = useNotes(jobId);
  const fresh = useMarkRead(jobId);
  return (
    <Stack>
      <SectionHeading title="Notes" />
      <Loaded query={notes} part="The notes">
        {(all) => <Notes notes={all} fresh={fresh} />}
      </Loaded>
    </Stack>
  );
}

function MarkDone({ note: { id, jobId } }: { note: PartsNote }) {
  const mark = useCommand((call) => call('markPartsNotesDone', { body: { jobId, ids: [id] } }));
  return (
    <Row>
      <Button
        compact
        variant="plain"
        icon="checkmark"
        label="Mark done"
        busy={mark.isPending}
        onPress={mark.mutate}
      />
    </Row>
  );
}

function Notes({ notes, fresh }: { notes: PartsNote[]; fresh: readonly string[] }) {
  const {
    user,
    dealership: { timeZone },
  } = useProfile();
  return (
    <>
      {notes.length === 0 && (
        <Text variant="small" tone="quiet">
          Notes between the technician and the parts team appear here.
        </Text>
      )}
      {[...notes].reverse().map((note) => (
        <Card key={note.id} stripe={note.fromParts ? 'action' : 'quiet'}>
          <Row spread>
            <Text
              variant="small"
              tone="quiet"
              grow
            >{`${note.authorName} · ${weekdayMoment(note.at, timeZone)}`}</Text>
            <Receipt note={note} isNew={fresh.includes(note.id)} />
          </Row>
          <Text selectable>{note.text}</Text>
          {note.awaitsParts && user.role !== 'technician' && <MarkDone note={note} />}
        </Card>
      ))}
    </>
  );
}

const noteForm = partsRoutes.addPartsNote.body.pick({ text: true });

export function NoteSheet({ jobId, title, onClose }: { jobId: string; title: string; onClose: () => void }) {
  const enqueue = useEnqueue();
  const { device } = useSession();
  const { control, handleSubmit, formState } = useSchemaForm(noteForm, { text: '' });
  const send = handleSubmit(async ({ text }) => {
    const body = { id: device.newId(), jobId, text };
    if (await enqueue({ route: 'addPartsNote', input: { body }, jobId, summary: `${title}: ${text}` }))
      onClose();
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={formState.isDirty}
      footer={<Button icon="send" label="Send note" busy={formState.isSubmitting} onPress={send} />}
    >
      <FormText control={control} name="text" label="Note" multiline autoFocus counter={PARTS_NOTE_LIMIT} />
    </Sheet>
  );
}
