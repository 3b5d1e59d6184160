import { expect, it } from 'vitest';
import { withGroupRenamed, withGroupUp, withItem, withItemUp } from './arrange';

const item = (name) => ({ key: name[1], group: name[0] });
const items = ['Aa', 'Ab', 'Bc', 'Bd'].map(item);
const order = (arranged) => arranged.map(({ group, key }) => group + key).join(' ');

it('moves an item within its group, and a group as a whole', () => {
  expect(order(withItemUp(items, 'd'))).toBe('Aa Ab Bd Bc');
  expect(order(withItemUp(items, 'c'))).toBe('Aa Ab Bc Bd');
  expect(order(withGroupUp(items, 'B'))).toBe('Bc Bd Aa Ab');
});

it('keeps an edited item in its place, and puts a new or regrouped one at the end of its group', () => {
  expect(order(withItem(items, item('Aa')))).toBe('Aa Ab Bc Bd');
  expect(order(withItem(items, item('ae')))).toBe('Aa Ab Ae Bc Bd');
  expect(order(withItem(items, item('Ba')))).toBe('Ab Bc Bd Ba');
  expect(order(withItem(items, item('Ce')))).toBe('Aa Ab Bc Bd Ce');
});

it('merges a group into another whose name it is given', () => {
  expect(order(withGroupRenamed([...items, item('Ce')], 'C', 'A'))).toBe('Aa Ab Ae Bc Bd');
});
