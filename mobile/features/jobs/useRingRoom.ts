import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import type { JobTab } from '../../app/navigation/routes';
import { useKeyboardShown } from '../../components';

/** Below this height, at ordinary text size, the ring would leave the checklist only a row or two. */
const TALL_ENOUGH = 720;

/** Whether the ring has the room, or has shrunk into the header. The user's choice holds for that tab. */
export function useRingRoom(tab: JobTab, { yieldsToKeyboard }: { yieldsToKeyboard: boolean }) {
  const { height, fontScale } = useWindowDimensions();
  const [choices, setChoices] = useState<Partial<Record<JobTab, boolean>>>({});
  const typing = useKeyboardShown() && yieldsToKeyboard;
  const wanted = choices[tab] ?? (tab === 'checklist' && height / fontScale >= TALL_ENOUGH);
  return {
    showsRing: wanted && !typing,
    showRing: (shown: boolean) => setChoices({ ...choices, [tab]: shown }),
  };
}
