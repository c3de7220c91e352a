import * as z from 'zod';
import {
  photoSizeSchema,
  storageKeySchema,
  uploadKindSchema,
  uploadSchema,
} from '../../../domain/media';
import { notFound } from '../../core/errors';
import { route } from '../../core/http/route';
import type { Core, Feature } from '../../core/services';
import { sweepMedia } from './attachments';
import { sendUpload } from './download';
import { findUpload } from './queries';
import { storeUpload } from './upload';

const uploadQuery = z.object({
  as: uploadKindSchema
    .optional()
    .describe('"photo" refuses any other file; "document" keeps even a picture byte for byte'),
});

export function mediaFeature(core: Core): Feature {
  const routes = [
    route(
      'POST /media',
      {
        summary: 'Upload a photo or document, as the field "file"',
        access: 'member',
        query: uploadQuery,
        takes: 'multipart/form-data',
        answer: uploadSchema,
      },
      ({ caller, query, request }) => storeUpload(core, caller.teamId, request, query.as),
    ),

    route(
      'GET /media/:key',
      {
        summary: 'Download a photo or document',
        access: 'member',
        params: z.object({ key: storageKeySchema }),
        query: z.object({ size: photoSizeSchema.default('full') }),
        gives: 'application/octet-stream',
      },
      async ({ caller, params, query, response }) => {
        const upload = await findUpload(core.db, caller.teamId, params.key);
        if (!upload) throw notFound('File');
        await sendUpload(response, core.media, upload, query.size);
      },
    ),
  ];
  const sweep = { name: 'sweep_media', schedule: '23 * * * *', run: () => sweepMedia(core) };
  return { routes, jobs: [sweep] };
}
