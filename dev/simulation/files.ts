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

/** An hourly NMEA log of the time between `from` and `to`, to import as history. */
export function writePastLog(path: string, ships: SimulatedShip[], from: number, to: number) {
  function* logs() {
    for (const ship of ships) {
      let log = '';
      let announced: unknown;
      for (let at = Math.ceil(from / SECOND) * SECOND; at < to; at += HOUR) {
        const { voyage } = ship.voyageAt(at);
        if (voyage !== announced) log += `${staticSentence(ship.staticAt(at))}\n`;
        log += `${positionSentence(ship.positionAt(at))}\n`;
        announced = voyage;
      }
      yield log;
    }
  }
  return writeFile(path, logs());
}
