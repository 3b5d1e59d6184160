import type { ItemChanges } from '@workshop/core/api/vhc';
import type { Gauge, VhcItem } from '@workshop/core/api/vhc-records';
import { parseReading, readingText, statusAfterMeasuring } from '@workshop/core/vhc/measurement';
import { editedItem } from '@workshop/core/vhc/edits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';

type Typed = Record<number, string>;

const storedReadings = (item: VhcItem, gauge: Gauge) =>
  gauge.threeReadings ? (item.readings ?? [null, null, null]) : [item.value];

/** The edit that the typed fields amount to. A field that cannot be read keeps its stored value. */
function changesFor(item: VhcItem, typed: Typed): ItemChanges | undefined {
  const { gauge } = item;
  if (!gauge) return undefined;
  const stored = storedReadings(item, gauge);
  const readings = stored.map((value, index) => {
    const text = typed[index];
    const reading = text === undefined ? { value } : parseReading(text, gauge);
    return 'value' in reading ? reading.value : value;
  });
  if (readings.every((value, index) => value === stored[index])) return undefined;
  const measured = gauge.threeReadings ? { readings } : { value: readings[0] };
  const status = statusAfterMeasuring(item, editedItem(item, measured).value);
  return status === item.status ? measured : { ...measured, status };
}

/**
 * An item's measurement fields. They are saved when typing ends and not at each key, because the "1" of "12"
 * would mark a new tyre urgent.
 */
export function useReadings(item: VhcItem, save: (changes: ItemChanges) => Promise<unknown>) {
  const { gauge } = item;
  const [typed, setTyped] = useState<Typed>({});
  const saved = useRef<Typed>(typed);

  const errorIn = (text?: string) => {
    if (!gauge || text === undefined) return undefined;
    const reading = parseReading(text, gauge);
    return 'error' in reading ? reading.error : undefined;
  };

  /** Saves what was typed, together with a status if one was just tapped. */
  async function commit(chosen?: ItemChanges) {
    const measured = saved.current === typed ? undefined : changesFor(item, typed);
    saved.current = typed;
    if ((measured || chosen) && !(await save({ ...measured, ...chosen }))) {
      saved.current = {};
      return;
    }
    const isUnsaved = ([index, text]: [string, string]) => text !== typed[Number(index)] || errorIn(text);
    if (Object.keys(typed).length)
      setTyped((now) => Object.fromEntries(Object.entries(now).filter(isUnsaved)));
  }

  // A field gets no blur when Android's back button hides the keyboard, the app is left, or the tab changes.
  const typing = Object.keys(typed).length > 0;
  const commitLatest = useEffectEvent(() => void commit());
  useEffect(() => {
    if (!typing) return;
    const keyboard = Keyboard.addListener('keyboardDidHide', commitLatest);
    const app = AppState.addEventListener('change', commitLatest);
    return () => {
      keyboard.remove();
      app.remove();
      commitLatest();
    };
  }, [typing]);

  const fields = (gauge ? storedReadings(item, gauge) : []).map((value, index) => ({
    text: typed[index] ?? (value === null ? '' : readingText(value)),
    error: errorIn(typed[index]),
    onChangeText: (text: string) => setTyped((now) => ({ ...now, [index]: text })),
  }));
  return { fields, commit, error: fields.find((field) => field.error)?.error };
}

export type Readings = ReturnType<typeof useReadings>;
