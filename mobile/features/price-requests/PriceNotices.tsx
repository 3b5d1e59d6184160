import { useNavigation } from '@react-navigation/native';
import type { Vhc } from '@workshop/core/api/vhc-records';
import { pricedTooLate, waitingRequests } from '@workshop/core/quote/price-request';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { Button, Notice, Row } from '../../components';
import { useServerData } from '../../contexts/serverData';

/** Said before sending, which it does not stop: the rest of the work may be urgent. */
export function UnpricedWarning({ vhc: { items } }: { vhc: Vhc }) {
  const requests = items.flatMap(waitingRequests);
  const notes = requests.map(({ note }) => `“${note}”`);
  if (notes.length === 0) return null;
  return (
    <Notice
      tone="recommended"
      icon="pricetag"
      title={
        requests.every(({ parts }) => parts)
          ? 'The price from parts is not accepted yet'
          : 'Still waiting for a price'
      }
      message={`If you send now, the customer is not offered ${notes.join(' or ')}. It must be sent again once it is priced.`}
    />
  );
}

export function PricedTooLate({ vhc }: { vhc: Vhc }) {
  const names = pricedTooLate(vhc).map(({ name }) => `“${name}”`);
  if (names.length === 0) return null;
  return (
    <Notice
      tone="recommended"
      icon="pricetag"
      title="Priced since it was sent"
      message={`The customer has not been offered ${names.join(' or ')}. Send the health check again.`}
    />
  );
}

/** On the board: the customer expects this work today, so somebody must tell them. */
export function UnavailableWork() {
  const navigation = useNavigation();
  return useServerData('listUnavailableWork', {}).data?.map(({ id, job, description }) => (
    <Notice
      key={id}
      tone="urgent"
      icon="cube"
      title={`${vehicleLabel(job.vehicle)} · Job ${job.plannerRef}: part not available`}
      message={`The customer approved “${description}”, and parts do not have it. Tell them, then defer or cancel the work.`}
    >
      <Row>
        <Button
          compact
          variant="plain"
          label="Open the decision"
          onPress={() => navigation.navigate('Send', { jobId: job.id })}
        />
      </Row>
    </Notice>
  ));
}
