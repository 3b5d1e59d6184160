import { dealershipFields, typedVatPercent } from '@workshop/core/api/dealership';
import { commaList } from '@workshop/core/api/fields';
import { FormProvider, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  BackHeader,
  Button,
  FormSwitch,
  FormText,
  ListRow,
  Notice,
  Screen,
  showRefusal,
  Stack,
  toast,
  useLeaveGuard,
  useSchemaForm,
} from '../components';
import { useCommand, useProfile } from '../contexts/serverData';
import { RegionFields } from '../features/admin/RegionFields';
import type { ScreenProps } from './navigation/routes';

const schema = dealershipFields.extend({
  vatPercent: typedVatPercent,
  vhcRequiredFor: commaList.pipe(dealershipFields.shape.vhcRequiredFor),
});

export function AdminDealershipScreen({ navigation }: ScreenProps<'AdminDealership'>) {
  const { dealership } = useProfile();
  const form = useSchemaForm(schema, {
    ...dealership,
    vatPercent: String(dealership.vatPercent),
    vhcRequiredFor: dealership.vhcRequiredFor.join(', '),
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const [currency, pricesIncludeVat] = useWatch({ control, name: ['currency', 'pricesIncludeVat'] });
  const repriced = currency !== dealership.currency || pricesIncludeVat !== dealership.pricesIncludeVat;

  const save = useCommand(
    (call, values: z.output<typeof schema>) => {
      // Sending only what was edited keeps another controller's change to the rest.
      const edited = Object.entries(values).filter(([name]) => name in dirtyFields);
      return call('changeDealership', { body: Object.fromEntries(edited) });
    },
    {
      onError: showRefusal(form),
      onSuccess() {
        toast('Dealership saved');
        leave();
      },
    },
  );

  return (
    <Screen
      header={<BackHeader title="Dealership" />}
      footer={
        <>
          {repriced && (
            <Notice
              tone="recommended"
              message="Menu prices are not converted, so check them after saving. Reports that were already sent do not change."
            />
          )}
          <Button
            label="Save"
            busy={save.isPending}
            onPress={form.handleSubmit((values) => save.mutate(values))}
          />
        </>
      }
    >
      <FormProvider {...form}>
        <FormText name="name" label="Name" hint="Customers see this on their report." />
        <FormText name="phone" label="Phone" hint="The number that customers call." inputMode="tel" />
        <RegionFields />
        <FormText name="vatPercent" label="VAT rate" unit="%" inputMode="decimal" />
        <FormText
          name="vhcRequiredFor"
          label="Job types that need a VHC"
          hint="With commas between, such as: service, MOT. Completing one without it asks why."
          autoCapitalize="none"
        />
        <Stack gap="none">
          <FormSwitch
            name="pricesIncludeVat"
            label="Menu prices include VAT"
            detail="Either way, customers see prices with VAT."
          />
          <FormSwitch
            name="requireReview"
            label="Require review"
            detail="A controller checks each VHC before it is sent."
          />
          <ListRow
            title="Logo"
            detail={dealership.logoId ? 'Change it under Branding.' : 'Add one under Branding.'}
            onPress={() => navigation.navigate('AdminBranding')}
          />
        </Stack>
      </FormProvider>
    </Screen>
  );
}
