import type { LinePlace } from '@workshop/core/api/offer-records';
import { acceptedPrice, dismissal, type PriceRequest } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { chargeFor, toMinor } from '@workshop/core/quote/money';
import { suggestedPrice } from '@workshop/core/quote/price-request';
import { useState } from 'react';
import { Button, TextSheet, toast } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { askHowOffered } from '../quote/askHowOffered';
import { PriceItSheet } from './PriceItSheet';
import { usePricing } from './usePricing';

const USUAL_REASONS = [
  'It is on the menu, and has been added.',
  'We cannot get the part.',
  'We do not do this work.',
];

/** The whole line and what the customer would pay for it, once nothing is left for the controller to fill in. */
export function useReadyPrice(request: PriceRequest) {
  const { dealership, today } = usePricing();
  const line = acceptedPrice.safeParse(suggestedPrice(request, dealership, today)).data;
  return line && { line, total: chargeFor(toMinor(line.price), dealership).total };
}

/** A controller's three answers to a request. They belong in a row that wraps. */
export function SettleButtons({ request, item }: { request: PriceRequest; item: VhcItem }) {
  const [sheet, setSheet] = useState<'price' | 'dismiss'>();
  const close = () => setSheet(undefined);
  const ready = useReadyPrice(request);
  const params = { id: request.id };
  const accept = useCommand((call, place: LinePlace) =>
    call('acceptPrice', { params, body: { ...ready?.line, ...place, partsAt: request.parts?.at } }),
  );
  async function acceptAs(name: string) {
    const place = await askHowOffered(item, name);
    if (place) accept.mutate(place);
  }
  const dismiss = useCommand((call, reason: string) =>
    call('dismissPriceRequest', { params, body: { reason } }).then(() => toast('Request dismissed')),
  );
  return (
    <>
      <Button compact variant="link" label="Dismiss" onPress={() => setSheet('dismiss')} />
      <Button
        compact
        variant={ready ? 'link' : 'filled'}
        label={ready ? 'Change' : 'Add a price'}
        onPress={() => setSheet('price')}
      />
      {ready && (
        <Button compact label="Accept" busy={accept.isPending} onPress={() => acceptAs(ready.line.name)} />
      )}
      {sheet === 'price' && <PriceItSheet request={request} item={item} onClose={close} />}
      {sheet === 'dismiss' && (
        <TextSheet
          title="Dismiss the request"
          caption={request.note}
          label="Reason"
          hint="The technician is told. The customer is not."
          saveLabel="Dismiss with this reason"
          schema={dismissal.shape.reason}
          suggestions={{ 'Usual reasons': USUAL_REASONS }}
          onSave={(reason) =>
            dismiss.mutateAsync(reason).then(
              () => true,
              () => false,
            )
          }
          onClose={close}
        />
      )}
    </>
  );
}
