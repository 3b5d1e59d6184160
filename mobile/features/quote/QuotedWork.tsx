import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { isFinding } from '@workshop/core/vhc/findings';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, Divider, IconButton, Row, Stack, Text } from '../../components';
import { space, TOUCH_TARGET } from '../../styles';
import { useInspection } from '../vhc/inspection';
import { useRemoveLine } from './useRemoveLine';
import { useMoney } from '../../contexts/useMoney';

interface Props {
  item: VhcItem;
}

/** The foot of a finding's card: its quote lines with the customer's decisions, and "Add work". */
export function QuotedWork({ item, children }: PropsWithChildren<Props>) {
  const actions = useInspection();
  if (!isFinding(item.status)) {
    return (
      <Text variant="small" tone="quiet">
        Its quoted work is off the offer. Mark it Recommended or Urgent to bring it back.
      </Text>
    );
  }
  return (
    <>
      {item.quoteLines.length > 0 && (
        <Stack gap="none">
          <Divider />
          {item.quoteLines.map((line) => (
            <Line key={line.id} line={line} item={item} />
          ))}
        </Stack>
      )}
      {children}
      <Button
        compact
        variant="plain"
        icon="add"
        label="Add work"
        onPress={() => actions.openSheet('menu', item)}
      />
    </>
  );
}

const decisions = {
  approved: { label: 'Approved', tone: 'ok', icon: 'lock-closed' },
  declined: { label: 'Declined', tone: 'quiet', icon: 'close-circle' },
} as const;

function Line({ line, item }: Props & { line: QuoteLine }) {
  const money = useMoney();
  const remove = useRemoveLine(item, line);
  return (
    <Row style={styles.line}>
      <Stack gap="xs" align="flex-start" grow style={styles.words}>
        <Text variant="small">{line.name}</Text>
        {line.decision !== 'pending' && <Badge {...decisions[line.decision]} />}
        {line.priceShown && line.decision === 'pending' && (
          <Badge label={`Price changed from ${money(line.priceShown)}`} tone="recommended" icon="pricetag" />
        )}
      </Stack>
      <Text variant="strong" tabular>
        {money(line.priceTotal)}
      </Text>
      {line.decision === 'pending' && (
        <IconButton
          icon="close"
          label={`Remove ${line.name}`}
          tone="quiet"
          onPress={remove}
          style={styles.remove}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET },
  words: { paddingVertical: space.xs },
  remove: { marginLeft: -space.sm, marginRight: -space.lg },
});
