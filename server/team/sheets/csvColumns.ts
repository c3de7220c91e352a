import type { Field } from '../../../domain/fields';
import type { ListItem, ListType } from '../../../domain/lists';
import { countryName } from '../../../domain/ports/countries';
import { subSegmentLabel } from '../../../domain/vessels/segments';
import { navStatusLabel, statusLabel } from '../../../domain/vessels/status';
import type { TrackPoint } from '../../../domain/vessels/track';
import { loadLabel } from '../../../domain/vessels/vessel';
import type { CsvColumn } from '../../core/tables';

/** "2027-01-07 14:05:00", which spreadsheets take for a time. */
const utc = (time: string | null | undefined) => time?.slice(0, 19).replace('T', ' ');

const degrees = (value: number | undefined) => value && Number(value.toFixed(6));

const NAMING: Record<ListType, CsvColumn<ListItem>[]> = {
  vessel: [
    ['Name', item => item.vessel?.name],
    ['IMO', item => item.vessel?.imo],
    ['MMSI', item => item.vessel?.mmsi],
  ],
  port: [
    ['Name', item => item.port?.name],
    ['Locode', item => item.id],
    ['Country', item => item.port && countryName(item.port.country)],
  ],
};

const FORECAST: CsvColumn<ListItem>[] = [
  ['Predicted destination', item => item.predictedDestName],
  ['Predicted locode', item => item.predictedDestLocode],
  ['Calculated ETA (UTC)', item => utc(item.etaPredicted)],
];

const FACTS: Record<ListType, CsvColumn<ListItem>[]> = {
  vessel: [
    ['Estimated load', item => loadLabel(item.loadCondition)],
    ['Flag', item => item.vessel?.flag],
    ['Segment', item => item.vessel?.segment],
    ['Sub-segment', item => item.vessel && subSegmentLabel(item.vessel)],
    ['Length overall (m)', item => item.vessel?.loaM],
    ['Beam (m)', item => item.vessel?.beamM],
    ['Maximum draught (m)', item => item.vessel?.draftM],
    ['Maximum draught basis', item => item.vessel?.draftBasis],
    ['DWT', item => item.vessel?.dwt],
    ['GT', item => item.vessel?.gt],
    ['Year built', item => item.vessel?.yearBuilt],
    ['Navigational status', item => item.vessel && statusLabel(item.vessel.position)],
    ['Position time (UTC)', item => utc(item.vessel?.position?.ts)],
    ['Latitude', item => degrees(item.vessel?.position?.lat)],
    ['Longitude', item => degrees(item.vessel?.position?.lon)],
    ['Speed (kn)', item => item.vessel?.position?.sogKn],
    ['Course (deg)', item => item.vessel?.position?.cogDeg],
    ['Reported draught (m)', item => item.vessel?.position?.draughtM],
    ['Reported destination', item => item.vessel?.position?.reportedDest],
    ['Reported ETA (UTC)', item => utc(item.vessel?.position?.reportedEta)],
  ],
  port: [
    ['Latitude', item => degrees(item.port?.lat)],
    ['Longitude', item => degrees(item.port?.lon)],
    ['Time zone', item => item.port?.timeZone],
  ],
};

/** The team's fields come before our own columns, so that on import they win a shared heading. */
export const itemColumns = (
  type: ListType,
  fields: Field[],
  { forecast } = { forecast: type === 'vessel' },
): CsvColumn<ListItem>[] => [
  ...NAMING[type],
  ...fields.map(({ id, name }): CsvColumn<ListItem> => [name, item => item.fields[id]]),
  ...(forecast ? FORECAST : []),
  ...FACTS[type],
];

export const TRACK_COLUMNS: CsvColumn<TrackPoint>[] = [
  ['Time (UTC)', point => utc(point.ts)],
  ['Latitude', point => degrees(point.lat)],
  ['Longitude', point => degrees(point.lon)],
  ['Speed (kn)', point => point.sogKn],
  ['Course (deg)', point => point.cogDeg],
  ['Navigational status', point => navStatusLabel(point.navStatus)],
  ['Draught (m)', point => point.draughtM],
];
