import type { ItemChanges } from '@workshop/core/api/vhc';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import type { Intent } from '../../services/outbox/action';

export type ItemSheet = 'note' | 'notChecked' | 'rename' | 'menu' | 'priceRequest' | 'oneOffLine';

/** What a card can do. One object serves the whole tab and never changes, so that only an edited card renders again. */
export interface CardActions {
  enqueue(intent: Intent): Promise<unknown>;
  edit(item: VhcItem, changes: ItemChanges): Promise<unknown>;
  openSheet(sheet: ItemSheet, item: VhcItem, draft?: string): void;
  /** An OK item folds to one line unless it is held open. */
  holdOpen(item: VhcItem, held: boolean): void;
}
