import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

function keepingUnchangedParts() {
  let previous: unknown;
  return <Value>(next: Value) => (previous = replaceEqualDeep(previous, next)) as Value;
}

/** `value`, with the last render's copy of each part that is unchanged, so that the row that shows it does not render again. */
export function useStableParts<Value>(value: Value): Value {
  const [keep] = useState(keepingUnchangedParts);
  return keep(value);
}
