import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { isFinding } from '@workshop/core/vhc/findings';
import { StyleSheet } from 'react-native';
import { Badge, Button, confirm, Divider, IconButton, Notice, Row, Stack, Text } from '../../components';
import { useProfile } from '../../contexts/serverData';
import { space, TOUCH_TARGET } from '../../styles';
import { useInspection } from '../vhc/inspection';
import { removeLine } from '../vhc/intents';
import { useMoney } from '../../contexts/useMoney';

interface Props {
  item: VhcItem;
}

/** The foot of a finding's card: its quote lines with the customer's decisions, and "Add work". */
export function QuotedWork({ item }: Props) {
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
      {item.priceRequest && <PriceRequest item={item} work={item.priceRequest} />}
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
  const actions = useInspection();
  const money = useMoney();

  async function remove() {
    // A technician could not put a controller's price back.
    const sure =
      line.menuItemId !== null ||
      (await confirm({
        title: `Remove “${line.name}”?`,
        message: 'It is not on the menu, so a controller would have to price it again.',
        confirmLabel: 'Remove',
        danger: true,
      }));
    if (sure && (await actions.mayTakeOff([line]))) await actions.enqueue(removeLine(item, line));
  }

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

function PriceRequest({ item, work }: Props & { work: string }) {
  const actions = useInspection();
  const controller = useProfile().user.role === 'controller';
  return (
    <Notice icon="pricetag" title={controller ? 'Price wanted' : 'Waiting for a price'} message={work}>
      <Row wrap>
        {controller && (
          <Button compact label="Add a price" onPress={() => actions.openSheet('oneOffLine', item)} />
        )}
        <Button
          compact
          variant="link"
          label={controller ? 'Dismiss' : 'Cancel the request'}
          onPress={() => actions.edit(item, { priceRequest: null })}
          style={!controller && styles.flush}
        />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET },
  words: { paddingVertical: space.xs },
  remove: { marginLeft: -space.sm, marginRight: -space.lg },
  flush: { marginLeft: -space.md },
});
