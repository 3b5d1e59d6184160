import type { VhcItem } from '../api/vhc-records';

export interface Wheel {
  axle: 'front' | 'rear';
  side: 'nearside' | 'offside';
}

type Named = Pick<VhcItem, 'key' | 'label' | 'group'>;

const TYRE = /\b(t[yi]res?|tread)\b/i;
const NOT_THE_TYRE =
  /\b(spare|pressures?|valves?|tpms|rims?|alloys?|nuts?|bearings?|brakes?|pads?|discs?)\b/i;

/** Reads `Nearside front`, `N/S/F`, `Front left` and `FL` alike. */
function wheelNamed(name: string): Wheel | undefined {
  const words = name
    .toLowerCase()
    .replace(/\b([no])\W?s\W?([fr])\b/, '$1s $2')
    .replace(/\b([no])\W?s\b/, '$1s')
    .replace(/\b(near|off)\W?side/, '$1side');
  const front = /\b(front|[no]s f|f[lr]|[lr]h?f)\b/.test(words);
  const rear = /\b(rear|back|[no]s r|r[lr]|[lr]h?r)\b/.test(words);
  const near = /\b(nearside|ns|left|lh|passenger|[fr]l|lh?[fr])\b/.test(words);
  const off = /\b(offside|os|right|rh|drivers?|[fr]r|rh?[fr])\b/.test(words);
  if (front === rear || near === off) return undefined;
  return { axle: front ? 'front' : 'rear', side: near ? 'nearside' : 'offside' };
}

/**
 * The wheel whose tyre a template item checks. Templates do not record it, so it is read from the label, or
 * from the key, which a standard item keeps when it is renamed.
 */
export function wheelOf({ key, label, group }: Named): Wheel | undefined {
  if (key === null || NOT_THE_TYRE.test(label) || !TYRE.test(`${key} ${label} ${group}`)) return undefined;
  return wheelNamed(label) ?? (TYRE.test(key) ? wheelNamed(key) : undefined);
}
