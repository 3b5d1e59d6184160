import type { LineChanges } from '@workshop/core/api/vhc';
import type { QuoteLine } from '@workshop/core/api/vhc-records';
import { toMinor } from '@workshop/core/quote/money';
import { offeredAsWords } from '@workshop/core/quote/offering';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ask, Badge, Button, Text, Touchable } from '../../components';
import { useMoney } from '../../contexts/useMoney';
import { TOUCH_TARGET } from '../../styles';
import { DiscountSheet } from './DiscountSheet';

const visits = {
  today: { label: 'Today', tone: 'ok' },
  another_visit: { label: 'Another visit', tone: 'recommended' },
} as const;

const meanings = {
  needed: 'comes with approving',
  choice: 'they take one of the choices',
  extra: 'theirs to add',
};

interface CellProps {
  line: QuoteLine;
  onChange: (changes: LineChanges) => Promise<unknown>;
}

export function Availability({ line: { name, availability, decision }, onChange }: CellProps) {
  const look = visits[availability];
  if (decision === 'approved') return <Badge {...look} />;
  async function choose() {
    const chosen = await ask({
      title: `When can “${name}” be done?`,
      message: 'Work for another visit becomes a booking request, and adds no time today.',
      choices: (['today', 'another_visit'] as const).map((value) => ({
        value,
        label: visits[value].label,
        variant: value === availability ? 'filled' : 'plain',
      })),
    });
    if (chosen && chosen !== availability) await onChange({ availability: chosen });
  }
  return (
    <Touchable aria-label={`${look.label}, ${name}`} onPress={choose} style={styles.target}>
      <Badge {...look} icon="chevron-down" />
    </Touchable>
  );
}

export function OfferedAs({ line: { name, offeredAs, decision }, onChange }: CellProps) {
  const word = offeredAsWords[offeredAs];
  if (decision === 'approved') return <Badge label={word} />;
  async function choose() {
    const chosen = await ask({
      title: `How is “${name}” offered?`,
      choices: (['needed', 'choice', 'extra'] as const).map((value) => ({
        value,
        label: `${offeredAsWords[value]}: ${meanings[value]}`,
        variant: value === offeredAs ? 'filled' : 'plain',
      })),
    });
    if (chosen && chosen !== offeredAs) await onChange({ offeredAs: chosen });
  }
  return (
    <Touchable aria-label={`${word}, ${name}`} onPress={choose} style={styles.target}>
      <Badge label={word} tone="action" icon="chevron-down" />
    </Touchable>
  );
}

export function Discount({ line, onChange }: CellProps) {
  const money = useMoney();
  const [open, setOpen] = useState(false);
  const { name, decision, priceBefore, priceTotal, discountPercent, discountReason } = line;
  const given =
    priceBefore &&
    `${discountPercent ? `${discountPercent}%` : money(toMinor(priceBefore) - toMinor(priceTotal))}, ${discountReason}`;
  if (decision === 'approved') return given && <Text variant="small">{given}</Text>;
  return (
    <>
      <Button
        compact
        variant="link"
        label={given ?? 'Discount'}
        aria-label={`${given ?? 'Discount'}, ${name}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DiscountSheet
          line={line}
          onSave={(discount) => onChange({ discount })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
