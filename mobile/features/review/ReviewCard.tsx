import type { ReviewEntry } from '@workshop/core/api/vhc';
import { waitInWords } from '@workshop/core/report/progress';
import { statusWords } from '@workshop/core/vhc/findings';
import { Badge, Card, Plate, Row, Text } from '../../components';
import { dotted, vehicleName } from '@workshop/core/jobs/words';
import { useMoney } from '../../contexts/useMoney';
import { statusLook } from '../vhc/statusLook';

interface Props {
  entry: ReviewEntry;
  now: number;
  onPress: () => void;
}

export function ReviewCard({ entry, now, onPress }: Props) {
  const money = useMoney();
  const { job, technicianName, priceRequests, pricedByParts, pricedTooLate } = entry;
  const findings = (['urgent', 'recommended'] as const).filter((status) => entry[status] > 0);
  return (
    <Card grow stripe={findings[0] ?? 'ok'} onPress={onPress}>
      <Row spread wrap>
        <Plate vehicle={job.vehicle} />
        <Text variant="figure">{money(entry.quoted)}</Text>
      </Row>
      <Text variant="small" tone="quiet">
        {dotted(vehicleName(job), `Job ${job.plannerRef}`, technicianName)}
      </Text>
      {priceRequests.map((work, index) => (
        <Text key={index} variant="label">
          Price for “{work}”
        </Text>
      ))}
      {pricedTooLate.map((work, index) => (
        <Text key={index} variant="label">
          The customer has not seen “{work}”
        </Text>
      ))}
      <Row wrap gap="xs">
        {pricedByParts.length > 0 && <Badge tone="action" icon="pricetag" label="Priced by parts" />}
        <Badge icon="time-outline" label={`Waiting ${waitInWords(now - Date.parse(entry.waitingSince))}`} />
        {findings.map((status) => (
          <Badge
            key={status}
            label={`${entry[status]} ${statusWords[status].toLowerCase()}`}
            {...statusLook[status]}
          />
        ))}
        {job.customerWaiting && <Badge tone="recommended" icon="person" label="Customer waiting" />}
      </Row>
    </Card>
  );
}
