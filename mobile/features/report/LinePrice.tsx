import type { OfferedLine } from '@workshop/core/api/offer-records';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../components';
import { useMoney } from '../../contexts/useMoney';

/** A line's price, under the price before any discount. */
export function LinePrice({ line: { priceTotal, priceBefore } }: { line: OfferedLine }) {
  const money = useMoney();
  return (
    <Stack gap="none" align="flex-end">
      {priceBefore !== null && (
        <Text
          variant="small"
          tone="quiet"
          tabular
          aria-label={`Was ${money(priceBefore)}`}
          style={styles.struck}
        >
          {money(priceBefore)}
        </Text>
      )}
      <Text variant="strong" tabular>
        {money(priceTotal)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
