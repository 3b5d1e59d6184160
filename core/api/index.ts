import { accountRoutes } from './accounts';
import { backupRoutes } from './backups';
import { boardRoutes } from './board';
import { checklistRoutes } from './checklist';
import { clockRoutes } from './clock';
import { dayRoutes } from './day';
import { dealershipRoutes } from './dealership';
import { figuresRoutes } from './figures';
import { followUpRoutes } from './follow-ups';
import { importRoutes } from './imports';
import { jobLineRoutes } from './job-lines';
import { jobRoutes } from './jobs';
import { mediaRoutes } from './media';
import { menuRoutes } from './menu';
import { partsRoutes } from './parts';
import { plannerRoutes } from './planner';
import { priceRequestRoutes } from './price-requests';
import { privacyRoutes } from './privacy';
import { readRoutes } from './reads';
import { customerMessageRoutes } from './customer-messages';
import { reportRoutes } from './reports';
import type { InputOf, ResponseOf } from './route';
import { dueTimeRoutes } from './due-time';
import { sharingRoutes } from './sharing';
import { staffRoutes } from './staff';
import { storageRoutes } from './storage';
import { timesheetRoutes } from './timesheets';
import { tyreRoutes } from './tyres';
import { vehicleRoutes } from './vehicles';
import { vhcRoutes } from './vhc';
import { voiceRoutes } from './voice';

/** Every JSON route, by name. The phone stores the names of queued writes, so a released one is never renamed. */
export const api = {
  ...accountRoutes,
  ...readRoutes,
  ...dealershipRoutes,
  ...staffRoutes,
  ...backupRoutes,
  ...privacyRoutes,
  ...storageRoutes,
  ...jobRoutes,
  ...jobLineRoutes,
  ...sharingRoutes,
  ...dueTimeRoutes,
  ...clockRoutes,
  ...boardRoutes,
  ...checklistRoutes,
  ...partsRoutes,
  ...dayRoutes,
  ...figuresRoutes,
  ...timesheetRoutes,
  ...followUpRoutes,
  ...mediaRoutes,
  ...menuRoutes,
  ...tyreRoutes,
  ...vhcRoutes,
  ...priceRequestRoutes,
  ...reportRoutes,
  ...customerMessageRoutes,
  ...voiceRoutes,
  ...importRoutes,
  ...plannerRoutes,
  ...vehicleRoutes,
};

export type Api = typeof api;
export type RouteName = keyof Api;
export type RoutesWhere<Shape> = { [Name in RouteName]: Api[Name] extends Shape ? Name : never }[RouteName];
export type Input<Name extends RouteName> = InputOf<Api[Name]>;
export type Output<Name extends RouteName> = ResponseOf<Api[Name]>;

/** The input argument, which can be left out when a route needs none. */
type InputArgument<Name extends RouteName> =
  object extends Input<Name> ? [input?: Input<Name>] : [input: Input<Name>];

/** The one typed way to call the server, whether from the app or from a test. */
export type Call = <Name extends RouteName>(
  name: Name,
  ...input: InputArgument<Name>
) => Promise<Output<Name>>;
