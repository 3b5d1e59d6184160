import type { PriceRequest } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { requestsOf } from '@workshop/core/quote/price-request';
import { StyleSheet } from 'react-native';
import { Button, Notice, Row, Text } from '../../components';
import { useEnqueue, useProfile } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { space } from '../../styles';
import { withdrawPriceRequest } from '../vhc/intents';
import { SettleButtons, useReadyPrice } from './SettleButtons';
import { usePricing } from './usePricing';
import { arrivalLook, askedFor } from './words';

interface Props {
  item: VhcItem;
  request: PriceRequest;
}

/** A finding's requests on its card. One that is priced has become a line. */
export function ItemRequests({ item }: { item: VhcItem }) {
  const Waiting = useProfile().user.role === 'controller' ? ToSettle : Awaited;
  return requestsOf(item).map((request) => {
    const { id, state, note, reason } = request;
    if (state === 'priced') return null;
    if (state === 'waiting') return <Waiting key={id} item={item} request={request} />;
    const message = reason ?? 'A controller dismissed the request.';
    return (
      <Notice key={id} tone="quiet" icon="close-circle" title={`No price for “${note}”`} message={message} />
    );
  });
}

function Awaited({ item, request }: Props) {
  const enqueue = useEnqueue();
  const title = request.parts
    ? 'Priced by parts, and with the controller'
    : request.askedAt
      ? 'Waiting for a price'
      : 'Price request waiting to sync';
  return (
    <Notice icon="pricetag" title={title} message={askedFor(request)}>
      <Button
        compact
        variant="link"
        label="Cancel the request"
        onPress={() => enqueue(withdrawPriceRequest(item, request))}
        style={styles.cancel}
      />
    </Notice>
  );
}

function ToSettle({ item, request }: Props) {
  const money = useMoney();
  const { today } = usePricing();
  const ready = useReadyPrice(request);
  const { parts } = request;
  return (
    <Notice icon="pricetag" title={parts ? 'Priced by parts' : 'Price wanted'} message={askedFor(request)}>
      {parts && (
        <Text variant="label">
          {`${parts.part} · ${ready ? `${money(ready.total)} fitted` : `${money(parts.price)} for parts`} · ${arrivalLook(parts.availableOn, today).label}`}
        </Text>
      )}
      <Row wrap>
        <SettleButtons request={request} item={item} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ cancel: { alignSelf: 'flex-start', marginLeft: -space.md } });
