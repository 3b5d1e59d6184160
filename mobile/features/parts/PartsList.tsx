import type { Part, PartsRequest, Readiness } from '@workshop/core/api/parts';
import { stillOut } from '@workshop/core/parts/issuing';
import { describePart } from '@workshop/core/parts/quantity';
import type { ComponentProps } from 'react';
import { ask, Badge, ListRow, LoadFailure, Row, SectionHeading, Stack, Text } from '../../components';
import { useCommand, useProfile, useServerData } from '../../contexts/serverData';

const badges = {
  open: { label: 'Requested', tone: 'recommended', icon: 'hourglass' },
  prepared: { label: 'Prepared', tone: 'action', icon: 'cube' },
  not_in_stock: { label: 'Not in stock', tone: 'urgent', icon: 'close-circle' },
  issued: { label: 'Issued', tone: 'ok', icon: 'checkmark-circle' },
  cancelled: { label: 'Cancelled', tone: 'quiet', icon: 'ban' },
} satisfies Record<Part['status'] | PartsRequest['status'], ComponentProps<typeof Badge>>;

const Status = ({ status }: { status: keyof typeof badges }) => (
  <Row>
    <Badge {...badges[status]} />
  </Row>
);

const readinessChoices = (current: string) =>
  (
    [
      { value: 'prepared', label: 'Mark prepared', variant: 'filled' },
      { value: 'not_in_stock', label: 'Mark not in stock', variant: 'plain' },
    ] as const
  ).filter(({ value }) => value !== current);

export function RequestsList({ jobId }: { jobId: string }) {
  const query = useServerData('listPartsRequests', { params: { id: jobId } });
  const requests = query.data ?? [];
  const canMark = useProfile().user.role !== 'technician';
  const mark = useCommand((call, { id, status }: { id: string; status: Readiness }) =>
    call('markPartsRequest', { params: { id }, body: { status } }),
  );
  async function offerChoices({ id, description, status: current }: PartsRequest) {
    const status = await ask({
      title: description,
      message: 'The technician is told.',
      choices: readinessChoices(current),
    });
    if (status) mark.mutate({ id, status });
  }
  if (requests.length === 0) return <LoadFailure query={query} part="The requests for approved work" />;
  return (
    <Stack gap="none">
      <SectionHeading title="Needed for approved work" />
      {canMark && requests.some(({ status }) => status === 'open') && (
        <Text variant="small" tone="quiet">
          Tap a request to mark it prepared or not in stock.
        </Text>
      )}
      {requests.map((request) => (
        <ListRow
          key={request.id}
          title={request.description}
          right={<Status status={request.status} />}
          onPress={canMark ? () => offerChoices(request) : undefined}
        />
      ))}
    </Stack>
  );
}

interface Props {
  parts: Part[];
  onIssue: (part: Part) => void;
  onReturn: (part: Part) => void;
}

const canOpen = (part: Part) => part.status !== 'issued' || stillOut(part) > 0;

export function PartsList({ parts, onIssue, onReturn }: Props) {
  const isTechnician = useProfile().user.role === 'technician';
  const change = useCommand(
    (call, { id, choice }: { id: string; choice: Readiness | 'remove' }): Promise<unknown> =>
      choice === 'remove'
        ? call('removePart', { params: { id } })
        : call('markPart', { params: { id }, body: { status: choice } }),
  );
  async function offerChoices(part: Part) {
    const choice = await ask<Readiness | 'issue' | 'remove'>({
      title: describePart(part),
      message: part.partNumber,
      choices: [
        ...readinessChoices(part.status),
        { value: 'issue', label: 'Issue', variant: 'plain' },
        { value: 'remove', label: 'Take off this job', variant: 'danger' },
      ],
    });
    if (choice === 'issue') onIssue(part);
    else if (choice) change.mutate({ id: part.id, choice });
  }
  const openUnissued = isTechnician ? onIssue : offerChoices;
  const open = (part: Part) => (part.status === 'issued' ? onReturn(part) : openUnissued(part));
  const hint = isTechnician
    ? 'Tap a prepared part to issue it, or an issued one to return it.'
    : 'Tap a part to change it.';
  return (
    <Stack gap="none">
      <SectionHeading title="Parts" />
      {parts.length === 0 && (
        <Text variant="small" tone="quiet">
          No parts are listed on this job yet.
        </Text>
      )}
      {parts.some(canOpen) && (
        <Text variant="small" tone="quiet">
          {hint}
        </Text>
      )}
      {parts.map((part) => (
        <ListRow
          key={part.id}
          title={part.description}
          detail={`${part.partNumber} · Qty ${part.qty}`}
          right={<Status status={part.status} />}
          onPress={canOpen(part) ? () => open(part) : undefined}
        />
      ))}
    </Stack>
  );
}
