import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { CannotListen, type ListenEvents, type Listener, type Obstacle } from './listener';

type Hearing =
  | { stage: 'starting' | 'listening' | 'thinking' }
  | { stage: 'heard'; words: string }
  | { stage: 'blocked'; obstacle: Obstacle };

/** Listens for one command or reply, from when the component mounts until it unmounts at the latest. */
export function useHearing(listener: Listener, expect?: ListenEvents['expect']) {
  const [hearing, setHearing] = useState<Hearing>({ stage: 'starting' });
  const [level] = useState(() => new Animated.Value(0));
  const [finished] = useState(() => new AbortController());

  useEffect(() => {
    const wanted = new AbortController();
    const show = (next: Hearing) =>
      wanted.signal.aborted || setHearing((now) => (now.stage === next.stage ? now : next));
    listener
      .listen({
        expect,
        signal: wanted.signal,
        finished: finished.signal,
        onLevel(value) {
          level.setValue(value);
          show({ stage: 'listening' });
        },
        onRecorded: () => show({ stage: 'thinking' }),
      })
      .then(
        (words) => show({ stage: 'heard', words }),
        (error: unknown) =>
          show({ stage: 'blocked', obstacle: error instanceof CannotListen ? error.obstacle : 'microphone' }),
      );
    return () => wanted.abort();
  }, [listener, expect, level, finished]);

  return { hearing, level, finish: () => finished.abort() };
}
