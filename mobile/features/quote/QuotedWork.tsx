import type { VhcItem } from '@workshop/core/api/vhc-records';
import { isFinding } from '@workshop/core/vhc/findings';
import type { PropsWithChildren } from 'react';
import { Button, Divider, Stack, Text } from '../../components';
import { useInspection } from '../vhc/inspection';
import { QuotedLine } from './QuotedLine';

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
            <QuotedLine key={line.id} line={line} item={item} />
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
