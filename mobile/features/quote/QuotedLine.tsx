import { offeredAs } from '@workshop/core/api/offer-records';
import type { QuoteLine, VhcItem } from '@workshop/core/api/vhc-records';
import { offeredAsWords } from '@workshop/core/quote/offering';
import { lineName } from '@workshop/core/report/offer';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Icon, IconButton, Row, Segmented, Stack, Text, Touchable } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { space, TOUCH_TARGET } from '../../styles';
import { Quantity } from './Quantity';
import { useChangeLine } from './useChangeLine';
import { useRemoveLine } from './useRemoveLine';

interface Props {
  item: VhcItem;
  line: QuoteLine;
}

const decisions = {
  approved: { label: 'Approved', tone: 'ok', icon: 'lock-closed' },
  declined: { label: 'Declined', tone: 'quiet', icon: 'close-circle' },
} as const;

/** A line on a finding's card. Until the customer has answered, a tap opens its quantity and how it is offered. */
export function QuotedLine({ item, line }: Props) {
  const [open, setOpen] = useState(false);
  const remove = useRemoveLine(item, line);
  if (line.decision !== 'pending') {
    return (
      <Row style={styles.line}>
        <Summary line={line} />
      </Row>
    );
  }
  return (
    <>
      <Row gap="none">
        <Touchable aria-expanded={open} onPress={() => setOpen(!open)} style={[styles.line, styles.opener]}>
          <Icon name={open ? 'chevron-down' : 'chevron-forward'} size={16} tone="action" />
          <Summary line={line} />
        </Touchable>
        <IconButton
          icon="close"
          label={`Remove ${line.name}`}
          tone="quiet"
          onPress={remove}
          style={styles.remove}
        />
      </Row>
      {open && <Terms item={item} line={line} />}
    </>
  );
}

function Summary({ line }: Pick<Props, 'line'>) {
  const money = useMoney();
  return (
    <>
      <Stack gap="xs" align="flex-start" grow style={styles.words}>
        <Text variant="small">{lineName(line)}</Text>
        {line.offeredAs !== 'needed' && <Badge label={offeredAsWords[line.offeredAs]} tone="action" />}
        {line.decision !== 'pending' && <Badge {...decisions[line.decision]} />}
        {line.priceShown && line.decision === 'pending' && (
          <Badge label={`Price changed from ${money(line.priceShown)}`} tone="recommended" icon="pricetag" />
        )}
      </Stack>
      <Text variant="strong" tabular>
        {money(line.priceTotal)}
      </Text>
    </>
  );
}

function Terms({ item, line }: Props) {
  const change = useChangeLine(item);
  return (
    <Stack gap="xs" style={styles.terms}>
      <Segmented
        hideLabel
        label={`How ${line.name} is offered`}
        options={offeredAs.options.map((value) => ({ value, label: offeredAsWords[value] }))}
        value={line.offeredAs}
        onChange={(way) => way !== line.offeredAs && change(line, { offeredAs: way })}
      />
      <Row>
        <Text variant="small" tone="quiet" grow>
          {line.oncePerJob ? 'Charged once for the job' : 'Quantity'}
        </Text>
        {!line.oncePerJob && <Quantity line={line} onChange={(changes) => change(line, changes)} />}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET },
  opener: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  words: { paddingVertical: space.xs },
  remove: { marginRight: -space.lg },
  terms: { paddingBottom: space.sm },
});
