import type { Vehicle } from '@workshop/core/api/jobs';
import { menuFor } from '@workshop/core/quote/fitment';
import { MenuIndex } from '@workshop/core/quote/menu';
import { useServerData } from '../../contexts/serverData';

/** The work that is priced for a vehicle, from the menu that the phone has stored. */
export function useMenu(vehicle: Vehicle) {
  const { data: menu, ...query } = useServerData('listMenuItems', {});
  const index = menu && new MenuIndex(menuFor(vehicle, menu));
  return { ...query, data: index };
}
