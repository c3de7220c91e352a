import { formatDay } from '../../../../domain/format';
import type { LayerKind, Shade } from '../../../../domain/layers/kinds';
import { formatSeason, type Season } from '../../../../domain/layers/season';
import { countOf, formatNumber } from '../../../../domain/text';
import { DAY } from '../../../../domain/time';
import type { GeoFeature } from '../../../core/geodata/readFeatures';
import { BadRow } from '../../../core/tables';
import { dayOf } from '../zone';
import { readIce } from './ice';
import { ruleOf, sentences, textOf, timeOf } from './properties';
import type { ZoneReader } from './zoneReader';

const NO_RULE = 'The source gives no rule for this area.';
const MONTH_AND_DAY = /^(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const INCIDENT_DATE = ['dateofocc', 'date', 'occurredat', 'incident_date', 'datetime', 'time'];

const FARM_STATES: [RegExp, Shade<'windfarm'>][] = [
  [/dismantl|decommission|cancel/i, 'removed'],
  [/plan|approv|consent|propos|pre.?construction|develop/i, 'planned'],
  [/construction/i, 'building'],
  [/production|operat|^active|commissioned|test site/i, 'active'],
];

function seasonOf(feature: GeoFeature): Season | undefined {
  const text = textOf(feature, 'season');
  if (!text) return undefined;
  const [from, to] = text.split('/');
  if (MONTH_AND_DAY.test(from) && MONTH_AND_DAY.test(to)) return [from, to];
  throw new BadRow('the season must look like 12-10/05-25', text);
}

const markOf = (feature: GeoFeature): Shade<'loadline'> =>
  (['winter', 'summer', 'tropical'] as const).find(
    mark => mark === textOf(feature, 'mark')?.toLowerCase(),
  ) ?? 'unknown';

/** An area of a layer that replaces a built-in one. It may start on a day, or have a season. */
const readRule =
  (title: string, inForce: (feature: GeoFeature) => Shade, otherwise: Shade): ZoneReader =>
  ({ spelling }) =>
  feature => {
    const zone = { title, text: ruleOf(feature) ?? NO_RULE, shade: inForce(feature) };
    const startsAt = timeOf(feature, ['appliesfrom', 'from'], spelling);
    const from = startsAt === undefined ? undefined : dayOf(startsAt);
    const season = seasonOf(feature);
    if (!from && !season) return zone;
    const when = sentences(
      season && `from ${formatSeason(season)}`,
      from && `as of ${formatDay(from)}`,
    );
    const periods = [{ from, season, shade: zone.shade, status: `Applies ${when}.` }];
    return { ...zone, shade: otherwise, status: `Not in force today; applies ${when}.`, periods };
  };

const readLimit = (title: string) => readRule(title, () => 'active', 'dormant');

const readPlain =
  (title: string, text: string): ZoneReader =>
  () =>
  feature => ({ title, shade: 'active', text: ruleOf(feature) ?? text });

const readWindFarm: ZoneReader = () => feature => {
  const state = textOf(feature, 'status');
  const turbines = Number(textOf(feature, 'n_turbines', 'turbines'));
  const megawatts = Number(textOf(feature, 'power_mw', 'capacity_mw'));
  const facts = [
    textOf(feature, 'country'),
    state,
    turbines > 0 && countOf(turbines, 'turbine'),
    megawatts > 0 && `${formatNumber(megawatts, 1)} MW`,
  ];
  const shade = FARM_STATES.find(([words]) => words.test(state ?? ''))?.[1] ?? 'unknown';
  const advice =
    shade === 'planned' || shade === 'removed'
      ? 'Check notices to mariners for work and obstructions on the site.'
      : 'The coastal state may set safety zones of up to 500 m round each structure, or close the farm to shipping. Check notices to mariners.';
  return {
    title: 'Wind farm',
    shade,
    status: facts.filter(Boolean).join(' · '),
    text: [ruleOf(feature), advice].filter(Boolean).join('\n'),
  };
};

const readIncident: ZoneReader =
  ({ spelling }) =>
  feature => {
    const time = timeOf(feature, INCIDENT_DATE, spelling);
    const victim = textOf(feature, 'victim_d', 'victim', 'victim_l_d', 'vessel_type');
    const incident = {
      title: textOf(feature, 'hostilit_d', 'hostility', 'attack_type', 'type') ?? 'Piracy incident',
      text: [
        sentences(
          time !== undefined && `${formatDay(dayOf(time))}.`,
          victim && `Victim: ${victim}.`,
        ),
        ruleOf(feature) ?? 'The source gives no account.',
      ]
        .filter(Boolean)
        .join('\n'),
    };
    if (time === undefined) return { ...incident, shade: 'unknown' };
    const aged = (days: number, shade: Shade) => ({ from: dayOf(time + days * DAY), shade });
    return { ...incident, time, shade: 'month', periods: [aged(366, 'older'), aged(31, 'year')] };
  };

export const READERS: Record<LayerKind, ZoneReader> = {
  eca: readLimit('Emission control area'),
  war: readLimit('War risk area'),
  inl: readLimit('INL area'),
  polar: readLimit('Polar Code area'),
  loadline: readRule('Load line zone', markOf, 'summer'),
  eez: readPlain(
    'Exclusive economic zone',
    'The coastal state controls fishing, the seabed, installations and research here, and may enforce pollution rules. Other ships are free to pass.',
  ),
  windfarm: readWindFarm,
  ice: readIce,
  piracy: readIncident,
  weather: readPlain('Weather notice', 'The source gives no text for this area.'),
};
