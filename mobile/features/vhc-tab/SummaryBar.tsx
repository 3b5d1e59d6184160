import type { VhcItem } from '@workshop/core/api/vhc-records';
import { countByStatus, quotedTotals, statusWords } from '@workshop/core/vhc/findings';
import { StyleSheet, View } from 'react-native';
import { Badge, Row, Text, useColumn } from '../../components';
import { space } from '../../styles';
import { useMoney } from '../../contexts/useMoney';
import { statusLook } from '../vhc/statusLook';

/** How many items have each status, with the running totals of urgent and recommended work. */
export function SummaryBar({ items }: { items: VhcItem[] }) {
  const money = useMoney();
  const counts = countByStatus(items);
  const totals = quotedTotals(items);
  return (
    <Row wrap spread gap="xs" style={[styles.bar, useColumn()]}>
      <Row wrap gap="xs" style={styles.tallies}>
        {(['urgent', 'recommended'] as const).map((status) => (
          <Tally
            key={status}
            status={status}
            count={counts[status]}
            total={totals[status] ? money(totals[status]) : ''}
          />
        ))}
        <Tally status="ok" count={counts.ok} />
        {counts.not_checked > 0 && <Tally status="not_checked" count={counts.not_checked} />}
      </Row>
      {counts.unset > 0 && (
        <Text
          aria-label={`${items.length - counts.unset} of ${items.length} set`}
          variant="small"
          tone="quiet"
          tabular
        >
          {items.length - counts.unset} of {items.length}
        </Text>
      )}
    </Row>
  );
}

interface TallyProps {
  status: VhcItem['status'];
  count: number;
  total?: string;
}

function Tally({ status, count, total }: TallyProps) {
  return (
    <View accessible role="group" aria-label={`${statusWords[status]}: ${count}${total ? `, ${total}` : ''}`}>
      <Badge label={total ? `${count} · ${total}` : String(count)} {...statusLook[status]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.gutter, paddingTop: 10, paddingBottom: space.xs },
  tallies: { flexShrink: 1 },
});
