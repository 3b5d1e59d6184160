import { readingNames } from '@workshop/core/vhc/measurement';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, type TextInput } from 'react-native';
import { Row, Stack, Text, TextField } from '../../components';
import type { Readings } from './useReadings';

interface Props {
  label: string;
  unit: string;
  readings: Readings;
  onFocus: () => void;
}

const keypad = {
  hideLabel: true,
  inputMode: 'decimal',
  autoComplete: 'off',
} as const;

/** The card shows the error across its whole width, just beneath. */
export function OneReading({ label, unit, readings: { fields, commit }, onFocus }: Props) {
  const { fontScale } = useWindowDimensions();
  const [field] = fields;
  return (
    <TextField
      {...keypad}
      label={`${label}, ${unit}`}
      unit={unit}
      value={field?.text}
      selectTextOnFocus={Boolean(field?.text)}
      invalid={Boolean(field?.error)}
      onChangeText={field?.onChangeText}
      onFocus={onFocus}
      onBlur={() => void commit()}
      returnKeyType="done"
      style={{ width: 96 * Math.min(Math.max(fontScale, 1), 1.6) }}
    />
  );
}

export function ThreeReadings({ label, unit, readings: { fields, commit }, onFocus }: Props) {
  const inputs = useRef<(TextInput | null)[]>([]);
  return (
    <Row align="flex-end" style={styles.row}>
      {fields.map((field, index) => {
        const last = index === fields.length - 1;
        return (
          <Stack key={readingNames[index]} gap="xs" grow>
            <Text aria-hidden variant="caption" tone="quiet" maxFontSizeMultiplier={1.3}>
              {readingNames[index]}, {unit}
            </Text>
            <TextField
              {...keypad}
              ref={(input) => void (inputs.current[index] = input)}
              label={`${label}, ${readingNames[index]?.toLowerCase()}, ${unit}`}
              value={field.text}
              selectTextOnFocus={Boolean(field.text)}
              invalid={Boolean(field.error)}
              onChangeText={field.onChangeText}
              onFocus={onFocus}
              onBlur={() => void commit()}
              returnKeyType={last ? 'done' : 'next'}
              submitBehavior={last ? 'blurAndSubmit' : 'submit'}
              onSubmitEditing={() => inputs.current[index + 1]?.focus()}
            />
          </Stack>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { gap: 6, marginTop: -6 } });
