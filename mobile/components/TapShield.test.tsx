import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Segmented, Text, Touchable } from '.';
import { TapShield } from './TapShield';

const tap = (text, pageX, pageY) =>
  fireEvent.press(screen.getByText(text), { nativeEvent: { pageX, pageY } });
const covers = (translateX, translateY) => ({ transform: [{ translateX }, { translateY }] });
const shield = () => screen.UNSAFE_getByProps({ collapsable: false, 'aria-hidden': true }).props.style[1];
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the second half of a double tap on a pause reason does not set the status that lay under the sheet', () => {
  const [pause, setStatus] = [jest.fn(), jest.fn()];
  render(
    <>
      <Touchable quick onPress={pause}>
        <Text>Break</Text>
      </Touchable>
      <Segmented label="Pads" options={[{ value: 'urgent', label: 'Urgent' }]} onChange={setStatus} />
      <TapShield />
    </>,
  );
  tap('Break', 100, 200);
  tap('Urgent', 110, 190);
  expect(pause).toHaveBeenCalledTimes(1);
  expect(setStatus).not.toHaveBeenCalled();

  wait(70);
  expect(shield()).toEqual(covers(100, 200));
  wait(280);
  expect(shield()).not.toEqual(covers(100, 200));
  tap('Urgent', 110, 190);
  tap('Urgent', 110, 190);
  expect(setStatus).toHaveBeenCalledTimes(2);
});
