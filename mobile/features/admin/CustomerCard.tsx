import type { Customer } from '@workshop/core/api/privacy';
import { briefDay } from '@workshop/core/report/words';
import { Button, Card, confirm, Plate, Row, Text, toast, useAddressBreaks } from '../../components';
import { useCommand } from '../../contexts/serverData';

export function CustomerCard({ customer, onErased }: { customer: Customer; onErased: () => void }) {
  const { firstName, contact, jobs } = customer;
  const withBreaks = useAddressBreaks();
  const name = firstName || 'this customer';
  const erase = useCommand((call) => call('eraseCustomer', { body: { jobIds: jobs.map(({ id }) => id) } }), {
    onSuccess() {
      toast('The customer’s details are erased');
      onErased();
    },
  });

  async function askToErase() {
    const sure = await confirm({
      title: `Erase ${name}?`,
      message: `Their details go from ${jobs.length === 1 ? 'one job' : `${jobs.length} jobs`}, and their links stop working. This cannot be undone.`,
      confirmLabel: 'Erase for good',
      danger: true,
    });
    if (sure) erase.mutate();
  }

  return (
    <Card
      aria-label={firstName || 'No name'}
      actions={
        <Button
          compact
          variant="danger"
          label={`Erase ${name}`}
          busy={erase.isPending}
          onPress={askToErase}
        />
      }
    >
      <Text variant="strong">{firstName || 'No name'}</Text>
      <Text variant="small" tone="quiet">
        {withBreaks(contact) || 'No contact details'}
      </Text>
      {jobs.map(({ id, plannerRef, plannedDate, ...vehicle }) => (
        <Row key={id}>
          <Plate vehicle={vehicle} />
          <Text variant="small" tone="quiet" grow>
            Job {plannerRef} · {briefDay(plannedDate)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}
