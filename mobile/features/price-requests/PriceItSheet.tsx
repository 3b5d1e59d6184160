import type { AcceptedPrice, PriceRequest } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { formatHours } from '@workshop/core/clock/countdown';
import { labourCharge } from '@workshop/core/quote/money';
import { suggestedPrice } from '@workshop/core/quote/price-request';
import { Button, Notice } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { askHowOffered } from '../quote/askHowOffered';
import { OwnPriceSheet } from '../quote/OwnPriceSheet';
import { usePricing } from './usePricing';
import { arrivalLook, askedFor } from './words';

interface Props {
  request: PriceRequest;
  item: VhcItem;
  onClose: () => void;
}

/** The controller changes the suggested price, or gives one without waiting for parts. */
export function PriceItSheet({ request, item, onClose }: Props) {
  const { dealership, today } = usePricing();
  const money = useMoney();
  const { id, parts, labourMinutes } = request;
  const { labourRate } = dealership;
  const accept = useCommand(
    (call, line: AcceptedPrice) =>
      call('acceptPrice', { params: { id }, body: { ...line, partsAt: parts?.at ?? null } }),
    { onSuccess: onClose },
  );
  const labour =
    labourRate === null
      ? 'Set a labour rate under Admin, Dealership, and the sum is done for you.'
      : labourMinutes === null
        ? `Labour is ${money(labourRate)} an hour.`
        : `Labour: ${formatHours(labourMinutes)} at ${money(labourRate)} is ${money(labourCharge(labourRate, labourMinutes))}.`;
  const fromParts = parts
    ? `Parts: ${parts.part}, ${money(parts.price)}. ${arrivalLook(parts.availableOn, today).label}.`
    : 'Parts have not answered yet.';
  async function save(line: AcceptedPrice) {
    const place = await askHowOffered(item, line.name);
    if (place) accept.mutate({ ...line, ...place });
  }
  return (
    <OwnPriceSheet
      title="Price the work"
      caption={item.label}
      suggested={suggestedPrice(request, dealership, today)}
      priceFor={(minutes) => suggestedPrice({ parts, labourMinutes: minutes }, dealership, today).price}
      busy={accept.isPending}
      onSave={save}
      onClose={onClose}
    >
      {(setName) => (
        <Notice icon="pricetag" title={askedFor(request)} message={`${fromParts}\n${labour}`}>
          <Button
            compact
            variant="plain"
            label="Use the request’s wording"
            onPress={() => setName(request.note)}
          />
        </Notice>
      )}
    </OwnPriceSheet>
  );
}
