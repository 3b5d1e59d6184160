import type { PartsNote } from '@workshop/core/api/parts';
import type { Role } from '@workshop/core/api/route';
import { toIso } from '@workshop/core/time/calendar';
import { useServerData } from '../../contexts/serverData';
import { tappedAt } from '../../services/outbox/action';
import type { Overlay } from '../../services/snapshots/snapshot';

/** Stands in for the author of a note that the server has not confirmed yet. */
export const UNSENT = 'unsent';

const overlay: Overlay<'listPartsNotes'> = {
  addPartsNote(notes, action) {
    const { body } = action.input;
    if (notes.some(({ id }) => id === body.id)) return notes;
    const unsent = {
      ...body,
      authorId: UNSENT,
      authorName: 'You',
      fromParts: false,
      at: toIso(tappedAt(action)),
      readByParts: true,
      readByTechnician: true,
      awaitsParts: false,
    };
    return [...notes, action.answer ?? unsent];
  },
};

export const useNotes = (jobId: string) => useServerData('listPartsNotes', { query: { jobId } }, { overlay });

/** A controller looks on without reading for either side. */
export const isUnreadBy = (role: Role, note: PartsNote) =>
  (role === 'parts' && !note.readByParts) || (role === 'technician' && !note.readByTechnician);
