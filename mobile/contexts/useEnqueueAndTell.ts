import { SECOND } from '@workshop/core/time/calendar';
import { toast } from '../components';
import type { Intent, QueuedRoute } from '../services/outbox/action';
import { useEnqueue } from './serverData';
import { useSession } from './session';

/** An answer that comes sooner than this needs no "waiting" before it. */
const PATIENCE = SECOND;

/** Queues a write like `useEnqueue`, and says `done` only once the server has taken it, and `waiting` until then. */
export function useEnqueueAndTell() {
  const enqueue = useEnqueue();
  const { outbox, connection } = useSession();
  return async <Name extends QueuedRoute>(intent: Intent<Name>, words: { done: string; waiting: string }) => {
    const id = await enqueue(intent);
    if (!id) return undefined;
    const sayWaiting = setTimeout(
      () => toast(words.waiting, { tone: 'recommended' }),
      connection.state.getState().online ? PATIENCE : 0,
    );
    const stopListening = outbox.onSettled((action) => {
      if (action.id !== id) return;
      clearTimeout(sayWaiting);
      stopListening();
      if (action.rejection) toast(action.rejection.message, { tone: 'urgent' });
      else toast(words.done, { tone: 'ok' });
    });
    return id;
  };
}
