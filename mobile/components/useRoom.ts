import { useSyncExternalStore } from 'react';
import { Dimensions, type ScaledSize } from 'react-native';

function watchWindow(changed: () => void) {
  const listener = Dimensions.addEventListener('change', changed);
  return () => listener.remove();
}

/** Unlike `useWindowDimensions`, it draws a component again only when the answer changes. */
const useWindowTest = (test: (size: ScaledSize) => boolean) =>
  useSyncExternalStore(watchWindow, () => test(Dimensions.get('window')));

/** Whether the window is a desk's, with room for columns. */
export const useIsWide = () => useWindowTest(({ width }) => width >= 900);

/** Whether a whole working day fits across the window, beside a column. */
export const useIsVeryWide = () => useWindowTest(({ width, fontScale }) => width / fontScale >= 1180);

/** Whether the widest screen still leaves room for the role's bar at its side. */
export const useHasSideRoom = () => useWindowTest(({ width }) => width >= 1400);

/** Whether this is a small phone, or enlarged text has left a bigger one as little room. */
export const useIsNarrow = () => useWindowTest(({ width, fontScale }) => width / fontScale < 360);

/** Whether large text has left too little width for words to share a line with anything else. */
export const useIsCramped = () => useWindowTest(({ width, fontScale }) => width / fontScale < 290);
