import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function watchKeyboard(changed: () => void) {
  const listeners = (['keyboardDidShow', 'keyboardDidHide'] as const).map((event) =>
    Keyboard.addListener(event, changed),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

export const useKeyboardShown = () => useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
