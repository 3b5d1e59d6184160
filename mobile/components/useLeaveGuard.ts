import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from './prompts';

/**
 * Asks before a screen with unsaved changes is left.
 * Returns a function that goes back without asking, for use after a save.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
