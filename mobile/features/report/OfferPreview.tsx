import type { Job } from '@workshop/core/api/jobs';
import type { Offer, OfferedFinding, OfferedLine, OtherItem } from '@workshop/core/api/offer-records';
import type { ReportFinding } from '@workshop/core/api/vhc-records';
import { ADVICE_ONLY, headline, isPriced, workInView } from '@workshop/core/report/offer';
import { counted } from '@workshop/core/text/plural';
import { statusWords } from '@workshop/core/vhc/findings';
import { useState } from 'react';
import { Badge, Card, Icon, Row, SectionHeading, Stack, Text } from '../../components';
import { PhotoStrip } from '../photos/PhotoStrip';
import { statusLook } from '../vhc/statusLook';
import { VideoCard } from '../video/VideoCard';
import { Gauge } from './Gauge';
import { OfferedLines } from './OfferedLines';

function FindingCard({
  finding,
  beside,
  jobId,
}: {
  finding: OfferedFinding;
  beside: OfferedLine[];
  jobId: string;
}) {
  const { itemId, label, status, note, measurement, photoIds } = finding;
  return (
    <Card stripe={status} aria-label={label}>
      <Row>
        <Text variant="figure" grow>
          {label}
        </Text>
        <Badge label={statusWords[status]} {...statusLook[status]} />
      </Row>
      {photoIds.length > 0 && <PhotoStrip item={{ id: itemId, jobId, label }} />}
      {note ? <Text>{note}</Text> : null}
      {measurement && <Gauge measurement={measurement} />}
      <OfferedLines finding={finding} beside={beside} />
      {!isPriced(finding) && (
        <Text variant="small" tone="quiet">
          {ADVICE_ONLY}
        </Text>
      )}
    </Card>
  );
}

function ItemLines({ items }: { items: OtherItem[] }) {
  return items.map(({ label, detail }, index) => (
    <Text key={index}>
      {label}
      {detail ? <Text tone="quiet"> · {detail}</Text> : null}
    </Text>
  ));
}

function OkItems({ items }: { items: OtherItem[] }) {
  const [open, setOpen] = useState(false);
  return (
    <Card onPress={() => setOpen(!open)} actions={open && <ItemLines items={items} />}>
      <Row>
        <Icon name={statusLook.ok.icon} tone="ok" />
        <Text variant="strong" grow>
          {counted(items.length, 'item')} checked and OK
        </Text>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} />
      </Row>
    </Card>
  );
}

interface Props {
  job: Job;
  offer: Offer;
  agreed: ReportFinding[];
  withVideo: boolean;
  further?: boolean;
}

/** The customer's page in the app's own parts, built from the same offer, so that it can be seen with no signal. */
export function OfferPreview({ job, offer, agreed, withVideo, further }: Props) {
  const beside = workInView(offer.findings, agreed);
  return (
    <Stack>
      <SectionHeading minor title="Preview of the customer's page" />
      <Text variant="heading">{headline(offer, job.customerFirstName, further)}</Text>
      {withVideo && <VideoCard jobId={job.id} />}
      {offer.findings.map((finding) => (
        <FindingCard key={finding.itemId} finding={finding} beside={beside} jobId={job.id} />
      ))}
      {offer.notChecked.length > 0 && (
        <Card>
          <Text variant="figure">We could not check</Text>
          <ItemLines items={offer.notChecked} />
        </Card>
      )}
      {offer.ok.length > 0 && <OkItems items={offer.ok} />}
    </Stack>
  );
}
