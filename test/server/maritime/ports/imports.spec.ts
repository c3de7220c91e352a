import { Refusals } from '../../../../server/core/imports';
import { portAreaImporter } from '../../../../server/maritime/ports/areaImporter';
import { PORTS_CHANGED } from '../../../../server/maritime/ports/directory';
import { portImporter } from '../../../../server/maritime/ports/importer';
import { learnAreas } from '../../../../server/maritime/ports/learning';
import { box, geoJson, spot } from '../../../support/geoJson';
import { expect, test } from '../../../support/server';
import { hearAll, namesIn, sailing } from './places';

async function runImport(roadstead, importer, files, options = {}) {
  const { services } = roadstead.server;
  const refusals = new Refusals();
  const paths = Object.entries(files).map(([name, content]) => roadstead.file(name, content));
  const lines = await importer.run(paths, { ...services, options, refusals, progress() {} });
  await services.signals.send(PORTS_CHANGED);
  const refused = [...refusals.causes].map(([cause, { places }]) => `${places[0]} - ${cause}`);
  return { summary: lines.join('\n'), refused };
}

const UN_LOCODE = `,NA,,.NAMIBIA,,,,,,,,
,NA,LUD,Lüderitz,Luderitz,,AI,1--4----,0212,,2639S 01510E,
,NA,MOW,Möwe Bay,Mowe Bay,,AI,1-------,0212,,1922S 01242E,
,NA,WDH,Windhoek,Windhoek,,AI,---45---,0212,,2234S 01705E,
,NA,NOW,Nowhere,Nowhere,,AI,1-------,0212,,,
=,NA,,Angra Pequena = Lüderitz,Angra Pequena = Luderitz,,,,,,,
,AX,MHQ,Maarianhamina (Mariehamn),Maarianhamina (Mariehamn),,AI,1--4----,1207,,6006N 01957E,
,AX,MHQ,Mariehamn (Maarianhamina),Mariehamn (Maarianhamina),,AI,1--4----,1207,,6006N 01957E,`;

const PORT_INDEX = `Main Port Name,Alternate Port Name,UN/LOCODE,Country Code,Railway,Latitude,Longitude
Rotterdam,Rijnmond,NL ZZZ,Netherlands,Large,51.9,4.48
Maassluis, ,NL MSL,Netherlands, ,51.92,4.25
Mowe Bay, , ,Namibia, ,-19.37,12.7
Atlantis, , ,Namibia, ,-99,12`;

test('port lists merge without doubles, and team data keeps its port (B41, B42)', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const codesOf = async q =>
    (await ada.get(`/ports/search?${new URLSearchParams({ q })}`)).items.map(port => port.locode);

  const first = await runImport(roadstead, portImporter, { 'index.csv': PORT_INDEX });
  expect(first.summary).toContain('ignored columns: Railway');
  expect(first.summary).toContain('2 new, 1 already known');
  expect(first.refused).toEqual(['index.csv line 5: -99, 12 - the position is not on the globe']);
  expect(await ada.get('/ports/nl%20zzz')).toMatchObject({ locode: 'NLRTM', lat: 51.95, lon: 4.1 });
  expect(await codesOf('rijnmond')).toEqual(['NLRTM']);
  expect((await ada.get('/ports/NLMSL')).parent).toEqual({ locode: 'NLRTM', name: 'Rotterdam' });
  const newList = { name: 'Skeleton Coast', type: 'port', colour: '#112233', itemIds: ['NA001'] };
  const list = await ada.post('/lists', newList);

  for (const encoding of ['latin1', 'utf8']) {
    const files = { 'locode.csv': Buffer.from(UN_LOCODE, encoding), 'index.csv': PORT_INDEX };
    const { summary, refused } = await runImport(roadstead, portImporter, files);
    expect(summary.match(/\d+ new/g)).toEqual(['0 new', '0 new']);
    expect(refused[0]).toBe('locode.csv line 5: Nowhere - the port is new and has no position');
  }
  const luderitz = {
    name: 'Lüderitz',
    country: 'NA',
    lat: -26.65,
    lon: expect.closeTo(15.1667, 3),
  };
  expect(await ada.get('/ports/NALUD')).toMatchObject({
    ...luderitz,
    aliasNames: ['Angra Pequena'],
  });
  for (const q of ['luderitz', 'Lüderitz']) expect(await codesOf(q)).toEqual(['NALUD']);
  for (const q of ['Mariehamn', 'Maarianhamina']) expect(await codesOf(q)).toEqual(['AXMHQ']);
  expect(await codesOf('Windhoek')).toEqual([]);
  const [{ port }] = (await ada.get(`/lists/${list.id}/items`)).items;
  expect(port).toMatchObject({
    locode: 'NA001',
    aliasCodes: ['NAMOW'],
    timeZone: 'Africa/Windhoek',
  });
});

