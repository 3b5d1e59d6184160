import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

export interface LayerProps {
  label: string;
  /** Android's back button, or Escape in a browser. */
  onRequestClose: () => void;
  children: ReactNode;
}

// react-native-web takes `role` from a covered modal but leaves `aria-modal`, which is invalid without one.
const KEEPS_ROLE: object | undefined = Platform.select({ web: { accessibilityRole: 'dialog' } });

/** Covers the whole window for as long as it is mounted. */
export function Layer({ label, onRequestClose, children }: LayerProps) {
  // Keyboard avoidance inside the layer knows nothing of a keyboard that was already open.
  useLayoutEffect(() => void (Platform.OS !== 'web' && Keyboard.dismiss()), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      {...KEEPS_ROLE}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
