import type { Port, PortArea } from '../../../domain/ports/port';
import { type Db, rows } from '../../core/database';

export type ImportedPort = Omit<Port, 'timeZone' | 'trades'>;

export interface StoredArea extends PortArea {
  locode: string;
  source: 'imported' | 'learned';
}

export const listImportedPorts = (db: Db) =>
  rows<ImportedPort>(
    db,
    `SELECT locode, name, country, lat, lon, rank, parent_locode AS "parentLocode",
       alias_codes AS "aliasCodes", alias_names AS "aliasNames"
     FROM imported_ports ORDER BY locode`,
  );

export const listAreas = (db: Db) =>
  rows<StoredArea>(db, 'SELECT locode, kind, source, name, geometry FROM port_areas ORDER BY id');
