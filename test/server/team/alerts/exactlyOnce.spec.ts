import fc from 'fast-check';
import { box, launchShip, line } from '../../../support/alerts';
import { expect, test } from '../../../support/server';

const SHIPS = 40;
const RESTARTS = 3;
const LINE_LON = 3.3;
const REGION = box(51.9, 52.1, 3.36, 3.45);

/** In from sea, dithering on a line and on a region's edge, to a berth, and out again. */
function voyageTo(port) {
  const run = (from, to, count) =>
    Array.from({ length: count }, (_, i) => [port.lat, from + ((to - from) * i) / (count - 1), 12]);
  const dither = lon => [2, -2, 2, -2].map(side => [port.lat, lon + side / 10_000, 0.4]);
  return [
    ...run(3.2, 3.28, 3),
    ...dither(LINE_LON),
    ...run(3.31, 3.35, 2),
    ...dither(3.36),
    ...run(3.4, port.lon - 0.02, 8),
    ...Array(4).fill([port.lat, port.lon, 0]),
    ...run(port.lon - 0.02, 2.5, 16),
  ].map((step, index) => [20 * index, ...step]);
}

const faultsIn = length => {
  const step = fc.integer({ min: 1, max: length - 2 });
  return fc.record({
    repeats: fc.array(fc.tuple(step, fc.nat(5)), { maxLength: 10 }),
    late: fc.array(fc.tuple(step, step), { maxLength: 5 }),
    wild: step,
    restarts: fc.array(step, { minLength: RESTARTS, maxLength: RESTARTS }),
  });
};

/** What is heard of a ship between one restart and the next. */
function stretchesOf(ship, steps, { repeats, late, wild, restarts }) {
  const heard = steps.map(step => [ship.report(...step)]);
  for (const [at, delay] of repeats)
    heard[Math.min(steps.length - 1, at + delay)].push(heard[at][0]);
  for (const [at, place] of late)
    heard[at].push(ship.report(steps[at][0] - 7, ...steps[place].slice(1)));
  heard[wild].push(
    ship.report(steps[wild][0] + 5, steps[wild][1], steps[wild][2] > 3.4 ? 1 : 6, 12),
  );
  const cuts = [0, ...restarts.toSorted((a, b) => a - b), steps.length];
  return cuts.slice(1).map((end, index) => heard.slice(cuts[index], end).flat());
}

test('duplicates, late reports, a wild fix and restarts leave the events unchanged', async ({
  roadstead,
}) => {
  const ada = await roadstead.admin();
  const steps = voyageTo(await ada.get('/ports/NLRTM'));
  const [clean, ...troubled] = await Promise.all(
    Array.from({ length: SHIPS + 1 }, (_, index) =>
      launchShip(roadstead, ada, { mmsi: 257000001 + index }),
    ),
  );
  const itemIds = [clean, ...troubled].map(({ id }) => id);
  const list = await ada.post('/lists', {
    name: 'All',
    type: 'vessel',
    colour: '#112233',
    itemIds,
  });
  const onList = { subjectType: 'list', subjectId: list.id };
  await clean.rule('lineCross', 'line', line([LINE_LON, 51], [LINE_LON, 53]), onList);
  for (const trigger of ['arrive', 'depart']) {
    await clean.rule(trigger, 'region', REGION, onList);
    await clean.rule(trigger, 'port', 'any', onList);
  }

  await clean.sail(...steps);
  const faults = fc.sample(faultsIn(steps.length), { seed: 6, numRuns: SHIPS, unbiased: true });
  const stretches = troubled.map((ship, index) => stretchesOf(ship, steps, faults[index]));
  for (let stretch = 0; stretch <= RESTARTS; stretch++) {
    if (stretch > 0) await roadstead.restart();
    await roadstead.hear(...stretches.flatMap(ofShip => ofShip[stretch]));
  }

  const events = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ada.get(`/alerts/events?cursor=${cursor}`);
    events.push(...page.items);
    cursor = page.next;
  }
  const eventsOf = ({ id }) =>
    events
      .filter(event => event.vesselId === id)
      .map(event => `${event.occurredAt} ${event.detail}`);
  expect(eventsOf(clean)).toHaveLength(8);
  troubled.forEach((ship, index) =>
    expect(eventsOf(ship), JSON.stringify(faults[index])).toEqual(eventsOf(clean)),
  );
});
