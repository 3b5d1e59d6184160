import { readQuantity } from '@workshop/core/parts/quantity';
import { useState } from 'react';
import { TextField } from '../../components';

export function useQuantity(initial: number, most = Infinity) {
  const [typed, setTyped] = useState(String(initial));
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const read = readQuantity(typed);
  const { qty, error } = (read.qty ?? 0) > most ? { qty: undefined, error: `Enter at most ${most}` } : read;
  return {
    qty,
    busy,
    field: (
      <TextField
        label="Quantity"
        hint="Fluids take decimals, such as 4.3"
        inputMode="decimal"
        selectTextOnFocus
        value={typed}
        onChangeText={setTyped}
        error={tried ? error : undefined}
      />
    ),
    /** Makes a button's handler, which cannot run twice at once: an issue cannot be undone. */
    submit: (save: (qty: number) => Promise<unknown>) => async () => {
      setTried(true);
      if (qty === undefined) return;
      setBusy(true);
      await save(qty);
      setBusy(false);
    },
  };
}
