import dayjs from 'dayjs';

/** The first and last day, both included, as "MM-DD". It may run over New Year. */
export type Season = [from: string, to: string];

export function inSeason([from, to]: Season, day: string): boolean {
  const date = day.slice(5, 10);
  return from <= to ? from <= date && date <= to : from <= date || date <= to;
}

const nameDate = (date: string) =>
  date === '02-29' ? 'the end of February' : dayjs(`2000-${date}`).format('D MMMM');

/** "16 October to 15 April". */
export const formatSeason = ([from, to]: Season): string => `${nameDate(from)} to ${nameDate(to)}`;
