import type { ItemChanges } from '@workshop/core/api/vhc';
import type { Gauge, VhcItem } from '@workshop/core/api/vhc-records';
import { parseReading, readingText, statusAfterMeasuring } from '@workshop/core/vhc/measurement';
import { editedItem } from '@workshop/core/vhc/edits';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { setUnread, useUnreadReadings, type Typed } from '../vhc/unreadReadings';

const storedReadings = (item: VhcItem, gauge: Gauge) =>
  gauge.threeReadings ? (item.readings ?? [null, null, null]) : [item.value];

/**
 * The edit that the typed fields amount to. A field that cannot be read keeps its stored value, and since
 * it may be the worst reading, the item is not OK until the technician says so.
 */
function changesFor(item: VhcItem, typed: Typed): ItemChanges | undefined {
  const { gauge } = item;
  if (!gauge) return undefined;
  const stored = storedReadings(item, gauge);
  const parsed = stored.map((value, index) => {
    const text = typed[index];
    return text === undefined ? { value } : parseReading(text, gauge);
  });
  const readings = parsed.map((reading, index) =>
    'value' in reading ? reading.value : (stored[index] ?? null),
  );
  const same = readings.every((value, index) => value === stored[index]);
  const measured = same ? {} : gauge.threeReadings ? { readings } : { value: readings[0] };
  const { value } = editedItem(item, measured);
  // An item that was left unset has yet to follow its reading.
  const suggested = statusAfterMeasuring(item.status === 'unset' ? { ...item, value: null } : item, value);
  const doubtful = suggested === 'ok' && parsed.some((reading) => 'error' in reading);
  const status = doubtful ? (item.status === 'ok' ? 'unset' : item.status) : suggested;
  if (status !== item.status) return { ...measured, status };
  return same ? undefined : measured;
}

/**
 * An item's measurement fields. They are saved when typing ends and not at each key, because the "1" of "12"
 * would mark a new tyre urgent.
 */
export function useReadings(item: VhcItem, save: (changes: ItemChanges) => Promise<unknown>) {
  const { gauge } = item;
  const [typed, setTyped] = useState<Typed>(() => useUnreadReadings.getState()[item.id] ?? {});
  const typedSinceSave = useRef(false);

  const errorIn = (text?: string) => {
    if (!gauge || text === undefined) return undefined;
    const reading = parseReading(text, gauge);
    return 'error' in reading ? reading.error : undefined;
  };

  /** Saves what was typed, together with a status if one was just tapped. */
  async function commit(chosen?: ItemChanges) {
    const measured = typedSinceSave.current ? changesFor(item, typed) : undefined;
    typedSinceSave.current = false;
    if ((measured || chosen) && !(await save({ ...measured, ...chosen }))) {
      typedSinceSave.current = true;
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
    onChangeText: (text: string) => {
      typedSinceSave.current = true;
      setTyped((now) => ({ ...now, [index]: text }));
      setUnread(item.id, index, errorIn(text) && text);
    },
  }));
  return { fields, commit, error: fields.find((field) => field.error)?.error };
}

export type Readings = ReturnType<typeof useReadings>;
