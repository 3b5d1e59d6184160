import type { Media } from '@workshop/core/api/media';
import type { Action, ActionOf } from '../../services/outbox/action';
import type { Overlay } from '../../services/snapshots/snapshot';

export type Stage = 'waiting' | 'rejected' | 'processing' | 'failed' | 'ready';

/** A job's file, whether it is on the server (`media`) or still on the phone (`action`). */
export interface Attachment extends Pick<Media, 'id' | 'kind' | 'vhcItemId' | 'fileName'> {
  stage: Stage;
  /** Why it was rejected, or failed. */
  problem?: string;
  media?: Media;
  action?: ActionOf<'uploadMedia'>;
}

export const jobMediaOverlay: Overlay<'listJobMedia'> = {
  uploadMedia: (list, { answer }) =>
    answer && !list.some(({ id }) => id === answer.id) ? [...list, answer] : list,
};

export function fromMedia(media: Media): Attachment {
  const { id, kind, vhcItemId, fileName, processing, failure } = media;
  const stage = processing === 'uploading' ? 'processing' : processing;
  return { id, kind, vhcItemId, fileName, stage, problem: failure ?? undefined, media };
}

function fromAction(action: ActionOf<'uploadMedia'>): Attachment {
  const { id, kind, vhcItemId = null, fileName = '' } = action.input.body;
  const stage = action.state === 'rejected' ? 'rejected' : 'waiting';
  return { id, kind, vhcItemId, fileName, stage, problem: action.rejection?.message, action };
}

export const isMediaAction = ({ route }: Action) => route === 'uploadMedia' || route === 'removeMedia';

/** The server's files and then the phone's, each once, less those that the user has removed. */
export function mergeAttachments(stored: readonly Media[], actions: readonly Action[]): Attachment[] {
  const all = new Map(stored.map((media) => [media.id, fromMedia(media)]));
  for (const action of actions) {
    if (action.route === 'uploadMedia' && action.state !== 'sent' && !all.has(action.input.body.id)) {
      all.set(action.input.body.id, fromAction(action));
    }
    if (action.route === 'removeMedia' && action.state !== 'rejected') all.delete(action.input.params.id);
  }
  return [...all.values()];
}
