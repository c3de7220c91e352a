import { BadRow, type Row, type Table } from '../../../core/tables';
import { parseTime } from '../../../core/tables/times';
import {
  courseOrNull,
  draughtOrNull,
  etaNear,
  isOnEarth,
  isVesselMmsi,
  MAX_AHEAD_MS,
  shipTypeOrNull,
  sizeOrNull,
  speedOrNull,
  statusOrNull,
} from '../../ais/fields';
import { refusalOfType } from '../../ais/messages';
import {
  type PositionReport,
  REFUSALS,
  type Report,
  type StaticReport,
  type VoyageData,
} from '../../ais/reports';
import { shipTypeOfWords, statusOfWords, TYPE_OF_SERVICE_CODE } from './words';

// prettier-ignore
export const AIS_LAYOUT = {
  columns: {
    mmsi: ['MMSI', 'MMSI number', 'Source MMSI', 'User ID', 'SSVID'],
    time: ['Timestamp', 'BaseDateTime', 'Date time', 'Date time UTC', 'Timestamp UTC', 'Time UTC',
      'Position time', 'Position timestamp', 'Msg time', 'dt_pos_utc', 'ts', 'Time', 'UTC', 'Epoch', 't'],
    date: ['Date', 'Date UTC', 'Day'],
    millisecond: ['Millisecond'],
    lat: ['Latitude', 'Lat', 'Lat deg', 'y'],
    lon: ['Longitude', 'Lon', 'Long', 'Lng', 'Lon deg', 'x'],
    sog: ['SOG', 'SOG kn', 'Speed over ground', 'Speed', 'Speed kn', 'Speed knots'],
    cog: ['COG', 'COG deg', 'Course over ground', 'Course'],
    heading: ['Heading', 'True heading', 'Heading deg', 'HDG'],
    status: ['Navigational status', 'Navigation status', 'Nav status', 'Nav stat', 'Status'],
    message: ['Message ID', 'Message type', 'Msg type'],
    station: ['Type of mobile'],
    imo: ['IMO', 'IMO number', 'IMO no'],
    name: ['Vessel name', 'Ship name', 'Name', 'Vessel'],
    callSign: ['Call sign'],
    shipType: ['Vessel type', 'Ship type', 'Ship and cargo type'],
    length: ['Length', 'LOA', 'Length overall'],
    beam: ['Width', 'Beam', 'Breadth'],
    toBow: ['Dimension to bow', 'To bow', 'A'],
    toStern: ['Dimension to stern', 'To stern', 'B'],
    toPort: ['Dimension to port', 'To port', 'C'],
    toStarboard: ['Dimension to starboard', 'To starboard', 'D'],
    draught: ['Draught', 'Draft', 'Draught m'],
    destination: ['Destination', 'Dest', 'Reported dest'],
    eta: ['ETA', 'Reported ETA'],
    etaMonth: ['ETA month'],
    etaDay: ['ETA day'],
    etaHour: ['ETA hour'],
    etaMinute: ['ETA minute'],
  },
  required: ['mmsi', ['time', 'date'], 'lat', 'lon'],
} as const;

type Column = keyof typeof AIS_LAYOUT.columns;
type AisRow = Row<Column>;

const FIRST_AIS = Date.UTC(2000, 0);
const LONG_RANGE = 27;
const CLOCK_ALONE = /^\d\d?:/;
const YEARLESS_ETA = /^(\d\d)-(\d\d)[T ](\d\d):(\d\d)Z?$/;
const NOT_A_SHIP = /base|aton|airborne|transponder|overboard|pirb/i;
/** Old NOAA files hold the 12-bit course as if it were signed. */
const COURSE_WRAP = 409.6;

const amount = (row: AisRow, column: Column) => row.number(column) ?? NaN;

/** Without the "@" that pads AIS text, and without the Danish files' word for none. */
function aisText(row: AisRow, column: Column): string | null {
  const text = row.text(column);
  if (text === null || text === 'Unknown') return null;
  return (text.includes('@') ? text.slice(0, text.indexOf('@')).trim() : text) || null;
}

function codeOrWords(row: AisRow, column: Column, ofWords: (words: string) => number | null) {
  const text = row.text(column);
  return text === null ? NaN : text[0] <= '9' ? parseInt(text) : (ofWords(text) ?? NaN);
}

function timeOf(row: AisRow, table: Table<Column>): number | null {
  if (!table.has('date')) return row.time('time');
  const clock = row.text('time');
  if (!table.has('time')) return row.time('date');
  if (clock === null || !CLOCK_ALONE.test(clock)) return row.time('time');
  return parseTime(`${row.day('date')} ${clock}`, 'day-first') || null;
}

