import { formatDay, type Formatter } from '../../../domain/format';

/** Data dated only by its day is stored at midnight UTC, and keeps that day in every zone. */
export const formatUpdate = (updatedAt: string, format: Formatter): string =>
  updatedAt.endsWith('T00:00:00.000Z') ? formatDay(updatedAt) : format.dateTime(updatedAt);
