import type { AccountTables } from './accounts';
import type { CatalogueTables } from './catalogue';
import type { ChecklistTables } from './checklists';
import type { ImportTables } from './imports';
import type { ClockTables } from './clock';
import type { DayTables } from './day';
import type { FollowUpTables } from './follow-ups';
import type { JobTables } from './jobs';
import type { MediaTables } from './media';
import type { CustomerMessageTables } from './customer-messages';
import type { OfferTables } from './offers';
import type { PartsTables } from './parts';
import type { PlatformTables } from './platform';
import type { PriceRequestTables } from './price-requests';
import type { PrivacyTables } from './privacy';
import type { TyreTables } from './tyres';
import type { RestoreTables } from './restores';
import type { VhcTables } from './vhc';

export type Tables = AccountTables &
  CatalogueTables &
  ClockTables &
  DayTables &
  ChecklistTables &
  PartsTables &
  ImportTables &
  FollowUpTables &
  JobTables &
  MediaTables &
  OfferTables &
  CustomerMessageTables &
  PlatformTables &
  PrivacyTables &
  PriceRequestTables &
  TyreTables &
  RestoreTables &
  VhcTables;
