import type { WantedPrice } from '@workshop/core/api/price-requests';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { waitInWords } from '@workshop/core/report/progress';
import { vehicleLabel } from '@workshop/core/vehicles/label';
import { useState } from 'react';
import { Badge, Card, Grid, Plate, Row, SectionHeading, Text, toast } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { useOnChange } from '../../contexts/useOnChange';
import { useMinute } from '../../contexts/useTick';
import { PartsAnswerSheet } from './PartsAnswerSheet';
import { usePricing } from './usePricing';
import { arrivalLook, askedFor } from './words';

/** The top of the Parts Inbox. An answered request stays until a controller settles it, so that it can be corrected. */
export function PricesWanted() {
  const wanted = useServerData('listWantedPrices', {}).data ?? [];
  const [open, setOpen] = useState<WantedPrice>();
  const unansweredFirst = [
    ...wanted.filter(({ request }) => !request.parts),
    ...wanted.filter(({ request }) => request.parts),
  ];
  return (
    <>
      {wanted.length > 0 && (
        <>
          <SectionHeading title="Prices wanted" />
          <Grid columns={3}>
            {unansweredFirst.map((each) => (
              <WantedCard key={each.request.id} wanted={each} onPress={() => setOpen(each)} />
            ))}
          </Grid>
        </>
      )}
      {open && <PartsAnswerSheet wanted={open} onClose={() => setOpen(undefined)} />}
    </>
  );
}

function WantedCard({ wanted, onPress }: { wanted: WantedPrice; onPress: () => void }) {
  const { job, finding, technicianName, request } = wanted;
  const { parts, askedAt } = request;
  const money = useMoney();
  const now = useMinute();
  const { today } = usePricing();
  return (
    <Card grow stripe={parts ? 'quiet' : 'action'} onPress={onPress}>
      <Row wrap>
        <Plate vehicle={job.vehicle} />
        <Text variant="small" tone="quiet">{`Job ${job.plannerRef}`}</Text>
      </Row>
      <Text variant="strong">{askedFor(request)}</Text>
      <Text variant="small" tone="quiet">
        {dotted(finding, vehicleName(job), technicianName)}
      </Text>
      {parts && <Text variant="small">{dotted(parts.part, money(parts.price))}</Text>}
      <Row wrap gap="xs">
        {parts ? (
          <>
            <Badge {...arrivalLook(parts.availableOn, today)} />
            <Badge icon="hourglass" label="With the controller" />
          </>
        ) : (
          askedAt && <Badge icon="time-outline" label={`Waiting ${waitInWords(now - Date.parse(askedAt))}`} />
        )}
        {job.customerWaiting && <Badge tone="recommended" icon="person" label="Customer waiting" />}
      </Row>
    </Card>
  );
}

/** A car waits on the ramp for this price, so the parts team hears of it on any screen. */
export function PricesWantedWatcher() {
  useOnChange(useServerData('listWantedPrices', {}).data, (before, after) => {
    const added = after.find(({ request }) => !before.some((known) => known.request.id === request.id));
    if (!added) return;
    toast(`${vehicleLabel(added.job.vehicle)} needs a price: ${added.request.note}`, { tone: 'recommended' });
  });
  return null;
}
