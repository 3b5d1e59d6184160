import { useState } from 'react';
import { FlatList } from 'react-native';
import { Field, useBoxStyles } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';
import type { ChoiceProps } from './Segmented';
import { Sheet, sheetListProps } from './Sheet';
import { EmptyState } from './States';
import { Text } from './Text';
import { SearchField } from './TextField';

export interface SelectProps<Value> extends ChoiceProps<Value> {
  placeholder?: string;
}

/** One choice from a list, made in a sheet. */
export function Select<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  placeholder = 'Choose',
  ...field
}: SelectProps<Value>) {
  const boxes = useBoxStyles();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <Field {...field}>
      <Touchable
        aria-label={`${field.label}: ${chosen?.label ?? placeholder}`}
        disabled={disabled}
        onPress={() => setOpen(true)}
        style={[boxes.box, field.error ? boxes.invalid : null, disabled && boxes.locked]}
      >
        <Text grow tone={chosen ? 'text' : 'quiet'}>
          {chosen?.label ?? placeholder}
        </Text>
        <Icon name="chevron-down" tone="quiet" />
      </Touchable>
      {open && (
        <OptionSheet
          label={field.label}
          options={options}
          value={value}
          onClose={() => setOpen(false)}
          onChange={(next) => {
            setOpen(false);
            onChange(next);
          }}
        />
      )}
    </Field>
  );
}

const SEARCH_ABOVE = 12;

function OptionSheet<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const [search, setSearch] = useState('');
  const row = (option: (typeof options)[number]) => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.label}
      detail={option.detail}
      icon={option.value === value ? 'radio-button-on' : 'radio-button-off'}
      iconTone={option.value === value ? 'action' : 'quiet'}
      onPress={() => onChange(option.value)}
    />
  );

  if (options.length <= SEARCH_ABOVE) {
    return (
      <Sheet title={label} gap="none" onClose={onClose}>
        {options.map(row)}
      </Sheet>
    );
  }
  const wanted = search.trim().toLowerCase();
  return (
    <Sheet
      title={label}
      scroll={false}
      onClose={onClose}
      header={<SearchField label="Search" value={search} onChangeText={setSearch} />}
    >
      <FlatList
        {...sheetListProps}
        data={options.filter((option) =>
          `${option.label} ${option.detail ?? ''}`.toLowerCase().includes(wanted),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => row(item)}
        ListEmptyComponent={<EmptyState icon="search" title="Nothing matches" message="Try fewer letters." />}
      />
    </Sheet>
  );
}
