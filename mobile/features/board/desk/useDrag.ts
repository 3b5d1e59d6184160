import { useRef } from 'react';
import type { GestureResponderEvent, View } from 'react-native';
import { ROW_HEIGHT } from './columns';
import { pointOf, type Carrier } from './useCarry';

/** A press that wanders less than this is still a press. */
const DRAG_FROM = 8;

/** The whole chart follows a drag, since a quick pointer has left its block by the first move. */
export function useDrag({ carrying, rows, move }: Carrier) {
  const chart = useRef<View>(null);

  function follow(event: GestureResponderEvent, letGo: boolean) {
    const pointer = pointOf(event);
    // Measured each time, as the board can be scrolled with a job in hand.
    chart.current?.measure((_x, _y, width, height, left, top) => {
      const { held } = carrying.getState();
      if (!held) return;
      const { job, from } = held;
      const [x, y] = [pointer.x - left, pointer.y - top];
      const inside = x >= 0 && x <= width && y >= 0 && y <= height;
      const to = inside ? (rows[Math.floor(y / ROW_HEIGHT)] ?? null) : from;
      carrying.setState({
        held: letGo ? undefined : { job, from, to, at: { x, y, shareOfWidth: x / width } },
      });
      if (letGo && to !== from) move(job, { from, to });
    });
  }

  const handlers = {
    onMoveShouldSetResponderCapture(event: GestureResponderEvent) {
      const { x, y } = pointOf(event);
      const { pressed } = carrying.getState();
      if (!pressed || Math.hypot(x - pressed.at.x, y - pressed.at.y) <= DRAG_FROM) return false;
      const { job, from } = pressed;
      carrying.setState({ pressed: undefined, held: { job, from, to: from } });
      return true;
    },
    // On Android this keeps the scroll view from taking the drag.
    onResponderGrant: () => true,
    onResponderMove: (event: GestureResponderEvent) => follow(event, false),
    onResponderRelease: (event: GestureResponderEvent) => follow(event, true),
    onResponderTerminationRequest: () => false,
    onResponderTerminate: () => carrying.setState({ held: undefined }),
  };
  return { chart, handlers };
}
