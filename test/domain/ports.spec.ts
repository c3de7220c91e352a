import { expect, test } from '@playwright/test';
import { describeStay, formatMoment } from '../../domain/ports/callWords';
import { formatPortTime, zoneOffsetAt } from '../../domain/ports/localTime';

test('port times follow summer time and odd zones (B51)', () => {
  expect(formatPortTime('2023-07-04T22:30Z', 'Europe/Rome')).toBe('5 Jul 2023 00:30 UTC+2');
  expect(formatPortTime('2023-01-04T22:30:59Z', 'Europe/Rome')).toBe('4 Jan 2023 23:30 UTC+1');
  expect(zoneOffsetAt('2023-01-01T00:00Z', 'America/St_Johns')).toBe(-210);
  expect(formatPortTime('2023-01-01T00:00Z', 'Mars/Olympus')).toBe('1 Jan 2023 00:00 UTC');
});

test('a time after a gap is a range, and the stay is a lower bound (B32)', () => {
  const call = {
    arrivedAt: '2020-01-07T12:00Z',
    departedNotBefore: '2020-01-07T12:03Z',
    departedAt: '2020-01-10T12:00Z',
  };
  expect(formatMoment(call.departedAt, call.departedNotBefore, 'UTC')).toBe(
    'between 7 Jan 2020 12:03 and 10 Jan 2020 12:00 UTC',
  );
  expect(describeStay(call, call.departedAt)).toBe('3 min or more');
});
