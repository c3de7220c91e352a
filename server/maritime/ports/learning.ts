import { setImmediate, setTimeout } from 'node:timers/promises';
import { type LatLon, distanceNm, wrapDegrees } from '../../../domain/geo';
import { groupBy } from '../../../domain/groupBy';
import { type CallArea, callAreaSchema } from '../../../domain/ports/calls';
import type { Port } from '../../../domain/ports/port';
import { isMerchant } from '../../../domain/vessels/segments';
import { type Db, inTransaction } from '../../core/database';
import { type Job, queueJob } from '../../core/jobs';
import { mapInSlices } from '../../core/timeSlices';
import type { Services } from '../services';
import { type PortDirectory, PORTS_CHANGED } from './directory';
import { lonNear, mapPoints, mergePolygons, multiPolygon, type Polygons, rounded } from './outline';
import * as queries from './queries';

const LEARN_AREAS = 'learn_port_areas';
const SHIPS_NEEDED = 3;
const REMEMBERED_DAYS = 90;

const GRIDS: Record<CallArea, { cellDegrees: number; portWithinNm: number }> = {
  berth: { cellDegrees: 0.003, portWithinNm: 15 },
  anchorage: { cellDegrees: 0.015, portWithinNm: 40 },
};

type Cell = Pick<queries.StopCell, 'x' | 'y'>;

/** The cells in or beside which enough different ships have stopped. */
function busyCells(stops: queries.StopCell[]): Cell[] {
  const cells = new Map<string, Cell & { ships: Set<number> }>();
  for (const stop of stops) {
    for (const y of [stop.y - 1, stop.y, stop.y + 1]) {
      for (const x of [stop.x - 1, stop.x, stop.x + 1]) {
        const cell = cells.get(`${x} ${y}`) ?? { x, y, ships: new Set<number>() };
        for (const key of stop.vesselKeys) cell.ships.add(key);
        cells.set(`${x} ${y}`, cell);
      }
    }
  }
  return [...cells.values()].filter(cell => cell.ships.size >= SHIPS_NEEDED);
}

/** In cells. Each row's runs are joined first, which leaves far less to merge. */
function outlineOf(cells: Cell[]): Polygons {
  const runs: (Cell & { end: number })[] = [];
  for (const { x, y } of cells.toSorted((a, b) => a.y - b.y || a.x - b.x)) {
    const run = runs.at(-1);
    if (run?.y === y && run.end === x) run.end++;
    else runs.push({ x, y, end: x + 1 });
  }
  // prettier-ignore
  const strips = runs.map(({ x, y, end }) => [[[x, y], [end, y], [end, y + 1], [x, y + 1], [x, y]]]);
  return mergePolygons(strips);
}

/** The port in whose other areas a place lies, or else the nearest. */
function ownerOf(ports: PortDirectory, place: LatLon, withinNm: number): Port | undefined {
  const around = ports.areas().at(place);
  const owner = around.find(area => area.source !== 'learned')?.port;
  return owner ?? ports.nearest(place, 1).find(port => distanceNm(port, place) <= withinNm);
}

async function learnKind({ db, ports }: Services, kind: CallArea, vesselKeys: number[]) {
  const { cellDegrees, portWithinNm } = GRIDS[kind];
  const wanted = { area: kind, cellDegrees, vesselKeys, most: SHIPS_NEEDED };
  const cells = busyCells(await queries.listStopCells(db, wanted));
  const withOwner = ({ x, y }: Cell) => {
    const centre = { lat: (y + 0.5) * cellDegrees, lon: wrapDegrees((x + 0.5) * cellDegrees) };
    return { x, y, owner: ownerOf(ports, centre, portWithinNm) };
  };
  const owned = await mapInSlices(cells, withOwner);

  const learned: queries.StoredArea[] = [];
  for (const [port, own] of groupBy(owned, cell => cell.owner)) {
    if (!port) continue;
    const polygons = mapPoints(outlineOf(own), ([x, y]) =>
      [lonNear(x * cellDegrees, port), y * cellDegrees].map(rounded),
    );
    const geometry = multiPolygon(polygons);
    learned.push({ locode: port.locode, kind, source: 'learned', name: null, geometry });
    await setImmediate();
  }
  return learned;
}

/** The import that queued this job may have added vessels that the fleet is still loading. */
async function awaitFleet({ db, fleet }: Services) {
  const key = await queries.newestStoppedVessel(db);
  for (let tries = 0; key !== null && !fleet.byKey(key) && tries < 100; tries++) {
    await setTimeout(100);
  }
}

/** Replaces the learned areas with the places where merchant ships have lately lain. */
export async function learnAreas(services: Services): Promise<void> {
  const { db, fleet, signals } = services;
  await queries.forgetStops(db, REMEMBERED_DAYS);
  await awaitFleet(services);
  const merchants = fleet.all().filter(vessel => isMerchant(vessel.particulars.segment));
  const keys = merchants.map(vessel => vessel.key);
  const learned = await Promise.all(
    callAreaSchema.options.map(kind => learnKind(services, kind, keys)),
  );
  await inTransaction(db, async tx => {
    await queries.lockPorts(tx);
    await queries.replaceLearnedAreas(tx, learned.flat());
  });
  await signals.send(PORTS_CHANGED);
}

export const learningJob = (services: Services): Job => ({
  name: LEARN_AREAS,
  schedule: '40 2 * * *',
  run: () => learnAreas(services),
});

/** Has a server learn port areas from the stored stops, as soon as one is running. */
export const queueAreaLearning = (db: Db): Promise<void> => queueJob(db, LEARN_AREAS);
