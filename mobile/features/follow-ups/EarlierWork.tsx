import type { EarlierWork as Earlier } from '@workshop/core/api/follow-ups';
import type { Job } from '@workshop/core/api/jobs';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { isOpen } from '@workshop/core/clock/overlay';
import { isSameItem, requote } from '@workshop/core/report/follow-ups';
import { menuFor } from '@workshop/core/quote/fitment';
import { priceMenuItem } from '@workshop/core/quote/lines';
import { sum, toMinor } from '@workshop/core/quote/money';
import { offeredLines } from '@workshop/core/vhc/findings';
import { useState } from 'react';
import { Badge, Button, Card, Row, Stack, Text } from '../../components';
import { useProfile, useServerData } from '../../contexts/serverData';
import { useMoney } from '../../contexts/useMoney';
import { useInspection } from '../vhc/inspection';
import { useQuoteAgain } from './useQuoteAgain';
import { describeAnswer } from './words';

interface Props {
  job: Job;
  items: VhcItem[];
  onQuoted: (itemId: string) => void;
}

function EarlierCard({
  job,
  earlier,
  item,
  onQuoted,
}: Omit<Props, 'items'> & { earlier: Earlier; item?: VhcItem }) {
  const { dealership } = useProfile();
  const money = useMoney();
  const menu = useServerData('listMenuItems', {}).data;
  const quoteAgain = useQuoteAgain(job.id);
  const { openSheet } = useInspection();
  const tyre = earlier.fromTyreList && item;
  const [busy, setBusy] = useState(false);
  const today = menu && requote(tyre ? { lines: [] } : earlier, menuFor(job.vehicle, menu));
  if (!today) return null;

  const price = money(
    sum(today.priced.map(({ work, qty }) => qty * toMinor(priceMenuItem(work, dealership).priceTotal))),
  );
  const press = async () => {
    setBusy(true);
    const itemId = await quoteAgain(earlier, item, today);
    setBusy(false);
    if (itemId) onQuoted(itemId);
    if (itemId && tyre) openSheet('tyres', tyre);
  };
  const label = today.offMenu.length > 0 ? 'Quote again and ask for a price' : `Quote again at ${price}`;
  return (
    <Card
      stripe={earlier.status}
      aria-label={`Not approved last time: ${earlier.label}`}
      actions={
        <Button
          compact
          variant="plain"
          icon="refresh"
          label={tyre ? 'Quote tyres again' : label}
          busy={busy}
          onPress={press}
        />
      }
    >
      <Row spread wrap>
        <Text variant="strong">{earlier.label}</Text>
        <Badge label="Earlier visit" tone={earlier.status} icon="time" />
      </Row>
      <Stack gap="none">
        <Text variant="small">{`${earlier.work.join(' and ')}, ${money(earlier.price)}`}</Text>
        <Text variant="small" tone="quiet">
          {describeAnswer(earlier, dealership.timeZone)}
        </Text>
      </Stack>
    </Card>
  );
}

/** Work that the customer did not take on an earlier visit, until today's check has quoted it or found it OK. */
export function EarlierWork({ job, items, onQuoted }: Props) {
  const declined = useServerData('listEarlierWork', { params: { id: job.id } }).data ?? [];
  return declined.map((earlier) => {
    const item = items.find((each) => isSameItem(each, earlier));
    const dealtWith =
      item && (item.status === 'ok' || item.priceRequest !== null || offeredLines(item).length > 0);
    return (
      !dealtWith &&
      isOpen(job) && (
        <EarlierCard key={earlier.reportId + earlier.itemId} {...{ job, earlier, item, onQuoted }} />
      )
    );
  });
}
