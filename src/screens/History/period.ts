import * as z from 'zod';
import type { Formatter } from '../../../domain/format';
import { DAY, HOUR, isoTime, MINUTE } from '../../../domain/time';
import { MAX_TRACK_DAYS } from '../../../domain/vessels/track';

export const RECENT_DAYS = [1, 7, MAX_TRACK_DAYS];
const USUAL_DAYS = 7;

export interface Period {
  from: number;
  to: number;
  /** Set when the period is the last so many days. */
  days?: number;
}

type PeriodParams = Partial<Record<keyof Period, string>>;

export const periodToParams = ({ from, to, days }: Period): PeriodParams =>
  days
    ? { days: String(days), from: undefined, to: undefined }
    : { days: undefined, from: isoTime(from), to: isoTime(to) };

function daysUpTo(time: number, days: number): Period {
  const to = (Math.floor(time / MINUTE) + 1) * MINUTE;
  return { from: to - days * DAY, to };
}

export const recentDays = (days: number, now: number): Period => ({ ...daysUpTo(now, days), days });

export const weekUpTo = (time: string): Period => daysUpTo(Date.parse(time), USUAL_DAYS);

/** What the address asks for. Otherwise the last week, or the last week in which she was heard. */
export function periodOf(params: PeriodParams, lastHeard: string | undefined, now: number): Period {
  const [from, to] = [params.from, params.to].map(text => Date.parse(text ?? ''));
  if (from < to) return { from, to };
  if (RECENT_DAYS.includes(Number(params.days))) return recentDays(Number(params.days), now);
  const usual = recentDays(USUAL_DAYS, now);
  return lastHeard && Date.parse(lastHeard) < usual.from ? weekUpTo(lastHeard) : usual;
}

/** Reads two date fields. Thirty local days are an hour longer when the clocks go back. */
export function periodFormSchema({ fromField }: Formatter) {
  const moment = z.string().transform(fromField).pipe(z.number('Choose a date and a time'));
  return z
    .object({ from: moment, to: moment })
    .refine(({ from, to }) => from < to, { path: ['to'], error: 'The end must be after the start' })
    .refine(({ from, to }) => to - from <= MAX_TRACK_DAYS * DAY + HOUR, {
      path: ['to'],
      error: `Choose at most ${MAX_TRACK_DAYS} days`,
    });
}
