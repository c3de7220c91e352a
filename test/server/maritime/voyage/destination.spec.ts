import { expect, test } from '@playwright/test';
import fc from 'fast-check';
import { builtIn, minorPort } from '../../../../server/maritime/ports/builtIn';
import { createResolver } from '../../../../server/maritime/voyage/destination/resolver';

const resolverOf = ports => {
  const resolve = createResolver({ all: () => ports });
  return (text, at) =>
    resolve(text, at ? { sogKn: 12, cogDeg: null, ...at } : null)?.locode ?? null;
};
const resolve = resolverOf(builtIn().ports);

const SPELLINGS = {
  NLRTM: [
    'nl rtm',
    'NLD RTM',
    'RTM NL',
    'NL-RTM',
    'NLRTM02781',
    'ROTTRDAM',
    'ROTTERDAM WAALHAVEN',
    'EUROPOORT',
  ],
  DEHAM: [
    'BEANR=>DEHAM',
    'OSLO TO HAMBURG',
    'ANTWERP-HAMBURG',
    'HAMBURG - GERMANY',
    'DEHAM VIA KIEL',
    'GB FXT/DE HAM',
  ],
  BRSSZ: ['SANTOS,BRAZIL', 'BR SANTOS', 'SANTOS>BRAZIL', 'SANTOS FOR ORDERS', '>BR SSZ OFF'],
  RUULU: ['UST-LUGA', 'UST LUGA RUSSIA', 'USTLUGA'],
  SEGOT: ['GÖTEBORG', 'GOETEBORG'],
  USANC: ['ANCHORAGE AK'],
};
const NO_PORT = [
  ...[
    'FOR ORDERS',
    'ARMED GUARD ON BOARD',
    'ANCHORAGE',
    'ANCHORAGE 12',
    'SEA TRIAL',
    'HOME',
    'JAPAN',
  ],
  ...[
    'HOLLAND',
    'GULF OF RIGA',
    'SUEZ CANAL',
    'NLRTM>',
    'NLRTM>ORDERS',
    'ANTWERP-MANNHEIM',
    'NAPLES FLORIDA',
    '???',
  ],
];

function expectAllRead(read) {
  for (const [locode, texts] of Object.entries(SPELLINGS)) {
    for (const text of texts) expect.soft(read(text), text).toBe(locode);
  }
  for (const text of NO_PORT) expect.soft(read(text), text).toBeNull();
}

test('codes, names, typos, legs and suffixes resolve, and other text does not', () => {
  expectAllRead(resolve);
});

test('small imported ports capture neither common words nor great namesakes', () => {
  const small = {
    USHME: 'Home',
    USHBG: 'Hamburg',
    USHLD: 'Holland',
    TRIAL: 'Ialy',
    USRTD: 'Rotterdam',
    NOTVD: 'Tvedestrand',
  };
  const imported = Object.entries(small).map(([code, name]) =>
    minorPort(code, name, { lat: 58.6, lon: 8.9 }),
  );
  const read = resolverOf([...builtIn().ports, ...imported]);
  expectAllRead(read);
  expect([
    read('TVEDESTRAND'),
    read('TVEDESTRND'),
    read('TVEDESTRAND', { lat: -33, lon: 151 }),
  ]).toEqual(['NOTVD', null, null]);
});

test('the state, the position or the course settles namesakes and shuttles', () => {
  expect(['PORTLAND OR', 'PORTLAND,MAINE', 'PORTLAND AUS'].map(text => resolve(text))).toEqual([
    'USPDX',
    'USPWM',
    'AUPTJ',
  ]);
  expect(resolve('PORTLAND', { lat: 43, lon: -69 })).toBe('USPWM');
  expect(resolve('PORTLAND', { lat: -39, lon: 140 })).toBe('AUPTJ');
  expect([resolve('AMS'), resolve('AMS', { lat: 52.5, lon: 3 })]).toEqual([null, 'NLAMS']);
  const midChannel = cogDeg => resolve('DOVER<>CALAIS', { lat: 51.05, lon: 1.6, cogDeg });
  expect([midChannel(115), midChannel(295)]).toEqual(['FRCQF', 'GBDVR']);
});

test('any text gives a known port or none, whatever its letter case and padding', () => {
  const parents = new Set(
    builtIn()
      .ports.filter(port => !port.parentLocode)
      .map(port => port.locode),
  );
  const piece = fc.oneof(
    fc.string({ unit: 'grapheme-ascii', maxLength: 6 }),
    fc.constantFrom(
      ...Object.values(SPELLINGS).flat(),
      ...NO_PORT,
      '<>',
      '-',
      ' VIA ',
      '__proto__',
    ),
  );
  const text = fc.array(piece, { maxLength: 5 }).map(pieces => pieces.join('').slice(0, 50));
  fc.assert(
    fc.property(text, typed => {
      const locode = resolve(typed);
      return (
        (locode === null || parents.has(locode)) && resolve(` ${typed.toLowerCase()} `) === locode
      );
    }),
    { seed: 5, numRuns: 3000 },
  );
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 500, size: 'max' }),
      typed => resolve(typed) !== undefined,
    ),
    { seed: 5, numRuns: 300 },
  );
});
