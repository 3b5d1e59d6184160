import { useEffect, useEffectEvent, useRef } from 'react';

/** Hears of each new snapshot of a read, with the one before it. The first to load is not a change. */
export function useOnChange<Value>(
  value: Value | undefined,
  onChange: (before: Value, after: Value) => void,
) {
  const last = useRef(value);
  const changed = useEffectEvent(onChange);
  useEffect(() => {
    const before = last.current;
    last.current = value;
    if (before && value && before !== value) changed(before, value);
  }, [value]);
}
