import type { VhcItem } from '@workshop/core/api/vhc-records';
import { writeSidewall } from '@workshop/core/tyres/size';
import type { WornTyre } from '@workshop/core/tyres/worn';
import { Button, Notice } from '../../components';
import { useMayCall } from '../../contexts/serverData';
import { useInspection } from '../vhc/inspection';

interface Props {
  /** Those for which the list has nothing. */
  wheels: WornTyre[];
  openedOn: VhcItem;
  shortlists: Record<string, string>;
}

/** The other ways to a price, which go one wheel at a time. */
export function NoMatch({ wheels, openedOn, shortlists }: Props) {
  const { openSheet } = useInspection();
  const setsPrices = useMayCall('addOneOffLine');
  const wheel = wheels.find(({ item }) => item.id === openedOn.id) ?? wheels[0];
  if (!wheel) return null;
  const { item, fitted } = wheel;
  const size = fitted && writeSidewall(fitted);
  const work = size ? `Tyre ${size}, fitted` : 'Tyre, fitted';
  return (
    <>
      <Notice
        title={
          size && Object.keys(shortlists).length
            ? `The tyre list has no ${size}`
            : 'There is no tyre list yet'
        }
        message={`Price ${item.label} in one of these ways.`}
      />
      <Button
        compact
        variant="plain"
        icon="list"
        label="Choose from the menu"
        onPress={() => openSheet('menu', item)}
      />
      <Button
        compact
        variant="plain"
        icon="pricetag-outline"
        label={setsPrices ? 'Add a one-off line' : 'Ask for a price'}
        onPress={() => openSheet(setsPrices ? 'oneOffLine' : 'priceRequest', item, work)}
      />
    </>
  );
}
