import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { fonts, space, themedStyles, TOUCH_TARGET, useTheme } from '../styles';
import { IconButton } from './Button';
import { Field, useBoxStyles, type FieldProps } from './Field';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  /** Marks the field as wrong when its error is shown elsewhere, as for a field too narrow to hold it. */
  invalid?: boolean;
  unit?: string;
  icon?: IconName;
  /** A button inside the box, at its end. */
  right?: ReactNode;
  /** Shows "12 / 1000" for this limit. Unlike `maxLength`, it never cuts pasted text. */
  counter?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  invalid = Boolean(error),
  style,
  unit,
  icon,
  right,
  counter,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps) {
  const styles = useStyles();
  const boxes = useBoxStyles();
  const { colours, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const count = counter === undefined ? undefined : `${input.value?.length ?? 0} / ${counter}`;
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error} counter={count} style={style}>
      <View
        style={[
          boxes.box,
          focused && !invalid && boxes.focused,
          invalid && boxes.invalid,
          input.editable === false && boxes.locked,
        ]}
      >
        {icon && <Icon name={icon} tone="quiet" />}
        <TextInput
          aria-label={label}
          aria-invalid={invalid}
          accessibilityHint={error ?? hint}
          placeholderTextColor={colours.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, !icon && styles.toEdge, input.multiline && styles.multiline]}
        />
        {unit ? (
          <Text variant="small" tone="quiet" maxFontSizeMultiplier={1}>
            {unit}
          </Text>
        ) : null}
        {right ? <View style={styles.right}>{right}</View> : null}
      </View>
    </Field>
  );
}

export function PasswordField(props: TextFieldProps) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!shown}
      right={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={shown ? 'Hide what is typed' : 'Show what is typed'}
          tone="quiet"
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

/** The label doubles as the placeholder. */
export function SearchField(props: TextFieldProps & { value: string; onChangeText: (text: string) => void }) {
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        props.value ? (
          <IconButton icon="close-circle" label="Clear" tone="quiet" onPress={() => props.onChangeText('')} />
        ) : null
      }
      {...props}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    marginRight: -space.sm,
    paddingLeft: 0,
    paddingRight: space.sm,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colours.text,
    // The box around the input shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // The box's padding is part of the target.
  toEdge: { marginLeft: -space.md, paddingLeft: space.md },
  multiline: { minHeight: 96, maxHeight: 200, paddingVertical: space.md, textAlignVertical: 'top' },
  right: { marginRight: -space.md },
}));
