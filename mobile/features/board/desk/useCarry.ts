import type { Job } from '@workshop/core/api/jobs';
import type { Move } from '@workshop/core/jobs/queue';
import { useEffect, useRef } from 'react';
import type { GestureResponderEvent, NativeSyntheticEvent, View } from 'react-native';
import { createStore } from 'zustand';

export interface Point {
  x: number;
  y: number;
}

interface Carrying {
  /** The job in hand and the row that it is over. `at` is the pointer's place on the board, in a drag. */
  held?: Move & { job: Job; at?: Point };
  /** A job that the keyboard moved, whose new block takes the focus. */
  focusOn?: string;
}

/** A store, so that a drag draws only the label in hand and the rows that it crosses. */
export const createCarrying = () => createStore<Carrying>(() => ({}));

export interface Carrier {
  carrying: ReturnType<typeof createCarrying>;
  /** Technicians' ids from the top, and last null for the jobs that nobody has. */
  rows: (string | null)[];
  /** Finds a place in the window on the board. Outside it there is no row. */
  locate: (inWindow: Point, found: (at: Point, row: string | null | undefined) => void) => void;
  move: (job: Job, move: Move) => void;
  open: (jobId: string) => void;
}

/** A press that wanders less than this is still a press. */
const DRAG_FROM = 8;
const ROW_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

const pointOf = ({ nativeEvent }: GestureResponderEvent) => ({ x: nativeEvent.pageX, y: nativeEvent.pageY });

/** Lets a job be carried to another row: `drag` goes on a view around its button, and `keys` on the button. */
export function useCarry(job: Job, from: string | null, { carrying, rows, locate, move, open }: Carrier) {
  const button = useRef<View>(null);
  const pressedAt = useRef<Point>({ x: 0, y: 0 });
  const putBack = () => carrying.setState({ held: undefined });
  const target = () => (carrying.getState().held ?? { to: from }).to;
  function drop(to: string | null) {
    putBack();
    if (to !== from) move(job, { from, to });
  }
  /** The answer comes later, by when the job may have been put back. */
  const whileHeld = (event: GestureResponderEvent, act: (at: Point, to: string | null) => void) =>
    locate(pointOf(event), (at, to = from) => carrying.getState().held && act(at, to));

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

  const drag = {
    onStartShouldSetResponderCapture(event: GestureResponderEvent) {
      pressedAt.current = pointOf(event);
      return false;
    },
    onMoveShouldSetResponderCapture(event: GestureResponderEvent) {
      const { x, y } = pointOf(event);
      return Math.hypot(x - pressedAt.current.x, y - pressedAt.current.y) > DRAG_FROM;
    },
    onResponderGrant() {
      carrying.setState({ held: { job, from, to: from } });
      // On Android this keeps the scroll view from taking the drag.
      return true;
    },
    onResponderMove: (event: GestureResponderEvent) =>
      whileHeld(event, (at, to) => carrying.setState({ held: { job, from, to, at } })),
    onResponderRelease: (event: GestureResponderEvent) => whileHeld(event, (_, to) => drop(to)),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: putBack,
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
    onBlur: putBack,
    onPress() {
      if (target() === from) return open(job.id);
      carrying.setState({ focusOn: job.id });
      drop(target());
    },
  };
  return { button, drag, keys };
}
