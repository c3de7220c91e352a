import { expect, test } from '@playwright/test';
import { movementsOf, staysOf } from '../../domain/callReport';

test('local time may fall on another day, and a gap in reports gives a range (B51)', () => {
  const call = {
    area: 'berth',
    arrivedAt: '2023-07-04T22:30:00Z',
    firstSeenInPort: true,
    departedNotBefore: '2023-07-05T10:00:00Z',
    departedAt: '2023-07-06T22:30:00Z',
  };
  const report = { timeZone: 'Europe/Rome', calls: [call], sailedAt: call.departedAt };
  expect(staysOf(report)[0]).toEqual({ label: 'In port', value: '11 h 30 min to 2 d' });
  expect(movementsOf(report)).toEqual([
    {
      label: 'Berthed',
      remark: 'first seen in port',
      local: '5 Jul 2023 00:30 UTC+2',
      utc: '4 Jul 2023 22:30 UTC',
    },
    {
      label: 'Sailed',
      remark: 'no reports between these times',
      local: '5 Jul 2023 12:00 UTC+2\nto 7 Jul 2023 00:30 UTC+2',
      utc: '5 Jul 2023 10:00 UTC\nto 6 Jul 2023 22:30 UTC',
    },
  ]);
});

test('a ship that is shifting has not sailed, and a change of the clocks adds no time', () => {
  const visitAt = '2026-03-29T00:00:00Z';
  const report = {
    timeZone: 'Europe/Amsterdam',
    visitAt,
    madeAt: '2026-03-29T03:00:00Z',
    sailedAt: null,
    calls: [{ area: 'anchorage', arrivedAt: visitAt, departedAt: '2026-03-29T02:00:00Z' }],
  };
  expect(movementsOf(report).map(({ label, local }) => `${label} ${local}`)).toEqual([
    'Anchored 29 Mar 2026 01:00 UTC+1',
    'Weighed anchor 29 Mar 2026 04:00 UTC+2',
  ]);
  expect(staysOf(report)).toEqual([
    { label: 'In port so far', value: '3 h' },
    { label: 'At anchor', value: '2 h' },
  ]);
});