test('areas find their port by code, name or place, and a repeat replaces them', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const anchorage = box(3.6, 51.9, 3.7, 52, { LOCODE: 'nl rtm', Kind: 'Anchorage' });
  const kindsAt = async locode =>
    (await ada.get(`/ports/${locode}`)).areas.map(area => `${area.source} ${area.kind}`);
  const file = geoJson(
    anchorage,
    box(3.8, 51.33, 3.82, 51.35, { name: 'Port of Antwerp', type: 'quay' }),
    box(9.8, 53.5, 10, 53.56),
    box(51.9, 3.6, 52, 3.7, { locode: 'NLRTM' }),
    box(3.6, 51.9, 3.7, 52, { locode: 'ZZZZZ' }),
    spot(4, 52, { locode: 'NLRTM' }),
  );
  const broken = runImport(roadstead, portAreaImporter, {
    'a.json': file,
    'b.json': geoJson(box(-30, 0, -29, 1)),
  });
  await expect(broken).rejects.toThrow('b.json holds no area that can be used');
  expect(await kindsAt('NLRTM')).toEqual(['approximate mixed']);

  await runImport(roadstead, portAreaImporter, { 'a.json': file }, { kind: 'berth' });
  expect(await kindsAt('DEHAM')).toEqual(['imported berth', 'approximate mixed']);
  const { refused } = await runImport(roadstead, portAreaImporter, { 'a.json': file });
  expect(refused).toEqual(
    [/ 4: .*longitude comes first/, / 5: ZZZZZ/, / 6 .*not a polygon/].map(expect.stringMatching),
  );
  expect(await kindsAt('NLRTM')).toEqual(['imported anchorage', 'approximate mixed']);
  expect(await kindsAt('BEANR')).toEqual(['imported berth', 'approximate mixed']);
  expect(await kindsAt('DEHAM')).toEqual(['imported mixed']);
  expect((await ada.get('/ports/NLRTM')).anchoragePolygon.coordinates).toEqual([
    anchorage.geometry.coordinates,
  ]);
});

test('an anchorage is learned from three merchant ships, and not from tugs', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const offSines = serial => ({ lat: 37.9 + serial / 500, lon: -9.2 });
  const anchored = (serial, shipType) =>
    sailing(serial, `SHIP ${serial}`, { shipType }).lie(9, 8, offSines(serial), 1);
  async function sourcesAfterLearning() {
    await learnAreas(roadstead.server.services);
    return (await ada.get('/ports/PTSIE')).areas.map(area => area.source);
  }

  await hearAll(roadstead, anchored(1, 80), anchored(2, 70), anchored(3, 52), anchored(4, 52));
  expect(await sourcesAfterLearning()).toEqual(['approximate']);
  await hearAll(roadstead, anchored(5, 70));
  expect(await sourcesAfterLearning()).toEqual(['learned', 'approximate']);

  await hearAll(roadstead, sailing(6, 'NEWCOMER').lie(1, 0, offSines(3), 0));
  expect(namesIn(await ada.get('/ports/PTSIE/traffic?view=anchorage'))).toEqual(['NEWCOMER']);
});
