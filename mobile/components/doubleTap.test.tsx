import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { View } from 'react-native';
import { AppFrame, Button, Segmented, Sheet } from '.';

/** Taps a button that is 52 high, from `top` down. */
function tap(name, pageY, top) {
  View.prototype.getBoundingClientRect = () => ({ left: 0, right: 300, top, bottom: top + 52 });
  fireEvent.press(screen.getByText(name), { nativeEvent: { pageX: 100, pageY } });
}
const waitOutDoubleTap = () => act(() => jest.advanceTimersByTime(350));

function Job({ onReason, onStatus }) {
  const [asking, setAsking] = useState(false);
  return (
    <AppFrame>
      <Segmented label="Pads" options={[{ value: 'urgent', label: 'Urgent' }]} onChange={onStatus} />
      <Button label="Pause" onPress={() => setAsking(true)} />
      <Sheet open={asking} title="Why?" onClose={() => setAsking(false)}>
        <Button label="Break" onPress={() => onReason(setAsking(false))} />
      </Sheet>
    </AppFrame>
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  waitOutDoubleTap();
  jest.useRealTimers();
});

test('a double tap counts once, and the button beside it works at once', () => {
  const [send, cancel] = [jest.fn(), jest.fn()];
  render(
    <AppFrame>
      <Button label="Send" onPress={send} />
      <Button label="Cancel" onPress={cancel} />
    </AppFrame>,
  );
  tap('Send', 148, 100);
  tap('Send', 140, 100);
  tap('Cancel', 162, 160);
  expect(send).toHaveBeenCalledTimes(1);
  expect(cancel).toHaveBeenCalledTimes(1);
});

test('a reason works straight after Pause, and a double tap on it misses what lay under the sheet', () => {
  const [onReason, onStatus] = [jest.fn(), jest.fn()];
  render(<Job onReason={onReason} onStatus={onStatus} />);
  tap('Pause', 700, 680);
  tap('Break', 448, 400);
  expect(onReason).toHaveBeenCalledTimes(1);
  tap('Urgent', 460, 430);
  expect(onStatus).not.toHaveBeenCalled();

  waitOutDoubleTap();
  tap('Urgent', 460, 430);
  tap('Urgent', 460, 430);
  expect(onStatus).toHaveBeenCalledTimes(2);
});

test('a double tap on Pause does not choose the reason that slides under the thumb', () => {
  const onReason = jest.fn();
  render(<Job onReason={onReason} />);
  tap('Pause', 700, 680);
  tap('Break', 705, 670);
  expect(onReason).not.toHaveBeenCalled();
});
