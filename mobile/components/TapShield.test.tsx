import { act, render, screen } from '@testing-library/react-native';
import { shielded, TapShield } from './TapShield';

const at = (pageX, pageY) => ({ nativeEvent: { pageX, pageY } });
const covers = (translateX, translateY) => ({ transform: [{ translateX }, { translateY }] });
const shield = () => screen.UNSAFE_getByProps({ 'aria-hidden': true }).props.style[1];

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a quick press keeps its spot from other presses at once, and is covered before a second tap can land', () => {
  render(<TapShield />);
  const [first, second] = [jest.fn(), jest.fn()];
  shielded(first, true)(at(100, 200));
  shielded(second)(at(110, 190));
  expect([first.mock.calls, second.mock.calls]).toEqual([[[]], []]);

  act(() => jest.advanceTimersByTime(70));
  expect(shield()).toEqual(covers(100, 200));
  act(() => jest.advanceTimersByTime(280));
  expect(shield()).not.toEqual(covers(100, 200));
  act(() => shielded(second)(at(110, 190)));
  expect(second).toHaveBeenCalledTimes(1);
});
