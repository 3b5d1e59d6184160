import { useRef, type ReactNode, type RefObject } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { pressedLook } from '../styles';
import { guardTap, isSecondTap } from './doubleTap';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'disabled' | 'style' | 'children'> {
  onPress: () => void;
  disabled?: boolean;
  /** Lets a second tap on the same spot through at once, where a double tap otherwise counts as one. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: RefObject<View | null>;
  children: ReactNode;
}

/** A button unless given another role. It dims while it is held. */
export function Touchable({ style, onPress, repeatable, ref, ...rest }: TouchableProps) {
  const own = useRef<View>(null);
  const control = ref ?? own;
  return (
    <Pressable
      role="button"
      {...rest}
      ref={control}
      onPress={(press) => {
        if (isSecondTap(press)) return;
        if (!repeatable) guardTap(press, control.current);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && pressedLook]}
    />
  );
}
