import express, { type Request, type Response } from 'express';
import { promisify } from 'node:util';
import { listSchema } from '../../../domain/lists';
import {
  previewQuerySchema,
  SHEET_LIMIT_MB,
  sheetImportSchema,
  sheetPreviewSchema,
} from '../../../domain/sheets';
import { inTransaction } from '../../core/database';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { announceList } from '../lists/lists';
import { exportRoutes } from './exportRoutes';
import { previewSheet } from './preview';
import { saveSheet } from './save';

const parseRawBody = promisify(express.raw({ type: () => true, limit: `${SHEET_LIMIT_MB}mb` }));

async function bytesOf(request: Request, response: Response): Promise<Buffer> {
  await parseRawBody(request, response);
  return request.body ?? Buffer.alloc(0);
}

export function sheetsFeature(services: Services): Feature {
  const routes = [
    route(
      'POST /sheets/preview',
      {
        summary: 'Match the rows of a CSV file, an XLSX file or pasted text. Nothing is saved',
        access: 'member',
        query: previewQuerySchema,
        takes: 'application/octet-stream',
        answer: sheetPreviewSchema,
      },
      async ({ caller, query, request, response }) =>
        previewSheet(services, caller.teamId, await bytesOf(request, response), query),
    ),

    route(
      'POST /sheets/import',
      {
        summary: 'Add previewed rows to a new or existing list, and fill their fields',
        access: 'member',
        body: sheetImportSchema,
        bodyLimitMb: 4 * SHEET_LIMIT_MB,
        answer: listSchema,
      },
      async ({ caller, body }) => {
        const list = await inTransaction(services.db, tx => saveSheet(services, tx, caller, body));
        await announceList(services, list);
        services.rooms.toTeam(caller.teamId, 'field:changed', {});
        return list;
      },
    ),
  ];
  return { routes: [...routes, ...exportRoutes(services)] };
}
