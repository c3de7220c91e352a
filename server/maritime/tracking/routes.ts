import express from 'express';
import { promisify } from 'node:util';
import * as z from 'zod';
import { SECOND } from '../../../domain/time';
import { Refusal } from '../../core/errors';
import { route } from '../../core/http/route';
import type { Feature } from '../../core/services';
import { NmeaReader } from '../ais/reader';
import type { Services } from '../services';
import { Engine } from './engine';
import type { Intake } from './intake';
import { RefusalCounts } from './metrics';
import type { Watcher } from './watcher';

const MAX_PUSH_MB = 32;
const CHUNK_BYTES = 64 * 1024;
const COMMIT_WAIT_MS = 60 * SECOND;

const readBody = promisify(express.raw({ type: () => true, limit: `${MAX_PUSH_MB}mb` }));

const receiptSchema = z.object({
  accepted: z.number().describe('Reports decoded and committed'),
  refused: z.record(z.string(), z.number()).describe('Lines that gave no report, by cause'),
});

async function push(intake: Intake, text: Buffer, receivedAt: number) {
  const refused = new RefusalCounts();
  let accepted = 0;
  const reader = new NmeaReader({
    accept(report) {
      accepted++;
      intake.accept(report);
    },
    refuse(cause) {
      refused.add(cause);
      intake.refuse(cause);
    },
  });
  for (let from = 0; from < text.length; from += CHUNK_BYTES) {
    await intake.room();
    reader.write(text.subarray(from, from + CHUNK_BYTES), receivedAt);
  }
  reader.end(receivedAt);
  await intake.committed();
  return { accepted, refused: Object.fromEntries(refused) };
}

function orGiveUp<Result>(work: Promise<Result>): Promise<Result> {
  const message = 'The reports are not stored yet. It is safe to send them again.';
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Refusal(503, 'unavailable', message)),
      COMMIT_WAIT_MS,
    );
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function trackingFeature(services: Services, watchers: Watcher[]): Feature {
  const engine = new Engine(services, watchers);
  const routes = [
    route(
      'POST /operator/ais',
      {
        summary: `Takes up to ${MAX_PUSH_MB} MB of NMEA sentences as live AIS, and answers once they are stored`,
        access: 'operator',
        takes: 'text/plain',
        answer: receiptSchema,
      },
      async ({ request, response }) => {
        await readBody(request, response);
        return orGiveUp(push(engine.intake, request.body ?? Buffer.alloc(0), services.now()));
      },
    ),
  ];
  return { routes, start: () => engine.start(), stop: () => engine.stop() };
}
