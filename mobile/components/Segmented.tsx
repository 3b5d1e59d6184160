import { View } from 'react-native';
import { pressedLook, radius, space, themedStyles, TOUCH_TARGET, useTheme, type Tone } from '../styles';
import { Field, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Text, TEXT_GROWTH } from './Text';
import { useIsNarrow } from './useRoom';

interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, in a select's list. */
  detail?: string;
  icon?: IconName;
  tone?: Tone;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: readonly Option<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A few choices side by side. The chosen one is filled with its tone. */
export function Segmented<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const { colours } = useTheme();
  // With each icon above its word, three choices still share one line.
  const stacked = useIsNarrow() && options.length > 2;
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.group}>
        {options.map(({ value: own, label, icon, tone = 'action' }) => {
          const chosen = own === value;
          return (
            <Touchable
              key={own}
              role="radio"
              repeatable
              aria-label={label}
              aria-checked={chosen}
              disabled={disabled}
              onPress={() => onChange(own)}
              style={[
                styles.option,
                stacked && styles.stacked,
                chosen && [styles.chosen, { backgroundColor: colours[tone] }],
                disabled && !chosen && pressedLook,
              ]}
            >
              {icon && <Icon name={icon} size={16} tone={chosen ? 'onFill' : tone} />}
              <Text variant="label" tone={chosen ? 'onFill' : 'text'} maxFontSizeMultiplier={TEXT_GROWTH.bar}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  chosen: { borderColor: 'transparent' },
  stacked: { flexDirection: 'column', gap: 0, paddingHorizontal: space.xs, paddingVertical: space.xs },
  option: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.control,
    backgroundColor: colours.quietTint,
  },
}));
