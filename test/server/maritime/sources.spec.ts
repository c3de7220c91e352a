import { once } from 'node:events';
import { createServer } from 'node:http';
import { HOUR } from '../../../domain/time';
import { queueJob } from '../../../server/core/jobs';
import { parseDailySources } from '../../../server/maritime/sources/dailySources';
import { download } from '../../../server/maritime/sources/download';
import { box, geoJson } from '../../support/geoJson';
import { expect, startRoadstead, test as base } from '../../support/server';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  publisher: async ({}, use) => {
    const files = {};
    const http = createServer((request, response) => files[request.url](response, request));
    await once(http.listen(0, '127.0.0.1'), 'listening');
    await use({ files, host: `127.0.0.1:${http.address().port}` });
    http.close().closeAllConnections();
  },
});

test('daily sources load at start and a day later, and a failure keeps the data', async ({
  publisher: { files, host },
}) => {
  let login;
  files['/ice?key=secret'] = response => response.end(geoJson(box(0, 70, 5, 75, { CT: '20' })));
  files['/prices'] = (response, request) => {
    login = request.headers.authorization;
    response.end('Port,Date,VLSFO\nRotterdam,2026-02-09,512');
  };
  const roadstead = await startRoadstead({
    DAILY_SOURCES: `ice=http://${host}/ice?key=secret, bunkers=http://desk:pw@${host}/prices`,
    LOG_LEVEL: 'silent',
  });
  try {
    const user = await roadstead.person('Ada');
    const sources = async () => (await roadstead.operator.get('/operator/sources')).items;
    const ice = async () => (await user.get('/layers')).items.find(({ kind }) => kind === 'ice');
    await expect.poll(async () => (await sources()).every(source => source.succeededAt)).toBe(true);
    await expect.poll(ice).toMatchObject({ source: '127.0.0.1', shades: ['veryOpen'] });
    expect((await user.get('/ports/NLRTM/bunkers')).items).toMatchObject([{ date: '2026-02-09' }]);
    expect(login).toBe(`Basic ${btoa('desk:pw')}`);

    const before = await ice();
    for (const [answer, failure] of [
      [response => response.writeHead(503).end(), `${host} answered with status 503.`],
      [response => response.end(), 'ice is empty.'],
      [response => response.destroy(), expect.stringContaining('could not be read')],
    ]) {
      files['/ice?key=secret'] = answer;
      const source = await roadstead.operator.post('/operator/sources/ice/refresh');
      expect(source).toMatchObject({ failure, succeededAt: expect.any(String) });
      expect(await ice()).toEqual(before);
    }

    files['/ice?key=secret'] = response => response.end(geoJson(box(0, 70, 5, 75, { CT: '80' })));
    roadstead.clock.advance(24 * HOUR);
    await queueJob(roadstead.server.services.db, 'read_daily_sources');
    await expect.poll(ice).toMatchObject({ shades: ['close'] });
    await expect.poll(sources).toMatchObject([{ failure: null }, { failure: null }]);
  } finally {
    await roadstead.close();
  }
});

test('an address that hangs is given up, and does not hold up a stop', async ({
  publisher: { files, host },
}) => {
  let calls = 0;
  files['/stalls'] = response => response.write(`${++calls}`);
  const chunks = download(new URL(`http://${host}/stalls`), new AbortController().signal, 200);
  await expect(chunks.next().then(() => chunks.next())).rejects.toThrow('sent nothing for 0.2 s');

  calls = 0;
  const roadstead = await startRoadstead({ DAILY_SOURCES: `piracy=http://${host}/stalls` });
  await expect.poll(() => calls).toBeGreaterThan(0);
  await roadstead.close();
});

test('a wrong entry is named without repeating its address', () => {
  for (const entry of [
    'fog=https://example.test/key',
    'ice=file:///key',
    'https://example.test/key',
  ]) {
    const parse = () => parseDailySources(['layer:ice=https://example.test/a', entry]);
    expect(parse).toThrow('DAILY_SOURCES entry 2');
    expect(parse).not.toThrow('key');
  }
});
