import { foldName } from '../../../../domain/text';

const DOUBLING_IGNORED_FROM = 6;

const setOf = (words: string) => new Set(words.trim().split(/\s+/));

const ABBREVIATIONS = new Map(
  Object.entries({
    ST: 'SAINT',
    SANKT: 'SAINT',
    FT: 'FORT',
    PTO: 'PUERTO',
    PTA: 'PUNTA',
    TG: 'TANJUNG',
    TJ: 'TANJUNG',
    TANJONG: 'TANJUNG',
    TL: 'TELUK',
    CD: 'CIUDAD',
    GT: 'GREAT',
    IS: 'ISLAND',
    ISL: 'ISLAND',
    PTE: 'POINTE',
    HARBOR: 'HARBOUR',
    HBR: 'HARBOUR',
  }),
);

/** Words for the parts of a port, and for why a ship goes there. They name no port alone. */
const FILLER = setOf(`
  ANCH ANC ANCHOR ANCHORAGE ROAD ROADS REDE REEDE OPL EOPL WOPL OFF OUTER INNER PILOT PILOTS PLT PS
  STN PSTN STATION BUOY BERTH PIER JETTY QUAY WHARF DOCK DOCKS LOCK LOCKS TERMINAL TERM SPM SBM PORT
  HARBOUR HARBOR HBR HAVEN HAFEN HAVN HAMN MARINA SHIPYARD YARD DRYDOCK REFINERY OIL CONTAINER FOR
  ORDER ORDERS ORD FO BUNKER BUNKERS BUNKERING LOADING ETA TO AT OF THE NORTH SOUTH EAST WEST NEW
  OLD CITY TOWN BAY ISLAND POINT CAPE RIVER XX XXX`);

/** What crews type that is no place, though a small port or a code may be spelt the same. */
const NO_PLACE = setOf(`
  HOME TEST UNKNOWN NONE NULL NIL TBA TBN TBC SEA OCEAN AREA BASE FIELD GROUND GROUNDS TRIAL TRIALS
  FERRY ROUTE SERVICE LOCAL DUTY GUARD GUARDS ARMED BOARD ONBOARD CREW TUG BARGE DEPOT FLEET RIG SAR
  RESCUE EXPRESS CLEAR SAFE WORK WORKING STANDBY COAST OFFSHORE ATLANTIC PACIFIC BALTIC PARADISE
  NOWHERE CHANNEL ALL ONE NOT`);

/** With one of these the text tells of work at sea or of a stretch of water, whatever else it names. */
export const AT_SEA = setOf(`
  FISHING PATROL PATROLLING CRUISING SURVEY DREDGING GULF STRAIT STRAITS BIGHT OILFIELD WINDFARM
  OWF`);

/** Straight after a name, these make it another place: Kiel Canal is not Kiel. */
export const OTHER_FEATURE = setOf('CANAL KANAL FIELD BANK SEA CANYON');

/** Before a name, these make it another: New Plymouth is not Plymouth. */
export const NAME_OPENERS = setOf('NEW NORTH SOUTH EAST WEST ST SAINT SAN SANTA SAO FORT DE VAN');

export const isCommon = (word: string): boolean => FILLER.has(word) || NO_PLACE.has(word);

/** A word that could be the name of some place that we do not know, and is not that of a dock. */
export const isStrange = (word: string): boolean =>
  /^[A-Z]{4,}$/.test(word) && !isCommon(word) && !/(HAVEN?|HAFEN|DOK|KADE)$/.test(word);

export const wordsOf = (text: string): string[] =>
  foldName(text)
    // "U.S.A." is one word, and a zero between letters is a slip of the finger.
    .replace(/\b[A-Z](?: [A-Z]\b)+/g, initials => initials.replaceAll(' ', ''))
    .replace(/(?<=[A-Z])0(?=[A-Z])/g, 'O')
    .split(' ')
    .filter(Boolean);

function spellOut(word: string, index: number): string {
  if (word === 'PT' || (word === 'P' && index === 0)) return index === 0 ? 'PORT' : 'POINT';
  return ABBREVIATIONS.get(word) ?? word;
}

/** The same for "Tian Jin" and "Tianjin", "St John" and "Saint John", "Bodø" and "Bodoe". */
export function nameKey(words: string[]): string {
  const key = words
    .map(spellOut)
    .join('')
    .replace(/([AOU])E|(A)A/g, '$1$2');
  return key.length < DOUBLING_IGNORED_FROM ? key : key.replace(/(.)\1/g, '$1');
}
