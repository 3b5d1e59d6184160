import type { MenuItem } from '@workshop/core/api/menu';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import type { MenuIndex } from '@workshop/core/quote/menu';
import { useStore } from 'zustand';
import { EmptyState } from '../../components';
import { useProfile } from '../../contexts/serverData';
import type { MenuSearch } from './MenuSearch';
import { WorkRows, type Entry } from './WorkRows';

const RECENT_WORK = 3;

interface Props {
  index: MenuIndex<MenuItem>;
  store: MenuSearch;
  item: VhcItem;
  similar: VhcItem[];
  make: string;
  onPick: (work: MenuItem) => void;
}

/** Headings and work, with nothing listed twice. */
function browse({ index, item, similar, make }: Omit<Props, 'store' | 'onPick'>): Entry[] {
  const recentIds = new Set(similar.flatMap((other) => other.quoteLines.map((line) => line.menuItemId)));
  const recent = index.items.filter(({ id }) => recentIds.has(id)).slice(0, RECENT_WORK);
  const suggested = new Set([...recent, ...index.suggestFor(item)]);
  const rest = index.items.filter((work) => !suggested.has(work));
  return [
    ...(suggested.size ? ['Suggested', ...suggested] : []),
    ...(rest.length ? [make ? `All for ${make}` : 'For any make', ...rest] : []),
  ];
}

export function WorkList({ index, store, item, similar, make, onPick }: Props) {
  const { user } = useProfile();
  const search = useStore(store, (state) => state.search);
  const entries = search ? index.search(search) : browse({ index, item, similar, make });
  if (entries.length === 0) {
    const otherwise = user.role === 'controller' ? 'add a one-off line' : 'ask the controller for a price';
    return search ? (
      <EmptyState icon="search" title="Nothing matches" message={`Try other words, or ${otherwise}.`} />
    ) : (
      <EmptyState
        icon="pricetags-outline"
        title="No prices for this vehicle yet"
        message={`For now, ${otherwise}.`}
      />
    );
  }
  return <WorkRows entries={entries} search={search} onPick={onPick} />;
}
