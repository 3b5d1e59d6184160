import type { FlatList } from 'react-native';
import { createStore } from 'zustand';

/** The pinned heading's height, which scrolling must leave clear. */
export const HEADING_HEIGHT = 60;
/** The name under which the notices above the first row are measured. */
export const LIST_TOP = 'top';
/** How long a jump keeps trying for a place that it cannot reach, as near the list's end. */
const JUMP_SETTLES_MS = 400;

export const headingKey = (group: string) => `group ${group}`;

export interface PlacedRow {
  key: string;
  /** A card, an OK item's single line, or a group's heading. */
  kind: 'card' | 'line' | 'heading';
}

const USUAL_HEIGHTS = { card: 140, line: 56, heading: HEADING_HEIGHT };
export const shapeOf = ({ key, kind }: PlacedRow) => `${kind} ${key}`;

/**
 * Where each row of the list lies, drawn or not. Places are summed from heights, since every tap can move all the
 * rows below it, and a row that is not drawn is not told.
 */
export function createListPlaces() {
  const heights = new Map<string, number>();
  const pinned = createStore<string | undefined>(() => undefined);
  let list: FlatList | null = null;
  let rows: readonly PlacedRow[] = [];
  let scrolled = 0;
  /** It keeps its row in place while those above are drawn and turn out taller or shorter, until the user scrolls. */
  let jump: { key: string; clearance: number; offset?: number; arrived?: boolean } | undefined;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const heightOf = (row?: PlacedRow) => (row ? (heights.get(shapeOf(row)) ?? USUAL_HEIGHTS[row.kind]) : 0);
  const offsetAt = (index: number, among: ArrayLike<PlacedRow> = rows) =>
    Array.from(among)
      .slice(0, index)
      .reduce((offset, row) => offset + heightOf(row), heights.get(LIST_TOP) ?? 0);
  const offsetOf = (key: string) => offsetAt(rows.findIndex((row) => row.key === key));

  /** A heading is pinned from when it leaves the top until the next one comes up to it. */
  function pinHeading() {
    let offset = offsetAt(0);
    let key: string | undefined;
    for (const row of rows) {
      if (offset >= scrolled + HEADING_HEIGHT) break;
      if (row.kind === 'heading') key = Math.ceil(offset) < scrolled ? row.key : undefined;
      offset += heightOf(row);
    }
    pinned.setState(key, true);
  }

  function followLayout() {
    pinHeading();
    const target = rows.find(({ key }) => key === jump?.key);
    if (!jump || !target) return;
    const offset = Math.max(offsetOf(target.key) - jump.clearance, 0);
    if (jump.arrived && offset === jump.offset) return;
    Object.assign(jump, { offset, arrived: false });
    list?.scrollToOffset({ offset, animated: false });
    clearTimeout(settling);
    if (heights.has(shapeOf(target)))
      settling = setTimeout(() => jump?.arrived || endJump(), JUMP_SETTLES_MS);
  }

  /** Scrolls to a row, waiting for it if it is not in the list yet. */
  function jumpTo(key: string, clearance = HEADING_HEIGHT) {
    clearTimeout(settling);
    jump = { key, clearance };
    followLayout();
  }

  function endJump() {
    jump = undefined;
  }

  return {
    /** The key of the heading that is shown over the list's top. */
    pinned,
    endJump,
    jumpTo,
    /** Goes back to a row if it has been passed, as before the rows beneath it are folded away. */
    returnTo(key: string) {
      if (offsetOf(key) < scrolled) jumpTo(key, 0);
    },
    layoutOf: (among: ArrayLike<PlacedRow> | null | undefined, index: number) => ({
      index,
      offset: offsetAt(index, among ?? []),
      length: heightOf(among?.[index]),
    }),
    setList: (mounted: FlatList | null) => void (list = mounted),
    setRows(shown: readonly PlacedRow[]) {
      rows = shown;
      followLayout();
    },
    setHeight(shape: string, height: number) {
      // A screen that another covers has no size in a browser.
      if (height === 0) return;
      heights.set(shape, height);
      followLayout();
    },
    setScrolled(offset: number) {
      scrolled = offset;
      if (jump?.offset !== undefined && Math.abs(offset - jump.offset) < 2) jump.arrived = true;
      else if (jump?.arrived) endJump();
      pinHeading();
    },
  };
}
