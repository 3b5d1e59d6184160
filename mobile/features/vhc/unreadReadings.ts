import type { VhcItem } from '@workshop/core/api/vhc-records';
import { doubtAbout } from '@workshop/core/vhc/measurement';
import { create } from 'zustand';

/** What is typed in an item's measurement fields, by each field's place. */
export type Typed = Record<number, string>;

/**
 * By item, the typing that could not be read and so was never saved. It outlives the card, which the list drops once
 * it has scrolled away, so that "Rest OK" and Send still know of it.
 */
export const useUnreadReadings = create<Record<string, Typed | undefined>>(() => ({}));

export function setUnread(itemId: string, place: number, text: string | undefined) {
  const { [place]: before, ...others } = useUnreadReadings.getState()[itemId] ?? {};
  if (before === text) return;
  useUnreadReadings.setState({ [itemId]: text === undefined ? others : { ...others, [place]: text } });
}

export function unreadWords(typed: Typed = {}): string | null {
  const [text] = Object.values(typed);
  return text === undefined ? null : `“${text}” is not a reading, and was not saved`;
}

/** Why "Rest OK" passes this item by, or null when it does not. */
export const whySkipped = (item: VhcItem): string | null =>
  unreadWords(useUnreadReadings.getState()[item.id]) ?? doubtAbout(item);
