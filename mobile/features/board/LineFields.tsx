import type { JobLine } from '@workshop/core/api/jobs';
import { freeLineCode, MOST_LINES, payTypeNames, payTypes } from '@workshop/core/jobs/lines';
import { useFieldArray } from 'react-hook-form';
import { Button, Card, FormSelect, FormText, IconButton, Row, Stack, Text } from '../../components';
import { blankLine, NOBODY, type JobValues } from './jobForm';
import { useTechnicianOptions } from './useTechnicianOptions';

const PAYERS = payTypes.map((value) => ({ value, label: payTypeNames[value] }));

function WorkFields({ index }: { index: number }) {
  return (
    <>
      <FormText name={`lines.${index}.description`} label="Work to do" />
      <Row align="flex-start" gap="md">
        <Stack grow>
          <FormText name={`lines.${index}.minutes`} label="Hours" unit="h" inputMode="decimal" />
        </Stack>
        <Stack grow>
          <FormSelect name={`lines.${index}.payType`} label="Who pays" options={PAYERS} />
        </Stack>
      </Row>
    </>
  );
}

/** A job's lines in its form. With only one, there is no card, code or technician to read past. */
export function LineFields({ saved = [] }: { saved?: JobLine[] }) {
  const { fields, append, remove } = useFieldArray<JobValues, 'lines', 'key'>({
    name: 'lines',
    keyName: 'key',
  });
  const { options } = useTechnicianOptions();
  const isPlain = fields.length === 1 && fields[0]?.techId === NOBODY;
  const codes = [...fields, ...saved].map(({ code = '' }) => code);
  const isClocked = (id?: string) => saved.some((line) => line.id === id && line.workedSeconds > 0);
  return (
    <>
      {fields.map(({ key, id, code }, index) =>
        isPlain ? (
          <WorkFields key={key} index={index} />
        ) : (
          <Card key={key} aria-label={`Line ${code}`}>
            <Row>
              <Text variant="strong" grow>
                Line {code}
              </Text>
              {isClocked(id) ? (
                <Text variant="small" tone="quiet">
                  Has clocked time
                </Text>
              ) : (
                <IconButton
                  icon="trash-outline"
                  tone="urgent"
                  label={`Remove line ${code}`}
                  disabled={fields.length === 1}
                  onPress={() => remove(index)}
                />
              )}
            </Row>
            <WorkFields index={index} />
            <FormSelect
              name={`lines.${index}.techId`}
              label="Done by"
              options={[{ value: NOBODY, label: "The job's technician" }, ...options]}
            />
          </Card>
        ),
      )}
      {fields.length < MOST_LINES && (
        <Button
          label="Add a line"
          icon="add"
          variant="plain"
          compact
          onPress={() => append(blankLine(freeLineCode(codes)))}
        />
      )}
    </>
  );
}
