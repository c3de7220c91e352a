import writeXlsxFile from 'write-excel-file/node';
import { Refusals } from '../../../../server/core/imports';
import { registerImporter } from '../../../../server/maritime/vessels/importer';
import { expect, test } from '../../../support/server';
import { launchShips } from '../../../support/ships';

const REGISTER = `Fleet register, January

IMO No.;Vessel Name;Type;Flag;Built;DWT;Gross Tonnage;Size (m);Summer draught (m);Owner
9632820;Sea Smile;Container Ship;Cyprus (CYP);2013-05;61.500;48 338;255 / 37,3;13,5;Acme
IMO 9000003;ALPHA;Chemical/Oil Products Tanker;LR;-;49999;-;183 / 32;-;Acme
9000003;ALPHA;;;2009;;;;;
9000015;BRAVO;Zeppelin;Atlantis;0;0;;-;;
9000016;WRONG DIGIT;Tug;;;;;;;
9000027;TOO LONG;Tug;;;;;1830 / 32;;
`;

function importInProcess(roadstead, ...files) {
  const context = { options: {}, refusals: new Refusals(), progress() {} };
  return registerImporter.run(files, { ...roadstead.server.services, ...context });
}

test('a register loads as people save it, and a running server follows', async ({ roadstead }) => {
  const ada = await roadstead.person('Ada');
  const [heard] = await launchShips(roadstead, [{ imo: 9632820, name: 'SEASMILE', shipType: 74 }]);
  const file = roadstead.file('register.csv', REGISTER);
  const { failed, output } = await roadstead.command('import', 'vessels', file);

  expect(failed).toBe(false);
  for (const line of [
    'Read 4 rows: 3 vessels, of which 2 new.',
    '1 row repeated an IMO',
    'ignored columns: Owner',
    'Type "Zeppelin" in 1 row',
    '"IMO No." is not a valid IMO number\n  register.csv line 8: 9000016',
    '"Size (m)" is impossible for a ship\n  register.csv line 9',
  ]) {
    expect(output).toContain(line);
  }
  await expect
    .poll(async () => (await ada.get('/vessels/search')).items)
    .toMatchObject([
      { name: 'ALPHA', subSegment: 'MR', flag: 'LR', yearBuilt: 2009, gt: null, position: null },
      { name: 'BRAVO', segment: null, flag: null, yearBuilt: null, dwt: null },
      {
        id: heard.id,
        segment: 'Container',
        flag: 'CY',
        yearBuilt: 2013,
        dwt: 61_500,
        gt: 48_338,
        beamM: 37.3,
        draftM: 13.5,
      },
    ]);
  expect((await importInProcess(roadstead, file))[0]).toContain('of which 0 new');
});

test('a workbook in feet loads, unless another of the files cannot be used', async ({
  roadstead,
}) => {
  const rows = [
    ['imo', 'name', 'segment', 'subSegment', 'LOA (ft)', 'yearBuilt'],
    [9000003, 'ALPHA', 'Tanker', 'Aframax', 820, 2019],
  ];
  const workbook = roadstead.file('register.xlsx', await writeXlsxFile(rows).toBuffer());
  for (const unusable of ['Name,DWT\nALPHA,1', 'IMO,Name\n', 'IMO,Name\n12,ALPHA']) {
    const file = roadstead.file('other.csv', unusable);
    await expect(importInProcess(roadstead, workbook, file)).rejects.toThrow('other.csv has no');
  }
  expect((await importInProcess(roadstead, workbook))[0]).toContain('of which 1 new');
  await expect
    .poll(() => roadstead.server.services.fleet.byImo(9000003)?.particulars)
    .toMatchObject({ loaM: 249.94, subSegment: 'Aframax/LR2', subSegmentEstimated: false });
});
