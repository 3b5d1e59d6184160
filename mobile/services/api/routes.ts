import { api, type Output, type RouteName } from '@workshop/core/api';
import type { Route } from '@workshop/core/api/route';

/** The API, for code that handles all routes alike. */
export const routes: Record<RouteName, Route> = api;

/** An answer that the phone stored, or nothing if an earlier release stored it and it no longer fits the route's schema. */
export const parseStoredAnswer = <Name extends RouteName>(name: Name, stored: unknown) =>
  routes[name].response.safeParse(stored).data as Output<Name> | undefined;
