import { menuItemFields, type MenuItem, type MenuItemFields } from '@workshop/core/api/menu';
import { chargeFor, toMinor } from '@workshop/core/quote/money';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import {
  Button,
  FormSwitch,
  FormText,
  Row,
  Sheet,
  Stack,
  Text,
  toast,
  useSchemaForm,
} from '../../components';
import { useCommand, useProfile } from '../../contexts/serverData';
import { useSession } from '../../contexts/session';
import { typedList, typedMinutes, typedMoney } from '../quote/typedFields';
import { useMoney } from '../../contexts/useMoney';
import { FuelsField } from '../vhc/FuelsField';
import { IncludesField } from './IncludesField';

const pricedItem = menuItemFields.extend({
  makes: typedList(/[,;]/, menuItemFields.shape.makes),
  models: typedList(/[,;]/, menuItemFields.shape.models),
  labourMinutes: typedMinutes,
  partsPrice: typedMoney,
  labourPrice: typedMoney,
  priceOnRequest: z.literal(false),
});
const notAsked = z.string().transform(() => undefined);
const schema = z.discriminatedUnion('priceOnRequest', [
  pricedItem,
  pricedItem.extend({
    priceOnRequest: z.literal(true),
    partsPrice: notAsked,
    labourPrice: notAsked,
    labourMinutes: notAsked,
  }),
]);

/** Edits a menu item, or makes one if none is given. */
export function MenuItemSheet({ item, onClose }: { item?: MenuItem; onClose: () => void }) {
  const { dealership } = useProfile();
  const money = useMoney();
  const { device } = useSession();
  const [id] = useState(() => item?.id ?? device.newId());
  const priced = item?.priceOnRequest ? undefined : item;
  const { control, handleSubmit, formState, changesIn } = useSchemaForm(schema, {
    name: item?.name ?? '',
    makes: item?.makes.join(', ') ?? '',
    models: item?.models.join(', ') ?? '',
    fuels: item?.fuels ?? [],
    includes: item?.includes ?? [],
    oncePerJob: item?.oncePerJob ?? false,
    labourMinutes: String(item?.labourMinutes ?? ''),
    partsPrice: priced?.partsPrice ?? '',
    labourPrice: priced?.labourPrice ?? '',
    priceOnRequest: item?.priceOnRequest ?? false,
    outsideVat: item?.outsideVat ?? false,
    active: item?.active ?? true,
  });
  const save = useCommand(
    (call, body: Partial<MenuItemFields>) => call('saveMenuItem', { params: { id }, body }),
    {
      onSuccess({ name }) {
        onClose();
        toast(`Saved “${name}”`);
      },
    },
  );

  const { field: fuels } = useController({ control, name: 'fuels' });
  const { field: includes } = useController({ control, name: 'includes' });
  const [parts, labour, outsideVat, onRequest] = useWatch({
    control,
    name: ['partsPrice', 'labourPrice', 'outsideVat', 'priceOnRequest'],
  });
  const [partsPrice, labourPrice] = [parts, labour].map((typed) => typedMoney.safeParse(typed).data);
  const charge =
    partsPrice &&
    labourPrice &&
    chargeFor(toMinor(partsPrice) + toMinor(labourPrice), dealership, outsideVat);
  const price = { unit: dealership.currency, inputMode: 'decimal', style: { flex: 1 } } as const;
  return (
    <Sheet
      title={item ? 'Edit menu item' : 'New menu item'}
      caption="Work that is already quoted keeps its price."
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          busy={save.isPending}
          onPress={handleSubmit((fields) => save.mutate(item ? changesIn(fields) : fields))}
        />
      }
    >
      <FormText control={control} name="name" label="Name" hint="As the customer will read it." />
      <FormSwitch
        control={control}
        name="priceOnRequest"
        label="Price on request"
        detail="Choosing it asks a controller for a price"
        last
      />
      {!onRequest && (
        <>
          <Row align="flex-start">
            <FormText control={control} name="partsPrice" label="Parts price" {...price} />
            <FormText control={control} name="labourPrice" label="Labour price" {...price} />
          </Row>
          <Text variant="small" tone="quiet">
            Enter prices {dealership.pricesIncludeVat ? 'with' : 'before'} VAT.
            {charge && ` The customer pays ${money(charge.total)}, of which ${money(charge.vat)} is VAT.`}
          </Text>
          <FormText
            control={control}
            name="labourMinutes"
            label="Labour time"
            unit="min"
            inputMode="numeric"
          />
        </>
      )}
      <FormText
        control={control}
        name="makes"
        label="Makes"
        hint="Separate with commas. Leave empty for every make."
      />
      <FormText control={control} name="models" label="Models" hint="Leave empty for every model." />
      <FuelsField
        hint="With none ticked it fits every vehicle, but engine work is not suggested for an electric car."
        value={fuels.value}
        onChange={fuels.onChange}
      />
      <IncludesField itemId={id} value={includes.value} onChange={includes.onChange} />
      <Stack gap="none">
        <FormSwitch
          control={control}
          name="oncePerJob"
          label="Once per job"
          detail="Charged once, however many findings offer it"
        />
        <FormSwitch control={control} name="outsideVat" label="Outside VAT" detail="Such as an MOT fee" />
        <FormSwitch
          control={control}
          name="active"
          label="On the menu"
          detail="Turn off to stop it being quoted"
          last
        />
      </Stack>
    </Sheet>
  );
}
