import tzLookup from '@photostructure/tz-lookup';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { LatLon } from '../../../domain/geo';
import { MINOR_RANK, type Port, tradeSchema } from '../../../domain/ports/port';
import { isLocode } from './codes';

const SEA_PORTS = 'node_modules/sea-ports/lib/ports.json';
const AFTER_THE_NAME = /,.*| \(.*/;

/** A further centre of a port that sprawls far from its listed point. */
export interface Centre extends LatLon {
  locode: string;
  name: string;
  radiusNm: number;
  kind: 'anchorage' | 'mixed';
}

interface SeaPort {
  name: string;
  coordinates?: [lon: number, lat: number];
}

function readTable(name: string): Record<string, string>[] {
  const text = readFileSync(`server/maritime/ports/data/${name}.csv`, 'utf8');
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    delimiter: ',',
    comments: '#',
    skipEmptyLines: true,
  }).data;
}

/** A port of which little more is known than where it is. */
export const minorPort = (locode: string, name: string, { lat, lon }: LatLon): Port => ({
  locode,
  name,
  country: locode.slice(0, 2),
  lat,
  lon,
  timeZone: tzLookup(lat, lon),
  aliasCodes: [],
  aliasNames: [],
  parentLocode: null,
  rank: MINOR_RANK,
  trades: [],
});

function ownPorts(): Port[] {
  return readTable('ports').map(({ locode, name, lat, lon, rank, trades, aliases, parent }) => {
    const others = aliases ? aliases.split('|') : [];
    return {
      ...minorPort(locode, name, { lat: Number(lat), lon: Number(lon) }),
      aliasCodes: others.filter(isLocode),
      aliasNames: others.filter(alias => !isLocode(alias)),
      parentLocode: parent || null,
      rank: Number(rank),
      trades: tradeSchema.options.filter(trade => trades.includes(trade[0])),
    };
  });
}

/** The entries of `sea-ports` that our own list neither replaces nor rules out. */
function packagedPorts(own: Port[]): Port[] {
  const entries: Record<string, SeaPort> = JSON.parse(readFileSync(SEA_PORTS, 'utf8'));
  const leftOut = new Set([
    ...own.flatMap(port => [port.locode, ...port.aliasCodes]),
    ...readTable('left-out').flatMap(({ locodes }) => locodes.split(' ')),
  ]);
  return Object.entries(entries).flatMap(([locode, { name, coordinates }]) =>
    coordinates && !leftOut.has(locode)
      ? minorPort(locode, name.replace(AFTER_THE_NAME, ''), {
          lat: coordinates[1],
          lon: coordinates[0],
        })
      : [],
  );
}

let loaded: { ports: Port[]; centres: Centre[] } | undefined;

/** The ports that ship with the server. */
export function builtIn() {
  if (loaded) return loaded;
  const own = ownPorts();
  const centres = readTable('centres').map(({ locode, name, lat, lon, radius, kind }): Centre => ({
    locode,
    name,
    lat: Number(lat),
    lon: Number(lon),
    radiusNm: Number(radius),
    kind: kind === 'anchorage' ? kind : 'mixed',
  }));
  return (loaded = { ports: [...own, ...packagedPorts(own)], centres });
}
