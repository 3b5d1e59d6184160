import { callForm, callOutcome, type CallOutcome } from '@workshop/core/api/customer-messages';
import { readContact } from '@workshop/core/people/contact';
import { callOutcomeWords } from '@workshop/core/report/words';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { Linking } from 'react-native';
import {
  Button,
  FormText,
  LoadFailure,
  Row,
  Sheet,
  showRefusal,
  Text,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand, useServerData } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { captionOf, type Customer } from './customer';
import { MessageList } from './MessageList';

const schema = callForm.pick({ note: true });

/** The number to ring, what has been said so far, and one tap to log how the call went. */
export function CallSheet({ customer, onClose }: { customer: Customer; onClose: () => void }) {
  const [id] = useState(useSession().device.newId);
  const messages = useServerData('listCustomerMessages', { params: { id: customer.jobId } });
  const form = useSchemaForm(schema, { note: '' });
  const { isDirty } = useFormState(form);
  const given = messages.data?.filter(({ phone, withdrawn }) => phone && !withdrawn).at(-1)?.phone ?? '';
  const numbers = [...new Set([given, customer.contact].flatMap((each) => readContact(each).phone ?? []))];

  const log = useCommand(
    (call, made: { outcome: CallOutcome; note: string }) =>
      call('noteCallMade', { params: { id: customer.reportId }, body: { id, ...made } }),
    {
      onError: showRefusal(form),
      onSuccess() {
        toast('Call logged');
        onClose();
      },
    },
  );

  return (
    <Sheet
      title="Log a call"
      caption={captionOf(customer)}
      dirty={isDirty}
      onClose={onClose}
      footer={
        <Row wrap align="stretch">
          {callOutcome.options.map((outcome) => (
            <Button
              key={outcome}
              compact
              grow
              variant={outcome === 'spoke' ? 'filled' : 'plain'}
              label={callOutcomeWords[outcome]}
              disabled={log.isPending}
              onPress={form.handleSubmit(({ note }) => log.mutate({ outcome, note }))}
            />
          ))}
        </Row>
      }
    >
      {numbers.map((number, index) => (
        <Button
          key={number}
          variant="plain"
          icon="call"
          label={`Ring ${number}${index > 0 ? ', from the job' : ''}`}
          onPress={() =>
            Linking.openURL(`tel:${number}`).catch(() => toast('This device cannot make calls.'))
          }
        />
      ))}
      {messages.data && numbers.length === 0 && (
        <Text tone="quiet">The job has no phone number, so look in the planner.</Text>
      )}
      <LoadFailure query={messages} part="Earlier calls and messages" />
      <MessageList messages={messages.data ?? []} />
      <FormText
        control={form.control}
        name="note"
        label="Note"
        hint="Optional. The customer does not see it."
        multiline
      />
    </Sheet>
  );
}
