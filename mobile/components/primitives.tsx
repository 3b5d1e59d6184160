import type { ComponentType, ReactNode } from 'react';
import {
  Pressable,
  Text,
  View,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type TextProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { pressedLook } from '../styles';
import { shielded } from './doubleTap';

// The kit is drawn with these three. They offer only what their browser twins can do with one plain element.
// One that holds an absolute child, or lies over one, must say `position: 'relative'`.

type Spoken<Props> = Pick<Props, Extract<keyof Props, `aria-${string}` | 'role' | 'testID'>>;

export type BoxProps = Spoken<ViewProps> &
  Pick<ViewProps, 'style' | 'children' | 'accessible' | 'collapsable'>;

export type WordsProps = Spoken<TextProps> &
  Pick<
    TextProps,
    'style' | 'children' | 'numberOfLines' | 'selectable' | 'allowFontScaling' | 'maxFontSizeMultiplier'
  >;

/** A press from a keyboard or a screen reader has no place. */
export type Press = { nativeEvent: Partial<Pick<GestureResponderEvent['nativeEvent'], 'pageX' | 'pageY'>> };

export interface TouchableProps extends Spoken<PressableProps>, Pick<PressableProps, 'accessibilityHint'> {
  onPress: () => void;
  disabled?: boolean;
  /** For the commonest taps. In a browser it answers a touch sooner, and leaves the focus where it was. */
  quick?: boolean;
  /** Lets a second tap on the same spot through at once, where a double tap otherwise counts as one. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export const Box: ComponentType<BoxProps> = View;
export const Words: ComponentType<WordsProps> = Text;

/** A button unless given another role. It dims while it is held. */
export function Touchable({ style, onPress, quick, repeatable, ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={shielded(onPress, { quick, repeatable })}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}
