import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';

const pageY = (view: View) => new Promise<number>((resolve) => view.measureInWindow((_x, y) => resolve(y)));

function createAnchors() {
  const views = new Map<string, View>();
  const refs = new Map<string, (view: View | null) => void>();
  let scroller: ScrollView | null = null;
  let top: View | null = null;
  let scrolled = 0;
  let awaited: { name: string; clearance: number } | undefined;

  /** Cards change height at every tap, so positions are measured when they are needed. */
  async function offsetOf(view: View, clearance: number) {
    const [y, origin] = await Promise.all([pageY(view), top ? pageY(top) : 0]);
    return Math.max(y - origin - clearance, 0);
  }

  /** Scrolls to the anchor, waiting for it if it is not drawn yet. */
  async function reveal(name: string, clearance: number) {
    const view = views.get(name);
    awaited = view ? undefined : { name, clearance };
    if (view) scroller?.scrollTo({ y: await offsetOf(view, clearance), animated: false });
  }

  return {
    reveal,
    /** Goes back to the anchor if it has been passed, as before the content beneath it is folded away. */
    async returnTo(name: string, clearance: number) {
      const view = views.get(name);
      const y = view ? await offsetOf(view, clearance) : Infinity;
      if (y < scrolled) scroller?.scrollTo({ y, animated: false });
    },
    /** The ref that makes a view an anchor. */
    at(name: string) {
      const ref =
        refs.get(name) ??
        ((view: View | null) => {
          if (view) views.set(name, view);
          else views.delete(name);
          const wanted = awaited;
          if (view && wanted?.name === name) requestAnimationFrame(() => void reveal(name, wanted.clearance));
        });
      refs.set(name, ref);
      return ref;
    },
    scrollProps: {
      ref: (view: ScrollView | null) => void (scroller = view),
      topRef: (view: View | null) => void (top = view),
      onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) =>
        void (scrolled = event.nativeEvent.contentOffset.y),
    },
  };
}

/** Named places in a scrolling column. */
export const useAnchors = () => useState(createAnchors)[0];
