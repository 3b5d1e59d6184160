import type { AccountTables } from './accounts';
import type { CatalogueTables } from './catalogue';
import type { JobTables } from './jobs';
import type { MediaTables } from './media';
import type { PlatformTables } from './platform';
import type { VhcTables } from './vhc';

export type Tables = AccountTables & CatalogueTables & JobTables & MediaTables & PlatformTables & VhcTables;
