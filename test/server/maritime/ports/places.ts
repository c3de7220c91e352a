import { imoFrom, positionSentence, staticSentence } from '../../../../dev/nmea';
import { travel } from '../../../../domain/geo';
import { HOUR, SECOND } from '../../../../domain/time';
import { cacheDirOf } from '../../../../server/core/settings';
import { createDirectory } from '../../../../server/maritime/ports/directory';
import { openShore } from '../../../../server/maritime/ports/shore';

/** A berth and an anchorage of Rotterdam. */
export const QUAY = { lat: 51.95, lon: 4.05 };
export const ROADS = { lat: 51.93, lon: 3.68 };

let opened;
export const shore = () => (opened ??= openShore(cacheDirOf(process.env)));
export const openDirectory = async (areas = []) => createDirectory(await shore(), [], areas);

/** Gathers what one ship sends. Times are in hours before now. */
export function sailing(serial, name, particulars = {}) {
  const now = Math.floor(Date.now() / SECOND) * SECOND;
  const [mmsi, imo] = [244_100_000 + serial, imoFrom(910_000 + serial)];
  const hull = { shipType: 80, loaM: 183, beamM: 32, draughtM: 11, ...particulars };
  const self = {
    imo,
    sentences: [staticSentence({ mmsi, imo, name, ...hull })],
    timeOf: hoursAgo => now - hoursAgo * HOUR,
    pass(hoursAgo, place, sogKn = 12, navStatus = 0) {
      const at = self.timeOf(hoursAgo);
      self.sentences.push(positionSentence({ mmsi, ...place, at, sogKn, navStatus }));
      return self;
    },
    lie(from, until, place, navStatus) {
      for (let hoursAgo = from; hoursAgo >= until; hoursAgo -= 0.5)
        self.pass(hoursAgo, place, 0, navStatus);
      return self;
    },
    anchor: (from, until = 0) => self.lie(from, until, ROADS, 1),
    weigh: hoursAgo => self.pass(hoursAgo, travel(ROADS, 80, 4)),
    moor: (from, until = 0) => self.lie(from, until, QUAY, 5),
    sail: hoursAgo =>
      self.pass(hoursAgo, travel(QUAY, 300, 4)).pass(hoursAgo - 3, { lat: 52.6, lon: 3.2 }),
  };
  return self;
}

export const hearAll = (roadstead, ...ships) =>
  roadstead.hear(...ships.flatMap(ship => ship.sentences));
export const namesIn = page => page.items.map(item => item.vessel.name);
