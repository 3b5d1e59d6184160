import { labourMinutes } from '@workshop/core/api/menu';
import { priceAsked, type PriceAsked } from '@workshop/core/api/price-requests';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { typedHoursOrNull } from '@workshop/core/clock/typed-times';
import { useFormState } from 'react-hook-form';
import { Button, FormText, Sheet, useSchemaForm } from '../../components';
import { useAskPrice } from '../vhc/useAskPrice';

const schema = priceAsked.extend({ labourMinutes: typedHoursOrNull.pipe(labourMinutes.nullable()) });

interface Props {
  item: VhcItem;
  draft?: string;
  onClose: () => void;
}

export function AskPriceSheet({ item, draft = '', onClose }: Props) {
  const askPrice = useAskPrice();
  const { control, handleSubmit } = useSchemaForm(schema, { note: draft, labourMinutes: '' });
  const { isDirty, isSubmitting } = useFormState({ control });
  async function save(asked: PriceAsked) {
    if (await askPrice(item, asked)) onClose();
  }
  return (
    <Sheet
      title="Ask for a price"
      caption={item.label}
      dirty={isDirty}
      onClose={onClose}
      footer={<Button label="Send the request" busy={isSubmitting} onPress={handleSubmit(save)} />}
    >
      <FormText
        control={control}
        name="note"
        label="Work needed"
        hint="For parts and the controller. The customer never sees it."
        autoFocus={!draft}
      />
      <FormText
        control={control}
        name="labourMinutes"
        label="How long"
        hint="Leave it empty if you cannot say."
        unit="h"
        inputMode="decimal"
      />
    </Sheet>
  );
}
