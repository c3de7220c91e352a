import { type Logger, pino } from 'pino';
import type { StorageSettings } from './settings';

export type Log = Logger;

export const createLog = ({ LOG_LEVEL }: Pick<StorageSettings, 'LOG_LEVEL'>): Log =>
  pino({
    level: LOG_LEVEL,
    timestamp: pino.stdTimeFunctions.isoTime,
    // pg hangs its whole client, password included, on a pool error.
    redact: { paths: ['err.client'], remove: true },
  });
