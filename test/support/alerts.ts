import { positionSentence, staticSentence } from '../../dev/nmea';

export const NOON = Date.parse('2026-03-10T12:00:00Z');
export const minutes = count => NOON + count * 60_000;

export const box = (south, north, west, east) => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});
export const line = (...coordinates) => ({ type: 'LineString', coordinates });

/** Makes a ship known, with no position yet. Her reports are timed in minutes after noon. */
export async function launchShip(roadstead, user, particulars = {}) {
  const ship = {
    mmsi: 257000001,
    name: 'ALPHA',
    shipType: 70,
    loaM: 180,
    beamM: 30,
    ...particulars,
  };
  await roadstead.hear(staticSentence({ ...ship, at: minutes(-60) }));
  const { id } = await user.get(`/vessels/${ship.mmsi}`);
  const report = (minute, lat, lon, sogKn = 12, more = {}) =>
    positionSentence({ mmsi: ship.mmsi, at: minutes(minute), lat, lon, sogKn, ...more });
  return {
    id,
    report,
    /** Each step is the arguments of `report`. */
    sail: (...steps) => roadstead.hear(...steps.map(step => report(...step))),
    broadcast: (minute, change) =>
      roadstead.hear(staticSentence({ ...Object.assign(ship, change), at: minutes(minute) })),
    state: async () => (await user.get(`/vessels/${id}`)).state,
    rule: (trigger, targetType, target, more = {}, owner = user) =>
      owner.post('/alerts', {
        subjectType: 'vessel',
        subjectId: id,
        trigger,
        targetType,
        target,
        ...more,
      }),
  };
}

/** Steps in which a ship lies moored at a port from that minute. */
export const mooredAt = ({ lat, lon }, minute) =>
  [0, 3].map(later => [minute + later, lat, lon, 0, { navStatus: 5 }]);

/** What a user's feed says, oldest first. */
export const feedOf = async user =>
  (await user.get('/alerts/events')).items.map(event => event.detail).reverse();
