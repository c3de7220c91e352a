import { writeFile } from 'node:fs/promises';
import { HOUR, SECOND } from '../../domain/time';
import { positionSentence, staticSentence } from '../nmea';
import type { SimulatedShip } from './fleet';

/** The fleet's particulars, as a register to import. */
export function writeRegister(path: string, ships: SimulatedShip[]): Promise<void> {
  const rows = ships
    .filter(({ hull }) => hull.imo)
    .map(({ hull: { imo, name, type, yearBuilt, dwt, gt, loaM, beamM, draftM } }) =>
      [imo, name, type, yearBuilt, dwt, gt, loaM, beamM, draftM].join(),
    );
  return writeFile(path, ['IMO,Name,Type,Year built,DWT,GT,LOA,Beam,Draught', ...rows].join('\n'));
}

/** Three reports around the ship's last departure before `time`, which give it a last port of call. */
function getDepartureReportTimes(ship: SimulatedShip, time: number): number[] {
  const departedAt = Math.round((time - ship.voyageAt(time).elapsedMs) / SECOND) * SECOND;
  return [-2, -1, 6].map(hours => departedAt + hours * HOUR).filter(at => at < time);
}

/** An hourly NMEA log of the time between `from` and `to`, to import as history. */
export function writePastLog(path: string, ships: SimulatedShip[], from: number, to: number) {
  const hourlyTimes: number[] = [];
  for (let at = Math.ceil(from / SECOND) * SECOND; at < to; at += HOUR) hourlyTimes.push(at);

  function* generateLogs() {
    for (const ship of ships) {
      let log = '';
      let announced: unknown;
      for (const at of [...getDepartureReportTimes(ship, from), ...hourlyTimes]) {
        const { voyage } = ship.voyageAt(at);
        if (voyage !== announced) log += `${staticSentence(ship.staticAt(at))}\n`;
        log += `${positionSentence(ship.positionAt(at))}\n`;
        announced = voyage;
      }
      yield log;
    }
  }
  return writeFile(path, generateLogs());
}
