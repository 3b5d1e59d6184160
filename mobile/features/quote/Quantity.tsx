import { MAX_QTY, type LineChanges } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { StyleSheet } from 'react-native';
import { IconButton, Row, Text } from '../../components';

interface Props {
  line: QuoteLine;
  onChange: (changes: LineChanges) => Promise<unknown>;
}

export function Quantity({ line: { name, qty, decision, oncePerJob }, onChange }: Props) {
  if (decision === 'approved') return <Text tabular>{`× ${qty}`}</Text>;
  return (
    <Row gap="none">
      <IconButton
        repeatable
        icon="remove-circle-outline"
        tone="quiet"
        label={`One fewer, ${name}`}
        disabled={qty === 1}
        onPress={() => onChange({ qty: qty - 1 })}
      />
      <Text tabular centred style={styles.count}>
        {qty}
      </Text>
      <IconButton
        repeatable
        icon="add-circle-outline"
        tone="quiet"
        label={`One more, ${name}`}
        disabled={oncePerJob || qty === MAX_QTY}
        onPress={() => onChange({ qty: qty + 1 })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: 24 } });
