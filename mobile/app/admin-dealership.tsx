import { dealershipFields, typedVatPercent } from '@workshop/core/api/dealership';
import { commaList } from '@workshop/core/api/fields';
import { FormProvider, useFormState, useWatch } from 'react-hook-form';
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
import { hoursAsTyped, typedHoursShape, WorkingHoursFields } from '../features/admin/WorkingHoursFields';
import type { ScreenProps } from './navigation/routes';
import { typedMoneyOrNull } from '../features/quote/typedFields';

const schema = dealershipFields.extend({
  ...typedHoursShape,
  vatPercent: typedVatPercent,
  labourRate: typedMoneyOrNull,
  vhcRequiredFor: commaList.pipe(dealershipFields.shape.vhcRequiredFor),
});

export function AdminDealershipScreen({ navigation }: ScreenProps<'AdminDealership'>) {
  const { dealership } = useProfile();
  const form = useSchemaForm(schema, {
    ...dealership,
    ...hoursAsTyped(dealership),
    vatPercent: String(dealership.vatPercent),
    labourRate: dealership.labourRate ?? '',
    vhcRequiredFor: dealership.vhcRequiredFor.join(', '),
  });
  const { isDirty, dirtyFields } = useFormState(form);
  const [currency, pricesIncludeVat] = useWatch({
    control: form.control,
    name: ['currency', 'pricesIncludeVat'],
  });
  const leave = useLeaveGuard(isDirty);
  const repriced = dirtyFields.currency || dirtyFields.pricesIncludeVat;

  const save = useCommand(
    (call, values: z.output<typeof schema>) => call('changeDealership', { body: form.changesIn(values) }),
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
              message="Menu prices and the labour rate are not converted, so check them after saving. Reports that were already sent do not change."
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
          name="labourRate"
          label={`Labour rate ${pricesIncludeVat ? 'with' : 'before'} VAT`}
          hint="For an hour. It prices work that is not on the menu."
          unit={currency}
          inputMode="decimal"
        />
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
        <WorkingHoursFields />
      </FormProvider>
    </Screen>
  );
}
