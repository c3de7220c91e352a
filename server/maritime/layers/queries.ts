import type { LayerKind } from '../../../domain/layers/kinds';
import { type Db, execute, rows } from '../../core/database';
import type { LayerData } from './zone';

export const LAYERS_CHANGED = 'layers';

type StoredLayer = { kind: LayerKind; revision: string } & (LayerData | { zones: null });

/** Every loaded layer. Those at a revision that the caller has come without their content. */
export const listLayers = (db: Db, knownRevisions: string[]) =>
  rows<StoredLayer>(
    db,
    `SELECT kind, revision, source, edition, updated_at AS "updatedAt",
       CASE WHEN revision <> ALL($1) THEN zones END AS zones,
       CASE WHEN revision <> ALL($1) THEN grid END AS grid
     FROM layers`,
    [knownRevisions],
  );

export const saveLayer = (db: Db, kind: LayerKind, data: LayerData) =>
  execute(
    db,
    `INSERT INTO layers (kind, source, edition, updated_at, zones, grid)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (kind) DO UPDATE SET revision = excluded.revision, source = $2, edition = $3,
       updated_at = $4, zones = excluded.zones, grid = excluded.grid`,
    [kind, data.source, data.edition, data.updatedAt, JSON.stringify(data.zones), data.grid],
  );

export const deleteLayer = (db: Db, kind: LayerKind) =>
  execute(db, 'DELETE FROM layers WHERE kind = $1', [kind]);
