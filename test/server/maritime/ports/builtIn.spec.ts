import { expect, test } from '@playwright/test';
import { distanceNm, travel } from '../../../../domain/geo';
import { countryName } from '../../../../domain/ports/countries';
import { trafficLocode } from '../../../../domain/ports/port';
import { builtIn } from '../../../../server/maritime/ports/builtIn';
import { isLocode } from '../../../../server/maritime/ports/codes';
import { openDirectory, shore } from './places';

/** Ports on rivers, lakes and inlets, which the coastline data leaves out. */
const ON_INLAND_WATER = `
  ARBUE ARCMP ARLPG ARREC ARROS ARSFN ARSLO ARSNS ARSPD ARZAE BEANR BEGNE BRBEL BRITA BRMAO BRMCP
  BRPOA BRSTM BRVDC CABCK CACOL CAHAM CAMTR CAOSH CAPDV CASNI CASSM CATHU CATOR CAVLF CDMAT CNCAN
  CNCGU CNCZX CNDGG CNFOC CNHUA CNJIA CNNKG CNNTG CNWHI CNYZH CNZHE CNZJG DEHAM DELBC DELEE DEREN
  ESSVQ FRBOD FRNTE FRPJE FRURO GBGOO GBLON GBPFT GBTIL IDBDJ IDPLM IDPNK IDSRI INCCU IQBSR IRKHO
  KPNAM MDGIU MMRGN MMTLA MYKCH MYSBW MZUEL NLAMS NLDOR NLMOE NLSCI NLVLA NLZAA PLSZZ ROBRA ROGAL
  ROTCE RUARH RUROV SEVST THBKK UAIZM UAKHE UARNI USALB USBAL USBPT USBRO USBTR USBUF USCHI USCLE
  USCRP USDET USDLH USHOU USKAM USMGC USMKE USMSY USPDX USPHL USPOA USRIC USRSF USSAC USSAV USSCK
  USSUE USSWF USTOL USUGN USVAN UYCYR UYMVD UYNVP VNCLI VNSGN`.split(/\s+/);

let ports;
test.beforeAll(async () => (ports = await openDirectory()));

test('every port has codes of its own, a known country and a parent that is no terminal', () => {
  const codes = builtIn().ports.flatMap(port => [port.locode, ...port.aliasCodes]);
  expect(codes.filter((code, place) => !isLocode(code) || codes.indexOf(code) !== place)).toEqual(
    [],
  );
  expect(ports.all().filter(port => countryName(port.country) === port.country)).toEqual([]);
  expect(
    ports.all().filter(port => ports.find(trafficLocode(port))?.parentLocode !== null),
  ).toEqual([]);
  expect(ports.all().filter(port => port.rank <= 3).length).toBeGreaterThan(700);
});

test('no port is far from water, and no centre from its port (B43)', async () => {
  const coast = await shore();
  const bearings = Array.from({ length: 36 }, (_, step) => 10 * step);
  const nearSea = port =>
    [0.5, 1, 2, 3, 4, 6].some(nm => bearings.some(to => !coast.isWithin(travel(port, to, nm), 0)));
  const dry = ports.all().filter(port => !ON_INLAND_WATER.includes(port.locode) && !nearSea(port));
  expect(
    dry
      .map(port => port.locode)
      .sort()
      .join(' '),
  ).toBe('');
  expect(
    builtIn().centres.filter(centre => distanceNm(centre, ports.find(centre.locode)) > 80),
  ).toEqual([]);
  expect(distanceNm(ports.find('CNYTN'), ports.find('HKHKG'))).toBeLessThan(25);
});

test('a ship moored at any port is at a berth of that port', () => {
  const astray = ports.all().filter(port => {
    const place = ports.areas().placeAt(port, 'berth');
    return place.locode !== trafficLocode(port) || place.area !== 'berth';
  });
  expect(astray.map(port => port.locode)).toEqual([]);
});

test('search takes codes, other names, accents, countries and typos', () => {
  const answers = {
    'nl rtm': 'NLRTM',
    'UN/LOCODE NL-RTM': 'NLRTM',
    '  port of  ROTTERDAM ': 'NLRTM',
    rotterdma: 'NLRTM',
    CNSGH: 'CNSHA',
    antwerpen: 'BEANR',
    tubarao: 'BRTUB',
    Tromso: 'NOTOS',
    'st. petersburg': 'RULED',
    hongkong: 'HKHKG',
    sing: 'SGSIN',
    'cartagena spain': 'ESCAR',
    'cartagena, colombia': 'COCTG',
    Dubai: 'AEDXB',
  };
  const found = Object.keys(answers).map(text => [text, ports.search(text)[0]?.locode]);
  expect(Object.fromEntries(found)).toEqual(answers);
  expect(['qqqqqq', '%', 'Johannesburg'].flatMap(text => ports.search(text))).toEqual([]);
});

test('the nearest port is found across 180°', () => {
  expect(ports.nearest({ lat: -18.1, lon: -179.9 }, 1)[0].locode).toBe('FJSUV');
});
