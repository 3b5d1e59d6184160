import { startTransition, useEffect, useState } from 'react';
import { afterFrame } from '../services/after-frame';

/**
 * Follows a value once the screen has been drawn, for what need not hold up the answer to a tap. React may render a
 * `useDeferredValue` before that frame.
 */
export function useFrameLater<Value>(value: Value, first = value): Value {
  const [later, setLater] = useState(() => first);
  useEffect(
    () => (later === value ? undefined : afterFrame(() => startTransition(() => setLater(() => value)))),
    [later, value],
  );
  return later;
}
