import { positionSentence } from '../../../dev/nmea';
import { expect, test } from '../../support/server';

test("a team's quotes, ship figures and rates are its own", async ({ roadstead }) => {
  const ada = await roadstead.admin();
  const rival = await roadstead.admin('Rita Rival', 'Rival Lines');
  const { named } = await roadstead.listen(ada);
  await roadstead.hear(positionSentence({ mmsi: 244000001, lat: 52, lon: 3 }));
  const quote = '/ports/NLRTM/quotes/VLSFO';
  const performance = '/vessels/244000001/performance';

  for (const [person, more] of [
    [ada, 0],
    [rival, 1],
  ]) {
    await person.put(quote, { priceUsdT: 500 + more, date: '2026-02-13' });
    await person.put(performance, { speedKn: '12,5', consumptionTPerDay: 28 + more });
    await person.put('/allowance-rates', { allowanceEur: 80 + more, usdPerEur: 1.1 });
  }
  await Promise.all([rival.delete(quote), rival.delete(performance)]);

  expect((await ada.get('/ports/NLRTM/quotes')).items).toMatchObject([{ priceUsdT: 500 }]);
  expect((await ada.get(performance)).performance).toMatchObject({
    speedKn: 12.5,
    consumptionTPerDay: 28,
  });
  expect((await ada.get('/allowance-rates')).rates).toMatchObject({ allowanceEur: 80 });
  expect((await rival.get('/ports/NLRTM/quotes')).items).toEqual([]);
  expect((await rival.get('/ports/NLRTM/bunkers')).items).toEqual([]);
  expect(await rival.get(performance)).toEqual({ performance: null });
  await expect.poll(() => named('cost:changed')).toHaveLength(3);

  const refused = await ada.attempt('PUT', performance, { speedKn: 0, consumptionTPerDay: 28 });
  expect(refused.body.error.message).toBe('Enter a speed between 1 and 30 kn');
});
