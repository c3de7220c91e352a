import type { Point } from 'geojson';
import type { LayerKind, Shade } from '../../../domain/layers/kinds';
import { inSeason, type Season } from '../../../domain/layers/season';
import { foldName } from '../../../domain/text';
import { isoTime } from '../../../domain/time';
import type { AreaGeometry } from '../../core/geodata/rings';
import type { WeatherGrid } from './weather/grid';

export interface ZoneState {
  shade: Shade;
  /** What applies, in a sentence or two. */
  status?: string;
}

/** A state that holds from a day on, or in a season of every year, or both. */
export interface Period extends ZoneState {
  from?: string;
  season?: Season;
}

/** An area or incident. Its own state holds on the days that none of its periods does. */
export interface Zone extends ZoneState {
  /** Only zones that keep their identity from one edition to the next have one. */
  id?: string;
  title: string;
  text: string;
  geometry: AreaGeometry | Point;
  /** The first that matches counts. */
  periods?: Period[];
  /** Says which part of the boundary is not the legal line. */
  approximate?: string;
  /** Of a built-in zone: the land that it holds is really part of it. */
  holdsLand?: boolean;
}

export interface LayerData {
  source: string;
  edition: string | null;
  updatedAt: string;
  zones: Zone[];
  grid?: WeatherGrid | null;
  /** What applies wherever no zone does. */
  elsewhere?: Omit<Zone, 'geometry'>;
}

export const dayOf = (time: number): string => isoTime(time).slice(0, 10);

export const stateOn = (zone: Omit<Zone, 'geometry'>, day: string): ZoneState =>
  zone.periods?.find(
    ({ from, season }) => (!from || from <= day) && (!season || inSeason(season, day)),
  ) ?? zone;

export const zoneId = (kind: LayerKind, name: string): string =>
  `${kind}:${foldName(name).toLowerCase().replaceAll(' ', '-').slice(0, 48)}`;
