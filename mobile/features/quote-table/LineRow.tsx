import type { LineChanges } from '@workshop/core/api/vhc';
import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { formatHours } from '@workshop/core/clock/countdown';
import { isOneOff } from '@workshop/core/quote/lines';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Row, Stack, Text } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { space } from '../../styles';
import { Quantity } from '../quote/Quantity';
import { useChangeLine } from '../quote/useChangeLine';
import { useRemoveLine } from '../quote/useRemoveLine';
import { useInspection } from '../vhc/inspection';
import { ChangeLineSheet } from './ChangeLineSheet';
import { Availability, Discount, OfferedAs } from './LineCells';
import { TableRow } from './TableRow';

interface Props {
  item: VhcItem;
  line: QuoteLine;
  /** Why it adds nothing to the total. */
  free?: string | null;
}

export function LineRow({ item, line, free }: Props) {
  const actions = useInspection();
  const money = useMoney();
  const change = useChangeLine(item);
  const remove = useRemoveLine(item, line);
  const [changing, setChanging] = useState(false);
  const { name, decision, priceBefore } = line;

  const cell = { line, onChange: (changes: LineChanges) => change(line, changes) };
  return (
    <TableRow
      work={
        <Row gap="xs">
          <Stack gap="none" style={styles.wraps}>
            <Text>{name}</Text>
            {free ? <Text variant="small" tone="quiet">{`${free}, if both are approved`}</Text> : null}
          </Stack>
          {decision === 'approved' && <Badge label="Approved" tone="ok" icon="lock-closed" />}
          {decision === 'declined' && <Badge label="Declined" icon="close-circle" />}
          {decision !== 'approved' && isOneOff(line) && (
            <IconButton
              icon="create-outline"
              tone="action"
              label={`Change ${name}`}
              onPress={async () => setChanging(await actions.mayTakeOff([line]))}
              style={styles.change}
            />
          )}
        </Row>
      }
      offeredAs={<OfferedAs {...cell} />}
      qty={<Quantity {...cell} />}
      hours={<Text tabular>{formatHours(line.labourMinutes)}</Text>}
      parts={<Availability {...cell} />}
      discount={<Discount {...cell} />}
      price={
        <Stack gap="none" align="flex-end">
          {priceBefore && <Text variant="caption" tone="quiet" tabular>{`was ${money(priceBefore)}`}</Text>}
          <Text variant="strong" tabular>
            {money(line.priceTotal)}
          </Text>
        </Stack>
      }
      end={
        decision === 'pending' && (
          <IconButton icon="close" tone="quiet" label={`Remove ${name}`} onPress={remove} />
        )
      }
    >
      {changing && <ChangeLineSheet line={line} onClose={() => setChanging(false)} />}
    </TableRow>
  );
}

const styles = StyleSheet.create({ wraps: { flexShrink: 1 }, change: { marginVertical: -space.sm } });
