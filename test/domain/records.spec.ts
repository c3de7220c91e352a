import { expect, test } from '@playwright/test';
import { formatBytes } from '../../domain/media';
import { contactDetailsSchema, dialString } from '../../domain/records';

test('phone numbers are dialled as people write them', () => {
  const dialled = {
    '+31 (0)10 252-1010': '+31102521010',
    '(+65) 6375 1600': '+6563751600',
    '040 / 42847.0': '040428470',
    '+1 (713) 670–2400 ext. 12': '+17136702400,12',
    '+47 2200 0000 / +47 2200 0001': undefined,
    'VHF 12': undefined,
  };
  for (const [typed, expected] of Object.entries(dialled)) expect(dialString(typed)).toBe(expected);
});

test('a number pasted from an address book is accepted', () => {
  const pasted = { name: 'Agent', phone: '\u202a+31\u00a010 252 1010\u202c' };
  expect(dialString(contactDetailsSchema.parse(pasted).phone)).toBe('+31102521010');
});

test('a size just over a limit does not read as the limit', () => {
  const sizes = [1, 25 * 2 ** 20, 25 * 2 ** 20 + 1];
  expect(sizes.map(formatBytes)).toEqual(['1 kB', '25 MB', '25.1 MB']);
});
