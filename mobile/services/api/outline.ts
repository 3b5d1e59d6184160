import { api, type Output, type RouteName } from '@workshop/core/api';
import type { Route } from '@workshop/core/api/route';
import outline from './outline.json';

// Building every route's schemas would take a fifth of the app's start-up, so it reads what it needs of them from
// a file that `outline.test.ts` writes.

export type RouteOutline = Omit<Route, 'summary' | 'query' | 'body' | 'response' | 'handlesRepeats'> & {
  takesJobId?: true;
};

export const routes = outline.routes as Record<RouteName, RouteOutline>;

/** Changes with the schema of any answer that the phone stores, and is stored with each. */
export const SHAPE = outline.shape;

/** A stored answer as today's screens expect it, or nothing if it is an earlier release's and no longer fits. */
export const inTodaysShape = <Name extends RouteName>(name: Name, value: unknown, shape?: string) =>
  (shape === SHAPE ? value : api[name].response.safeParse(value).data) as Output<Name> | undefined;
