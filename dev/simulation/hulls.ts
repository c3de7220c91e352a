import type { Trade } from '../../domain/ports/port';
import { imoFrom } from '../nmea';
import type { Random } from '../random';

type Design = [loaM: number, beamM: number, draftM: number, dwt: number, speedKn: number];

interface ShipKind {
  type: string;
  shipType: number;
  /** Designs for coastal, regional and ocean trades. */
  designs: [Design[], Design[], Design[]];
}

// prettier-ignore
const KINDS: Record<Trade, ShipKind> = {
  tanker: { type: 'Oil Tanker', shipType: 80, designs: [
    [[130, 20, 8, 12_000, 11.5], [184, 27, 11.5, 37_800, 12.5]],
    [[183, 32, 13.2, 50_000, 13], [228, 32, 14.4, 75_000, 13], [250, 44, 15, 115_000, 12.5]],
    [[250, 44, 15, 115_000, 12.5], [274, 48, 17, 160_000, 13], [333, 60, 22, 300_000, 12.5]],
  ] },
  bulk: { type: 'Bulk Carrier', shipType: 70, designs: [
    [[100, 16, 6, 4_300, 10], [169, 27, 9.8, 28_000, 11]],
    [[190, 32, 12.8, 56_000, 11.5], [200, 32, 13.4, 63_500, 12]],
    [[229, 32, 14.4, 82_500, 11.5], [292, 45, 18.2, 182_000, 11.5]],
  ] },
  container: { type: 'Container Ship', shipType: 71, designs: [
    [[135, 21, 8, 8_400, 13], [170, 27, 10, 19_100, 14]],
    [[215, 31, 11.6, 34_900, 15], [270, 32, 12.5, 52_400, 16]],
    [[335, 43, 14.5, 110_800, 17], [366, 49, 15.2, 149_000, 17], [396, 59, 16, 200_000, 17]],
  ] },
  gas: { type: 'Gas Carrier', shipType: 84, designs: [
    [[120, 20, 7.5, 8_600, 12]],
    [[226, 36, 12, 53_000, 15]],
    [[226, 36, 12, 53_000, 15], [295, 46, 12, 83_700, 16]],
  ] },
  passenger: { type: 'Passenger Ship', shipType: 60, designs: [
    [[170, 26, 6.5, 5_500, 19]],
    [[290, 36, 8.3, 9_000, 17]],
    [[320, 38, 8.5, 11_000, 18]],
  ] },
};

const words = (text: string) => text.trim().split(/\s+/);
const HOUSES = words(`
  NORDIC ATLANTIC PACIFIC BALTIC AEGEAN IONIAN ARCTIC BOREAL CORAL AMBER AZURE GOLDEN SILVER OCEAN
  CAPE DELTA EASTERN WESTERN ORIENT IBERIAN CELTIC HANSE LEVANT ANDES TASMAN BENGAL CASPIAN EMERALD
  CRIMSON NOBLE GRAND ROYAL BRIGHT LUNAR SOLAR ASTRAL FJORD HARBOUR ISLAND SUMMIT`);
const GIVEN_NAMES = words(`
  SPIRIT VOYAGER PIONEER HORIZON TRADER HARMONY GLORY FORTUNE VENTURE BREEZE DAWN STAR PEARL CREST
  FALCON OSPREY PETREL HERON TERN GANNET ORION VEGA SIRIUS ALTAIR RIGEL LYRA AURORA ZENITH COMPASS
  BEACON MERIDIAN MISTRAL MONSOON ZEPHYR CEDAR MAPLE LAUREL LOTUS IRIS FREYA ASTRID HELENA SOFIA
  MARINA CLARA UNITY VALOUR RESOLVE LEGACY ODYSSEY RANGER SENTINEL HERALD EMPRESS MONARCH TRIDENT`);
const SEQUELS = ['', ' II', ' III', ' IV', ' V'];

/** The country digits of an MMSI, the large registers more often. */
const FLAGS = [
  636, 636, 636, 538, 538, 538, 352, 354, 371, 477, 477, 563, 564, 248, 256, 311, 241, 413, 257,
  219, 431, 209, 244, 235,
];

export function buildHull(index: number, trade: Trade, range: number, random: Random) {
  const { type, shipType, designs } = KINDS[trade];
  const [loaM, beamM, draftM, dwt, speedKn] = random.pick(designs[range]);
  // A stride that shares no factor with the count visits every name before any repeats.
  const names = HOUSES.length * GIVEN_NAMES.length;
  const pair = (index * 977) % names;
  const sequel = Math.floor(index / names);
  return {
    mmsi: random.pick(FLAGS) * 1e6 + (index % 1e6),
    // IMO numbers run out before the largest benchmark fleet does; many real ships send none either.
    imo: index < 850_000 ? imoFrom(989_999 - index) : undefined,
    name: `${HOUSES[pair % HOUSES.length]} ${GIVEN_NAMES[Math.floor(pair / HOUSES.length)]}${SEQUELS[sequel] ?? ` ${sequel + 1}`}`,
    callSign: `SM${index.toString(36).padStart(4, 'A').toUpperCase()}`,
    type,
    shipType,
    loaM: loaM + random.below(5) - 2,
    beamM,
    draftM,
    dwt: Math.round(dwt * random.between(0.97, 1.03)),
    gt: Math.round(trade === 'passenger' ? loaM * beamM * 9 : dwt * 0.6),
    yearBuilt: 2003 + random.below(24),
    speedKn: speedKn + random.between(-1, 1),
  };
}
export type Hull = ReturnType<typeof buildHull>;
