import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { observable, toast } from './prompts';
import type { PanelProps, SlidingPanel } from './SlidingPanel';

// The panel's libraries are a third of the app's code, so a browser gets them after the first screen.

const code = observable<{ SlidingPanel: typeof SlidingPanel } | undefined>(undefined);
const load = () => import('./SlidingPanel').then(code.set);

export const fetchPanel = () => void load().catch(console.warn);

export function Panel(props: PanelProps) {
  const loaded = useSyncExternalStore(code.subscribe, code.get);
  const giveUp = useEffectEvent(() => {
    toast('Part of the app did not load. Check your connection and try again.', { tone: 'urgent' });
    void props.onDismiss();
  });
  useEffect(() => {
    if (!loaded) load().catch(() => giveUp());
  }, [loaded]);
  return loaded ? <loaded.SlidingPanel {...props} /> : null;
}
