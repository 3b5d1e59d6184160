import { expect, test } from 'vitest';
import { spacePlate } from './plate';

test.each([
  ['AB12CDE', 'AB12 CDE'],
  ['A123BCD', 'A123 BCD'],
  ['ABC12D', 'ABC 12D'],
  ['ABZ1234', 'ABZ 1234'],
  ['1AB', '1 AB'],
  ['191D12345', '191D12345'],
])('%s reads as %s', (stored, shown) => expect(spacePlate(stored)).toBe(shown));
