import type { ImportFormat, ImportPreview } from '@workshop/core/api/imports';
import { Grid, Select } from '../../components';

const LEFT_OUT = '';

interface Props {
  format: ImportFormat;
  columns: ImportPreview['columns'];
  onMatch: (heading: string, field: string | null) => void;
}

/** Each of the file's columns with the field that it fills. Those with none come first, as they may need one. */
export function ColumnMatches({ format, columns, onMatch }: Props) {
  const options = [
    { value: LEFT_OUT, label: 'Not imported' },
    ...format.fields.map(({ name, label, required }) => ({
      value: name,
      label,
      detail: required ? 'Required' : undefined,
    })),
  ];
  const ordered = [...columns.filter(({ field }) => !field), ...columns.filter(({ field }) => field)];
  return (
    <Grid>
      {ordered.map(({ heading, field, example, readAs }, at) => (
        <Select
          key={at}
          label={heading}
          hint={readAs ? `${example} is read as ${readAs}` : example ? `Such as ${example}` : 'Empty'}
          options={options}
          value={field ?? LEFT_OUT}
          onChange={(chosen) => onMatch(heading, chosen || null)}
        />
      ))}
    </Grid>
  );
}
