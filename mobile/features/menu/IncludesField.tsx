import type { MenuItem } from '@workshop/core/api/menu';
import { Field, IconButton, ListRow, Select } from '../../components';
import { useServerData } from '../../contexts/serverData';
import { fitmentWords } from './fitmentWords';

interface Props {
  itemId: string;
  value: string[];
  onChange: (ids: string[]) => void;
}

/** The other menu items whose work is part of this one. */
export function IncludesField({ itemId, value, onChange }: Props) {
  const menu: MenuItem[] = useServerData('listMenuItems', {}).data ?? [];
  const included = menu.filter(({ id }) => value.includes(id));
  const ids = included.map(({ id }) => id);
  const options = menu
    .filter(({ id, active }) => active && id !== itemId && !ids.includes(id))
    .map((item) => ({ value: item.id, label: item.name, detail: fitmentWords(item) }));
  return (
    <Field label="Includes" hint="A customer who approves both pays only for this item.">
      {included.map((item) => (
        <ListRow
          key={item.id}
          title={item.name}
          detail={fitmentWords(item)}
          last
          actions={
            <IconButton
              icon="close"
              tone="quiet"
              label={`Remove ${item.name}`}
              onPress={() => onChange(ids.filter((id) => id !== item.id))}
            />
          }
        />
      ))}
      <Select
        hideLabel
        label="Included work"
        placeholder="Add work that it includes"
        options={options}
        value={null}
        onChange={(id) => onChange([...ids, id])}
      />
    </Field>
  );
}
