import type { CallArea } from '../../../domain/ports/calls';
import type { Port, PortArea } from '../../../domain/ports/port';
import { type Db, execute, row, rows, type Transaction } from '../../core/database';

export type ImportedPort = Omit<Port, 'timeZone' | 'trades'>;

export interface StoredArea extends PortArea {
  locode: string;
  source: 'imported' | 'learned';
  fileName?: string;
}

export interface StopCell {
  x: number;
  y: number;
  vesselKeys: number[];
}

export const listImportedPorts = (db: Db) =>
  rows<ImportedPort>(
    db,
    `SELECT locode, name, country, lat, lon, rank, parent_locode AS "parentLocode",
       alias_codes AS "aliasCodes", alias_names AS "aliasNames"
     FROM imported_ports ORDER BY locode`,
  );

/** Makes other writers of ports and areas wait until this transaction ends. */
export const lockPorts = (tx: Transaction) =>
  execute(tx, 'LOCK imported_ports, port_areas IN EXCLUSIVE MODE');

export const storeImportedPorts = (db: Db, ports: ImportedPort[]) =>
  execute(
    db,
    `INSERT INTO imported_ports
     SELECT * FROM json_to_recordset($1) AS given (locode text, name text, country text, lat float8,
       lon float8, rank smallint, "parentLocode" text, "aliasCodes" text[], "aliasNames" text[])
     ON CONFLICT (locode) DO UPDATE SET lat = excluded.lat, lon = excluded.lon,
       alias_codes = excluded.alias_codes, alias_names = excluded.alias_names`,
    [JSON.stringify(ports)],
  );

export const listAreas = (db: Db) =>
  rows<StoredArea>(db, 'SELECT locode, kind, source, name, geometry FROM port_areas ORDER BY id');

const GIVEN_AREAS = `jsonb_to_recordset($1) AS given
  (locode text, kind text, source text, name text, "fileName" text, geometry jsonb)`;

const insertAreas = (db: Db, areas: StoredArea[]) =>
  execute(
    db,
    `INSERT INTO port_areas (locode, kind, source, name, file_name, geometry)
     SELECT * FROM ${GIVEN_AREAS}`,
    [JSON.stringify(areas)],
  );

/** Replaces a port's areas of the same shape, or of the same kind from a file of the same name. */
export async function storeImportedAreas(tx: Transaction, areas: StoredArea[]): Promise<void> {
  await execute(
    tx,
    `DELETE FROM port_areas old USING ${GIVEN_AREAS}
     WHERE old.source = 'imported' AND old.locode = given.locode AND (old.geometry = given.geometry
       OR (old.file_name = given."fileName" AND old.kind = given.kind))`,
    [JSON.stringify(areas)],
  );
  await insertAreas(tx, areas);
}

export async function replaceLearnedAreas(tx: Transaction, areas: StoredArea[]): Promise<void> {
  await execute(tx, `DELETE FROM port_areas WHERE source = 'learned'`);
  await insertAreas(tx, areas);
}

export const forgetStops = (db: Db, olderThanDays: number) =>
  execute(db, 'DELETE FROM vessel_stops WHERE stored_on < current_date - $1::int', [olderThanDays]);

export const newestStoppedVessel = async (db: Db) =>
  (await row<{ key: number | null }>(db, 'SELECT max(vessel_key) AS key FROM vessel_stops')).key;

/** The grid cells in which these vessels stopped, each with up to `most` of them. */
export const listStopCells = (
  db: Db,
  wanted: { area: CallArea; cellDegrees: number; vesselKeys: number[]; most: number },
) =>
  rows<StopCell>(
    db,
    `SELECT floor(lon / $2::float8) AS x, floor(lat / $2::float8) AS y,
       (array_agg(DISTINCT vessel_key))[1:$4] AS "vesselKeys"
     FROM vessel_stops WHERE area = $1 AND vessel_key = ANY($3::int[]) GROUP BY x, y`,
    [wanted.area, wanted.cellDegrees, wanted.vesselKeys, wanted.most],
  );
