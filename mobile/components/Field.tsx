import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, themedStyles, TOUCH_TARGET } from '../styles';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  /** Keeps the label for screen readers alone, where the words beside the control already name it. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  style,
  children,
}: FieldProps & { counter?: string; children: ReactNode }) {
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && <Text variant="label">{label}</Text>}
      {children}
      {error || hint || counter ? (
        <View style={styles.notes}>
          <Text role={error ? 'alert' : undefined} variant="small" tone={error ? 'urgent' : 'quiet'} grow>
            {error || hint}
          </Text>
          {counter ? (
            <Text variant="small" tone="quiet" tabular>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  notes: { flexDirection: 'row', gap: space.sm },
});

/** The outline that text fields and selects share. */
export const useBoxStyles = themedStyles(({ colours }) => ({
  box: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colours.quiet,
    borderRadius: radius.control,
    backgroundColor: colours.page,
  },
  focused: { borderColor: colours.action, boxShadow: `0 0 0 1px ${colours.action}` },
  invalid: { borderColor: colours.urgent },
  locked: { borderColor: colours.line, backgroundColor: colours.raised },
}));
