import { imoFrom, positionSentence, staticSentence } from '../../dev/nmea';
import { inTransaction } from '../../server/core/database';
import { storeRegister } from '../../server/maritime/tracking/register';
import { expect } from './server';

/** Has the server hear each ship, with her own IMO and MMSI, and stores any `register` she has. */
export async function launchShips(roadstead, described) {
  const ships = described.map((ship, index) => ({
    mmsi: 538_100_000 + index,
    imo: imoFrom(930_000 + index),
    lat: 45,
    lon: -10 - index / 100,
    sogKn: 12,
    cogDeg: 30,
    ...ship,
  }));
  await roadstead.hear(...ships.flatMap(ship => [staticSentence(ship), positionSentence(ship)]));

  const { db, fleet } = roadstead.server.services;
  const registered = ships.filter(ship => ship.register);
  const entries = new Map(registered.map(ship => [ship.imo, ship.register]));
  await inTransaction(db, tx => storeRegister(tx, entries));
  await expect.poll(() => registered.every(({ imo }) => fleet.byImo(imo).register)).toBe(true);
  return ships.map(ship => ({ ...ship, id: fleet.byMmsi(ship.mmsi).id }));
}
