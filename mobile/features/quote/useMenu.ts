import type { Vehicle } from '@workshop/core/api/jobs';
import type { MenuItem } from '@workshop/core/api/menu';
import { fitsVehicle, MenuIndex } from '@workshop/core/quote/menu';
import { useServerData } from '../../contexts/serverData';

/** Indexing a large menu takes a moment, so the last vehicle's is kept for as long as the menu is unchanged. */
const indexes = new WeakMap<MenuItem[], { fitment: string; index: MenuIndex<MenuItem> }>();

function indexFor(menu: MenuItem[], { make, model }: Vehicle) {
  const fitment = `${make}\n${model}`;
  let kept = indexes.get(menu);
  if (kept?.fitment !== fitment) {
    const fits = fitsVehicle({ make, model });
    kept = { fitment, index: new MenuIndex(menu.filter((item) => item.active && fits(item))) };
    indexes.set(menu, kept);
  }
  return kept.index;
}

/** The work that is priced for a vehicle, from the menu that the phone has stored. */
export function useMenu(vehicle: Vehicle) {
  const query = useServerData('listMenuItems', {});
  return { ...query, data: query.data && indexFor(query.data, vehicle) };
}
