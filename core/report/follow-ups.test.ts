import { expect, test } from 'vitest';
import { aMenuItem } from '../testing/vhc';
import { requote } from './follow-ups';

test('earlier work is quoted again in its quantity, on the menu or off it', () => {
  const work = aMenuItem({ id: 'bulb', name: 'Bulb' });
  const lines = [
    { name: 'Bulb', menuItemId: 'bulb', qty: 3 },
    { name: 'Mud flap', menuItemId: null, qty: 2 },
  ];
  expect(requote({ lines }, [work])).toEqual({ priced: [{ work, qty: 3 }], offMenu: ['2 × Mud flap'] });
});
