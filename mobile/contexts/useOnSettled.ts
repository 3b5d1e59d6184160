import { useEffect, useEffectEvent } from 'react';
import type { Action } from '../services/outbox/action';
import { useSession } from './session';

/** Hears of each queued action that the server has taken or rejected. */
export function useOnSettled(listener: (action: Action) => void) {
  const { outbox } = useSession();
  const onSettled = useEffectEvent(listener);
  useEffect(() => outbox.onSettled((action) => onSettled(action)), [outbox]);
}
