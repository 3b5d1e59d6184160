import type { MenuItem } from '@workshop/core/api/menu';
import { formatMoney, toMinor } from '@workshop/core/quote/money';
import { describeWork, priceMenuItem } from '@workshop/core/quote/lines';
import type { Dealership } from '@workshop/core/api/accounts';
import { Icon, ListRow, Text } from '../../components';

interface Props {
  work: MenuItem;
  dealership: Dealership;
  onPick: (work: MenuItem) => void;
}

export function MenuRow({ work, dealership, onPick }: Props) {
  const priced = priceMenuItem(work, dealership);
  const price = work.priceOnRequest
    ? 'On request'
    : formatMoney(toMinor(priced.priceTotal), dealership.currency);
  const detail = work.priceOnRequest ? 'A controller gives the price' : describeWork(priced);
  return (
    <ListRow
      title={work.name}
      detail={detail}
      aria-label={`${work.name}, ${price}. ${detail}`}
      onPress={() => onPick(work)}
      right={
        <>
          <Text variant="strong" tabular>
            {price}
          </Text>
          <Icon name={work.priceOnRequest ? 'help-circle' : 'add-circle'} size={30} tone="action" />
        </>
      }
    />
  );
}
