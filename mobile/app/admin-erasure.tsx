import { customerSearch } from '@workshop/core/api/privacy';
import {
  BackHeader,
  Button,
  EmptyState,
  FormText,
  Screen,
  showRefusal,
  Text,
  useSchemaForm,
} from '../components';
import { useCommand } from '../contexts/serverData';
import { CustomerCard } from '../features/admin/CustomerCard';

export function AdminErasureScreen() {
  const form = useSchemaForm(customerSearch, { search: '' });
  const find = useCommand(
    (call, body: { search: string }) => call('findCustomers', { body: { ...body, withErased: true } }),
    {
      onError: showRefusal(form),
    },
  );
  const search = form.handleSubmit((body) => find.mutate(body));

  return (
    <Screen header={<BackHeader title="Erase a customer" />}>
      <Text variant="small" tone="quiet">
        Erasing removes the customer’s name and contact details, their links, and their jobs’ documents and
        videos. The vehicle’s record, the work and its prices are kept. Erase them in your DMS too.
      </Text>
      <FormText
        control={form.control}
        name="search"
        label="Customer"
        hint="Phone, e-mail, registration, VIN or job number. A first name finds only its latest customers."
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={() => search()}
      />
      <Button variant="plain" icon="search" label="Find" busy={find.isPending} onPress={search} />
      {find.data?.map((customer) => (
        <CustomerCard
          key={`${customer.erased} ${customer.jobs[0]?.id}`}
          customer={customer}
          onErased={search}
        />
      ))}
      {find.data?.length === 0 && (
        <EmptyState
          icon="person-outline"
          title="No customer details found"
          message="They may be erased already. Try their registration or job number."
        />
      )}
    </Screen>
  );
}
