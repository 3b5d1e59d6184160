import type { Job } from '@workshop/core/api/jobs';
import { findingLabel, itemNote, notCheckedReason } from '@workshop/core/api/vhc';
import type { VhcItem } from '@workshop/core/api/vhc-records';
import { notCheckedReasons } from '@workshop/core/vhc/edits';
import { MenuSheet } from '../quote/MenuSheet';
import { OneOffLineSheet } from '../quote/OneOffLineSheet';
import { TyreSheets } from '../tyres/TyreSheets';
import { useInspection, type OpenSheet } from '../vhc/inspection';
import { TextSheet } from '../../components';
import { useSimilarItems } from './useSimilarItems';
import { AskPriceSheet } from '../price-requests/AskPriceSheet';

const RECENT_NOTES = 3;

interface Props {
  open: OpenSheet;
  job: Job;
  items: VhcItem[];
}

/** The sheet that an item's card has opened. */
export function ItemSheets({ open, job, items }: Props) {
  const { edit, closeSheet: onClose } = useInspection();
  const { sheet, draft } = open;
  const item = items.find(({ id }) => id === open.item.id) ?? open.item;
  const similar = useSimilarItems(item, items);
  const common = { caption: item.label, onClose };
  switch (sheet) {
    case 'menu':
      return <MenuSheet {...{ job, item, items, similar }} />;
    case 'oneOffLine':
      return <OneOffLineSheet item={item} name={draft} onClose={onClose} />;
    case 'priceRequest':
      return <AskPriceSheet item={item} draft={draft} onClose={onClose} />;
    case 'tyres':
      return <TyreSheets job={job} item={item} />;
    case 'rename':
      return (
        <TextSheet
          {...common}
          title="Rename"
          label="What you found"
          schema={findingLabel}
          saved={item.label}
          onSave={(label) => edit(item, { label })}
        />
      );
    case 'notChecked':
      return (
        <TextSheet
          {...common}
          title="Not checked"
          label="Reason"
          hint="The customer is told that it was not checked, and why."
          schema={notCheckedReason}
          saved={item.status === 'not_checked' ? item.note : null}
          suggestions={{ 'Usual reasons': notCheckedReasons }}
          onSave={(note) => edit(item, { status: 'not_checked', note })}
        />
      );
    case 'note': {
      const typedBefore = similar.flatMap(({ note }) =>
        note && !item.readyNotes.includes(note) ? note : [],
      );
      return (
        <TextSheet
          {...common}
          multiline
          title="Note"
          label="Note for the customer"
          schema={itemNote}
          saved={item.note}
          suggestions={{
            'Ready-made': [...new Set(item.readyNotes)],
            Recent: [...new Set(typedBefore)].slice(0, RECENT_NOTES),
          }}
          onSave={(note) => edit(item, { note })}
        />
      );
    }
  }
}
