import type { Part, PartReturn, ReturnOutcome } from '@workshop/core/api/parts';
import { describePart } from '@workshop/core/parts/quantity';
import type { ComponentProps } from 'react';
import { ask, Badge, ListRow, Row, SectionHeading, Stack } from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';

const badges = {
  asked: { label: 'To confirm', tone: 'recommended', icon: 'hourglass' },
  confirmed: { label: 'Returned', tone: 'ok', icon: 'arrow-undo' },
  declined: { label: 'Declined', tone: 'quiet', icon: 'ban' },
} satisfies Record<PartReturn['status'], ComponentProps<typeof Badge>>;

export function ReturnsList({ parts }: { parts: Part[] }) {
  const canSettle = useProfile().user.role !== 'technician';
  const returns = parts.flatMap(({ returns, partNumber, description }) =>
    returns.map((each) => ({ ...each, partNumber, description })),
  );
  const settle = useCommand((call, { id, status }: { id: string; status: ReturnOutcome }) =>
    call('settleReturn', { params: { id }, body: { status } }),
  );
  async function offerChoices(asked: (typeof returns)[number]) {
    const status = await ask<ReturnOutcome>({
      title: `Take back ${describePart(asked)}?`,
      message: 'Confirming puts it back in stock and tells the DMS.',
      choices: [
        { value: 'confirmed', label: 'Confirm return', variant: 'filled' },
        { value: 'declined', label: 'Decline', variant: 'plain' },
      ],
    });
    if (status) settle.mutate({ id: asked.id, status });
  }
  if (returns.length === 0) return null;
  return (
    <Stack gap="none">
      <SectionHeading title="Returns" />
      {returns.map((each) => (
        <ListRow
          key={each.id}
          title={each.description}
          detail={`${each.partNumber} · Qty ${each.qty}`}
          right={
            <Row>
              <Badge {...badges[each.status]} />
            </Row>
          }
          onPress={canSettle && each.status === 'asked' ? () => offerChoices(each) : undefined}
        />
      ))}
    </Stack>
  );
}
