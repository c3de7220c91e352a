import { SECRET } from '../../../support/access';

const quote = { priceUsdT: 612, date: '2020-01-06', supplier: SECRET };
const performance = { speedKn: 13, consumptionTPerDay: 31, basis: SECRET };
const rates = { allowanceEur: 86.91, usdPerEur: 1.1 };

const onQuote = (path, body) => ({
  member: 'allowed',
  async prepare({ admin }) {
    await admin.put('/ports/NLRTM/quotes/VLSFO', quote);
    return { path: `/ports/NLRTM/quotes${path}`, body };
  },
});

const onPerformance = body => ({
  member: 'allowed',
  async prepare({ admin, vessel }) {
    const path = `/vessels/${vessel.id}/performance`;
    await admin.put(path, performance);
    return { path, body };
  },
});

const onRates = body => ({
  member: 'allowed',
  async prepare({ admin }) {
    await admin.put('/allowance-rates', rates);
    return { path: '/allowance-rates', body };
  },
});

export const cases = {
  'GET /ports/:locode/quotes': onQuote(''),
  'PUT /ports/:locode/quotes/:grade': onQuote('/VLSFO', { ...quote, supplier: 'Ours' }),
  'DELETE /ports/:locode/quotes/:grade': onQuote('/VLSFO'),
  'GET /vessels/:imo/performance': onPerformance(),
  'PUT /vessels/:imo/performance': onPerformance({ ...performance, basis: 'Ours' }),
  'DELETE /vessels/:imo/performance': onPerformance(),
  'GET /allowance-rates': onRates(),
  'PUT /allowance-rates': onRates({ ...rates, allowanceEur: 90 }),
};