function positionOf(row: AisRow, mmsi: number, at: number): PositionReport | undefined {
  const [lat, lon, course] = [amount(row, 'lat'), amount(row, 'lon'), amount(row, 'cog')];
  if (!isOnEarth(lat, lon)) return undefined;
  const coarse = amount(row, 'message') === LONG_RANGE;
  const speed = amount(row, 'sog');
  return {
    kind: 'position',
    mmsi,
    at,
    lat,
    lon,
    sogKn: coarse && speed === 63 ? null : speedOrNull(speed),
    cogDeg: courseOrNull(course < -1 ? Math.round((course + COURSE_WRAP) * 10) / 10 : course),
    headingDeg: courseOrNull(amount(row, 'heading')),
    navStatus: statusOrNull(codeOrWords(row, 'status', statusOfWords)),
    coarse,
  };
}

/** An ETA that cannot be read is unknown, and does not cost the row. */
function etaOf(row: AisRow, at: number): number | null {
  const text = row.text('eta');
  if (text === null && row.text('etaMonth') === null) return null;
  const [month, day, hour, minute] =
    text === null
      ? (['etaMonth', 'etaDay', 'etaHour', 'etaMinute'] as const).map(part => amount(row, part))
      : (YEARLESS_ETA.exec(text)?.slice(1).map(Number) ?? []);
  try {
    return month === undefined ? row.time('eta') : etaNear(at, { month, day, hour, minute });
  } catch (error) {
    if (error instanceof BadRow) return null;
    throw error;
  }
}

function voyageOf(row: AisRow, at: number, draughtsPerMetre: number): VoyageData | null {
  const reportedDest = aisText(row, 'destination');
  const reportedEta = etaOf(row, at);
  const draughtM = draughtOrNull(amount(row, 'draught') / draughtsPerMetre);
  const isBlank = (reportedDest ?? reportedEta ?? draughtM) === null;
  return isBlank ? null : { reportedDest, reportedEta, draughtM };
}

function staticOf(row: AisRow, mmsi: number, at: number, voyage: VoyageData | null) {
  const type = codeOrWords(row, 'shipType', shipTypeOfWords);
  const imo = parseInt(row.text('imo')?.replace(/^IMO/i, '') ?? '') || null;
  const name = aisText(row, 'name');
  const callSign = aisText(row, 'callSign');
  const shipType = shipTypeOrNull(type) ?? TYPE_OF_SERVICE_CODE[type || 0] ?? null;
  const loaM = sizeOrNull(amount(row, 'length') || amount(row, 'toBow') + amount(row, 'toStern'));
  const beamM = sizeOrNull(
    amount(row, 'beam') || amount(row, 'toPort') + amount(row, 'toStarboard'),
  );
  if ((imo ?? name ?? callSign ?? shipType ?? loaM ?? voyage) === null) return undefined;
  const kind = 'static';
  return {
    kind,
    mmsi,
    at,
    imo,
    name,
    callSign,
    shipType,
    loaM,
    beamM,
    voyage,
  } satisfies StaticReport;
}

/** Settles what the table's publisher is known to do, and answers with the reader of its rows. */
export function rowReader(table: Table<Column>, now: number): (row: AisRow) => Report[] {
  const isDanish = table.has('station');
  const isExactEarth = table.has('millisecond') && table.has('message');
  if (isDanish) table.spelling.dates ??= 'day-first';

  return row => {
    const mmsi = row.whole('mmsi') ?? row.refuse('mmsi', 'is empty');
    if (mmsi < 0 || mmsi >= 1e9) row.refuse('mmsi', 'is not an MMSI');
    if (!isVesselMmsi(mmsi) || (isDanish && NOT_A_SHIP.test(row.text('station') ?? ''))) {
      throw new BadRow(REFUSALS.not_a_vessel, String(mmsi));
    }
    const message = row.number('message');
    const refusal = message === null ? undefined : refusalOfType(message);
    if (refusal) throw new BadRow(REFUSALS[refusal], `type ${message}`);

    const time = timeOf(row, table) ?? row.refuse('time', 'gives no time');
    const at = time + (isExactEarth ? (row.number('millisecond') ?? 0) : 0);
    if (at > now + MAX_AHEAD_MS) throw new BadRow(REFUSALS.future, row.text('time') ?? undefined);
    if (at < FIRST_AIS) row.refuse('time', 'is before the year 2000');

    const position = positionOf(row, mmsi, at);
    const isAbsent = !position && [null, 0, 91].includes(row.number('lat'));
    if (!position && !isAbsent) {
      throw new BadRow('the position is not on Earth', `${row.text('lat')} ${row.text('lon')}`);
    }
    const particulars = staticOf(row, mmsi, at, voyageOf(row, at, isExactEarth ? 10 : 1));
    if (position) return particulars ? [position, particulars] : [position];
    if (particulars) return [particulars];
    throw new BadRow(REFUSALS.no_position);
  };
}
