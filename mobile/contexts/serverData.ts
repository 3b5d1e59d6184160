import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import type { Call, Input, Output, RouteName } from '@workshop/core/api';
import type { AnyInput } from '@workshop/core/api/route';
import { use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { messageOf, toast } from '../components';
import { routes } from '../services/api/routes';
import { expectedActions, type Action, type Intent, type QueuedRoute } from '../services/outbox/action';
import {
  applyOverlay,
  isMissingFrom,
  type Overlay,
  type ReadRoute,
  type Snapshot,
  type SnapshotKey,
} from '../services/snapshots/snapshot';
import { whyNotSaved } from '../services/store/why-not-saved';
import { ProfileContext, useSession } from './session';
import { useStableParts } from './useStableParts';

interface ReadOptions<Name extends ReadRoute> {
  /** A constant, declared outside the component. */
  overlay?: Overlay<Name>;
  enabled?: boolean;
  /** Keeps showing the last result while a new input loads, as a search should. */
  keepPrevious?: boolean;
  pollEvery?: number | false;
}

const NO_ACTIONS: Action[] = [];

/** The outbox's actions that match. The component renders again only when that list changes. */
export const useActions = (matching: (action: Action) => boolean) =>
  useStore(
    useSession().outbox.state,
    useShallow(({ actions }) => actions.filter(matching)),
  );

/** With no overlay it does not matter which actions a snapshot includes, and a change in them need render nothing. */
const valueAlone = ({ value }: Snapshot): Snapshot => ({ value, tag: '', text: '', includes: [] });

/** The last snapshot of a read, with the waiting actions laid over it. It follows live updates. */
export function useServerData<Name extends ReadRoute>(
  name: Name,
  input: Input<Name>,
  options: ReadOptions<Name> = {},
) {
  const { overlay, enabled, keepPrevious, pollEvery } = options;
  const key: SnapshotKey = [name, input as AnyInput];
  const {
    data: snapshot,
    error,
    refetch,
  } = useQuery({
    ...useSession().snapshots.options(key),
    enabled,
    select: overlay ? undefined : valueAlone,
    refetchInterval: pollEvery,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const actions = useStore(
    useSession().outbox.state,
    useShallow((state) =>
      overlay && snapshot
        ? expectedActions(state.actions).filter(
            (each) => each.route in overlay && isMissingFrom(key, snapshot, each),
          )
        : NO_ACTIONS,
    ),
  );
  const value = (snapshot as Snapshot<Output<Name>> | undefined)?.value;
  const data = useStableParts(overlay && value !== undefined ? applyOverlay(overlay, value, actions) : value);
  return { data, error, refetch };
}

/** The signed-in user and their dealership's settings. */
export function useProfile() {
  const { profile } = useSession();
  return use(ProfileContext) ?? profile;
}

/** Whether the signed-in role may use a route, so that a button is offered by the same rule that the server applies. */
export function useMayCall(name: RouteName) {
  const { role } = useProfile().user;
  const { access } = routes[name];
  return access === 'public' || access.includes(role);
}

/** Queues a write that works offline. Resolves with its id, or with nothing after saying that it could not be saved. */
export function useEnqueue() {
  const { outbox } = useSession();
  return <Name extends QueuedRoute>(intent: Intent<Name>) =>
    outbox.add(intent).catch((error: unknown) => void toast(whyNotSaved(error), { tone: 'urgent' }));
}

interface CommandOptions<Result> {
  onSuccess?: (result: Result) => void;
  /** A toast unless given. A `Refusal` may carry `fields`, to show beside a form's inputs. */
  onError?: (error: Error) => void;
}

/** A write that needs a connection, such as a controller's. The screen is fresh by the time that it succeeds. */
export function useCommand<Result, Value = void>(
  run: (call: Call, value: Value) => Promise<Result>,
  options: CommandOptions<Result> = {},
) {
  const session = useSession();
  return useMutation({
    mutationFn: (value: Value) =>
      run(session.client.call, value).finally(async () => {
        if (session.connection.state.getState().online) await session.refreshShown();
      }),
    onSuccess: options.onSuccess,
    onError: options.onError ?? ((error) => toast(messageOf(error), { tone: 'urgent' })),
  });
}
