import { counted } from '@workshop/core/text/plural';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useActions } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { laneOf, withReadiness, type Action, type Readiness } from '../../services/outbox/action';

export interface UnsentAction {
  action: Action;
  readiness: Readiness;
  /** Why it keeps failing, if it does. */
  trouble?: string;
}

export const changesText = (count: number) => counted(count, 'change');

/** Work that is simply on its way is not counted, so that the banner renders again only when its words change. */
export const useUnsentCounts = (online: boolean) =>
  useStore(
    useSession().outbox.state,
    useShallow(({ actions, troubles }) => {
      const struggling = Object.keys(troubles).length > 0;
      const count = (wanted: Action['state']) => actions.filter(({ state }) => state === wanted).length;
      return {
        waiting: struggling || !online ? count('waiting') : 0,
        rejected: count('rejected'),
        struggling,
      };
    }),
  );

/** Everything that has not reached the server: the rejected first, and otherwise in the order of the taps. */
export function useUnsentActions(): UnsentAction[] {
  const actions = useActions(({ state }) => state !== 'sent');
  const troubles = useStore(useSession().outbox.state, (state) => state.troubles);
  const all = [...withReadiness(actions)].map(([action, readiness]) => {
    const trouble = troubles[laneOf(action)];
    return { action, readiness, trouble: trouble?.id === action.id ? trouble.message : undefined };
  });
  return [
    ...all.filter(({ readiness }) => readiness === 'rejected'),
    ...all.filter(({ readiness }) => readiness !== 'rejected'),
  ];
}
