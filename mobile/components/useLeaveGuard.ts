import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard } from './prompts';

/**
 * Asks before a screen with unsaved changes is left, or the browser's page is reloaded or closed.
 * Returns a function that goes back without asking, for use after a save.
 */
export function useLeaveGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const askFirst = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', askFirst);
    return () => window.removeEventListener('beforeunload', askFirst);
  }, [dirty]);
  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
