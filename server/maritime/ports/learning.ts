import type { Db } from '../../core/database';
import { queueJob } from '../../core/jobs';

const LEARN_AREAS = 'learn_port_areas';

/** Has a server learn port areas from the stored stops, as soon as one is running. */
export const queueAreaLearning = (db: Db): Promise<void> => queueJob(db, LEARN_AREAS);
