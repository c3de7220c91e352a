import { loadConditionOf } from '../../../../server/maritime/voyage/load';
import { launchShip, minutes, mooredAt } from '../../../support/alerts';
import { expect, test } from '../../../support/server';

const SEASMILE = [
  '!AIVDM,2,1,6,B,53Jmvl82Bw3CTP7??K5<D5<lThF222222222221:I0oK;4e20L3FH42i,0*5C',
  '!AIVDM,2,2,6,B,p88888888888880,2*69',
];

test('a reported ETA takes the nearest year, and may have passed (B01, B19, B20)', async ({
  roadstead,
}) => {
  for (const [heard, reportedEtaPassed] of [
    ['2026-12-28', false],
    ['2027-03-05', true],
  ]) {
    roadstead.clock.set(heard);
    await roadstead.hear(...SEASMILE);
    const user = await roadstead.person('Ada');
    expect(await user.get('/vessels/9632820')).toMatchObject({
      state: {
        reportedDestLocode: 'MYPKG',
        reportedEta: '2027-02-26T02:00:00.000Z',
        reportedEtaPassed,
        etaPredicted: null,
      },
    });
  }
});

test('the ETA follows the route that fits her course, at her recent speed', async ({
  roadstead,
}) => {
  roadstead.clock.set(minutes(200));
  const ada = await roadstead.admin();
  const sailing = async (mmsi, cogDeg) => {
    const ship = await launchShip(roadstead, ada, { mmsi, destination: 'SGSIN>NLRTM' });
    await ship.sail(
      [0, 3, 78.4, 15, { cogDeg }],
      [120, 3, 78, 15, { cogDeg }],
      [121, 3, 77.999, 5, { cogDeg }],
    );
    return ship.state();
  };
  const [suez, cape] = [await sailing(257000001, 290), await sailing(257000002, 228)];
  expect(suez).toMatchObject({ predictedDestLocode: 'NLRTM', prediction: { confidence: 'high' } });
  expect(suez.etaBasis.via).toContain('suez');
  expect(cape.etaBasis.via).toContain('cape-of-good-hope');
  expect(cape.etaBasis.speedKn).toBe(14.9);
  const hours = (Date.parse(cape.etaPredicted) - minutes(121)) / 3_600_000;
  expect(hours).toBeCloseTo(cape.etaBasis.distanceNm / 14.9, 1);

  roadstead.clock.set(minutes(4000));
  expect((await ada.get('/vessels/257000001')).state).toMatchObject({
    predictedDestLocode: 'NLRTM',
    etaPredicted: null,
  });
});

test('left-over text gives way to the calls of the ship and of her like', async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const [rotterdam, aberdeen, hamburg] = await Promise.all(
    ['NLRTM', 'GBABD', 'DEHAM'].map(code => ada.get(`/ports/${code}`)),
  );
  const after = async (mmsi, calls, ...steps) => {
    const ship = await launchShip(roadstead, ada, { mmsi, destination: 'ROTTERDAM' });
    await ship.sail(...calls.flatMap((port, leg) => mooredAt(port, 3000 * leg)), ...steps);
    return ship;
  };
  const northWest = [20_000, 54, 2, 12, { cogDeg: 325 }];
  await after(257000001, [rotterdam, aberdeen]);
  const regular = await after(
    257000002,
    [rotterdam, aberdeen, rotterdam, hamburg, rotterdam],
    northWest,
  );
  const newcomer = await after(257000003, [rotterdam], northWest);
  const returning = await after(257000004, [rotterdam], [20_000, 54, 2, 12, { cogDeg: 150 }]);

  const leftOver = {
    lastPortLocode: 'NLRTM',
    reportedDestLeftOver: true,
    predictedDestLocode: 'GBABD',
  };
  await expect
    .poll(newcomer.state)
    .toMatchObject({ ...leftOver, prediction: { basis: 'similarShips' } });
  await roadstead.restart();
  expect(await regular.state()).toMatchObject({ ...leftOver, prediction: { basis: 'ownCalls' } });
  expect(await returning.state()).toMatchObject({
    reportedDestLeftOver: false,
    predictedDestLocode: 'NLRTM',
  });
});

test('laden begins at 70% of the maximum draught, and ballast ends at 55%', () => {
  const load = (draughtM, draftM) => loadConditionOf({ draughtM, particulars: { draftM } });
  expect([load(9.1, 13), load(9, 13), load(7.7, 14), load(7.8, 14)]).toEqual([
    'laden',
    'unknown',
    'ballast',
    'unknown',
  ]);
  expect([load(null, 13), load(9, null)]).toEqual(['unknown', 'unknown']);
});
