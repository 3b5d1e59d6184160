import type { Customer } from '@workshop/core/api/privacy';
import { briefDay } from '@workshop/core/report/words';
import { useState } from 'react';
import {
  Button,
  Card,
  confirm,
  Plate,
  Row,
  Text,
  TextField,
  toast,
  useAddressBreaks,
} from '../../components';
import { useCommand } from '../../contexts/serverData';

export function CustomerCard({ customer, onErased }: { customer: Customer; onErased: () => void }) {
  const { firstName, contact, erased, jobs } = customer;
  const [typed, setTyped] = useState('');
  const otherNames = typed.split(',').flatMap((each) => each.trim() || []);
  const title = erased ? 'Already erased' : firstName || 'No name';
  const withBreaks = useAddressBreaks();
  const name = firstName || 'this customer';
  const erase = useCommand(
    (call) => call('eraseCustomer', { body: { jobIds: jobs.map(({ id }) => id), otherNames } }),
    {
      onSuccess() {
        toast('The customer’s details are erased');
        setTyped('');
        onErased();
      },
    },
  );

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
      aria-label={title}
      actions={
        <Button
          compact
          variant="danger"
          label={erased ? 'Erase these names' : `Erase ${name}`}
          disabled={erased && otherNames.length === 0}
          busy={erase.isPending}
          onPress={askToErase}
        />
      }
    >
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="quiet">
        {erased
          ? 'If a name still shows on these jobs, give it below.'
          : withBreaks(contact) || 'No contact details'}
      </Text>
      {jobs.map(({ id, plannerRef, plannedDate, imported, ...vehicle }) => (
        <Row key={id}>
          <Plate vehicle={vehicle} />
          <Text variant="small" tone="quiet" grow>
            {`${imported ? 'Past job' : 'Job'} ${plannerRef}`.trim()} · {briefDay(plannedDate)}
          </Text>
        </Row>
      ))}
      <TextField
        label={firstName ? 'Other names to erase' : 'Names to erase'}
        hint="Any that were typed in these jobs, such as a surname. Put commas between them."
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={100}
        value={typed}
        onChangeText={setTyped}
      />
    </Card>
  );
}
