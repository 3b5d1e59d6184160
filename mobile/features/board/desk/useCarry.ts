import type { Job } from '@workshop/core/api/jobs';
import type { Move } from '@workshop/core/jobs/queue';
import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, NativeSyntheticEvent, View } from 'react-native';
import { createStore } from 'zustand';

interface Point {
  x: number;
  y: number;
}

interface Carrying {
  /** The job in hand and the row that it is over. `at` is the pointer's place on the board, in a drag. */
  held?: Move & { job: Job; at?: Point & { shareOfWidth: number } };
  /** A press that may become a drag. `at` is its place in the window. */
  pressed?: { job: Job; from: Move['from']; at: Point };
  /** A job that the keyboard moved, whose new block takes the focus. */
  focusOn?: string;
}

/** A store, so that a drag draws only the label in hand and the rows that it crosses. */
export const createCarrying = () => createStore<Carrying>(() => ({}));

export interface Carrier {
  carrying: ReturnType<typeof createCarrying>;
  /** Technicians' ids from the top, and last null for the jobs that nobody has. */
  rows: (string | null)[];
  move: (job: Job, move: Move) => void;
  open: (jobId: string) => void;
}

const ROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

export const pointOf = ({ nativeEvent }: GestureResponderEvent) => ({
  x: nativeEvent.pageX,
  y: nativeEvent.pageY,
});

/** Lets a job be carried to another row: `grip` goes on a view around its button, and `keys` on the button. */
export function useCarry(job: Job, from: string | null, { carrying, rows, move, open }: Carrier) {
  const button = useRef<View>(null);
  const putBack = () => carrying.setState({ held: undefined });
  const target = () => (carrying.getState().held ?? { to: from }).to;

  useEffect(() => {
    if (carrying.getState().focusOn === job.id) {
      carrying.setState({ focusOn: undefined });
      button.current?.focus();
    }
    // Someone else may move or finish the job while it is in hand.
    return () => {
      if (carrying.getState().held?.job.id === job.id) carrying.setState({ held: undefined });
    };
  }, [carrying, job.id]);

  const grip = {
    onStartShouldSetResponderCapture(event: GestureResponderEvent) {
      carrying.setState({ held: undefined, pressed: { job, from, at: pointOf(event) } });
      return false;
    },
  };

  const keys = {
    onKeyDown(event: NativeSyntheticEvent<{ key: string }>) {
      const step = ROW_STEPS[event.nativeEvent.key];
      if (event.nativeEvent.key === 'Escape') putBack();
      if (!step) return;
      event.preventDefault();
      const to = rows[rows.indexOf(target()) + step];
      if (to !== undefined) carrying.setState({ held: to === from ? undefined : { job, from, to } });
    },
    onBlur: () => carrying.getState().held?.job.id === job.id && putBack(),
    onPressOut: () => carrying.setState({ pressed: undefined }),
    onPress() {
      if (target() === from) return open(job.id);
      move(job, { from, to: target() });
      carrying.setState({ held: undefined, focusOn: job.id });
    },
  };
  return { button, grip, keys };
}
