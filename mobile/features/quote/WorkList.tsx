import type { Vehicle } from '@workshop/core/api/jobs';
import type { MenuItem } from '@workshop/core/api/menu';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { unlikelyFor } from '@workshop/core/quote/fitment';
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
  vehicle: Vehicle;
  onPick: (work: MenuItem) => void;
}

const headed = (heading: string, work: MenuItem[]): Entry[] => (work.length ? [heading, ...work] : []);

/** Headings and work, with nothing listed twice. */
function browse({ index, item, similar, vehicle }: Omit<Props, 'store' | 'onPick'>): Entry[] {
  const isUnlikely = unlikelyFor(vehicle);
  const recentIds = new Set(similar.flatMap((other) => other.quoteLines.map((line) => line.menuItemId)));
  const recent = index.items.filter(({ id }) => recentIds.has(id)).slice(0, RECENT_WORK);
  const suggested = new Set([...recent, ...index.suggestFor(item)].filter((work) => !isUnlikely(work)));
  const rest = index.items.filter((work) => !suggested.has(work) && !isUnlikely(work));
  return [
    ...headed('Suggested', [...suggested]),
    ...headed(vehicle.make ? `All for ${vehicle.make}` : 'For any make', rest),
  ];
}

/** Work that only seems not to suit the vehicle is still found by a search. */
function sorted(found: MenuItem[], vehicle: Vehicle): Entry[] {
  const isUnlikely = unlikelyFor(vehicle);
  return [
    ...found.filter((work) => !isUnlikely(work)),
    ...headed('Not usually for an electric car', found.filter(isUnlikely)),
  ];
}

export function WorkList({ index, store, item, similar, vehicle, onPick }: Props) {
  const { user } = useProfile();
  const search = useStore(store, (state) => state.search);
  const entries = search ? sorted(index.search(search), vehicle) : browse({ index, item, similar, vehicle });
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
