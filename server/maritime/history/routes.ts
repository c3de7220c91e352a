import { MAX_TRACK_DAYS, trackSchema } from '../../../domain/vessels/track';
import { vesselParamsSchema } from '../../../domain/vessels/vessel';
import { gzipJson, gzippedJsonRoute } from '../../core/http/gzip';
import type { Feature } from '../../core/services';
import type { Services } from '../services';
import { requireVessel } from '../vessels/describe';
import { tidyHistory } from './archive';
import { readTrackWindow, trackWindowSchema } from './describe';
import { serializeTrack } from './trackJson';

export const TIDY_HISTORY = 'tidy_history';

export function historyFeature(services: Services): Feature {
  const routes = [
    gzippedJsonRoute(
      'GET /vessels/:imo/track',
      {
        summary: `A vessel's positions within a window of up to ${MAX_TRACK_DAYS} days, oldest first`,
        access: 'user',
        params: vesselParamsSchema,
        query: trackWindowSchema,
        answer: trackSchema,
      },
      async ({ params, query }) => {
        const vessel = requireVessel(services.fleet, params.imo);
        const track = await readTrackWindow(services, vessel, query);
        return gzipJson(serializeTrack(track));
      },
    ),
  ];
  const tidy = { name: TIDY_HISTORY, schedule: '40 0 * * *', run: () => tidyHistory(services) };
  return { routes, jobs: [tidy] };
}
