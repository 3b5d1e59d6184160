import { readContact } from '@workshop/core/people/contact';
import { Button, Card, Row, Sheet, Text, toast, useAddressBreaks } from '../../components';
import { useCommand } from '../../contexts/serverData';
import { composeText, copyText } from '../../services/sharing/pass-on';
import { captionOf, type Customer } from './customer';

interface Props {
  customer: Customer;
  message: string;
  onClose: () => void;
}

const cannot = () => toast('This device cannot do that. Try the other way.', { tone: 'urgent' });

/** A desk may text through any program, so only its user can say that the message went. */
export function TextLinkSheet({ customer, message, onClose }: Props) {
  const phone = readContact(customer.contact).phone ?? '';
  const withBreaks = useAddressBreaks();
  const sent = useCommand(
    (call) => call('noteHandOver', { params: { id: customer.reportId }, body: { way: 'text' } }),
    { onSuccess: onClose },
  );
  const copy = () =>
    copyText(message).then((copied) => (copied ? toast('Message copied') : cannot()), cannot);
  return (
    <Sheet
      title="Text the link"
      caption={captionOf(customer)}
      onClose={onClose}
      footer={<Button label="I have sent it" busy={sent.isPending} onPress={() => sent.mutate()} />}
    >
      <Card>
        <Text selectable variant="strong">
          {phone}
        </Text>
        <Text>{withBreaks(message)}</Text>
      </Card>
      <Row wrap align="stretch">
        <Button
          compact
          grow
          variant="plain"
          icon="chatbubble-outline"
          label="Open messages"
          onPress={() => composeText(phone, message).catch(cannot)}
        />
        <Button compact grow variant="plain" icon="copy-outline" label="Copy the message" onPress={copy} />
      </Row>
    </Sheet>
  );
}
