import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { positionSentence } from '../../../../dev/nmea';
import { SECOND } from '../../../../domain/time';
import { expect, startRoadstead, test } from '../../../support/server';

const report = { mmsi: 257000001, lat: 40, lon: -30 };

test.describe('a TCP feed', () => {
  test.use({ settings: { FEED_SILENCE_SECONDS: '1' } });

  test('shows its lag, and when it falls silent is dialled again and reported (B57, B58)', async ({
    roadstead,
  }) => {
    const { feed, visitor, operator } = roadstead;
    const at = Date.now() - 68 * SECOND;
    await feed.send(['noise', positionSentence({ ...report, at })]);
    const dialledAgain = once(feed.server, 'connection');
    const metrics = () => operator.get('/operator/metrics');
    await expect.poll(metrics).toContain('roadstead_ais_reports_total 1');
    expect(await metrics()).toContain('roadstead_ais_refused_total{cause="not_ais"} 1');
    expect(
      Number(/^roadstead_ais_lag_seconds (.*)/m.exec(await metrics())[1]),
    ).toBeGreaterThanOrEqual(68);
    expect(roadstead.server.services.fleet.find(report.mmsi).fix.at).toBe(at);

    await dialledAgain;
    await expect
      .poll(() => visitor.get('/health'))
      .toEqual({ status: 'degraded', feedSilentSince: expect.any(String) });
  });
});

test('a UDP feed is listened on', async () => {
  const probe = createSocket('udp4');
  await once(probe.bind(0, '127.0.0.1'), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  const roadstead = await startRoadstead({ AIS_FEEDS: `udp://127.0.0.1:${port}` });
  const sender = createSocket('udp4');
  try {
    await expect
      .poll(() => {
        sender.send(positionSentence(report), port, '127.0.0.1');
        return roadstead.server.services.fleet.find(report.mmsi)?.fix;
      })
      .toMatchObject({ lat: 40, lon: -30 });
  } finally {
    sender.close();
    await roadstead.close();
  }
});
