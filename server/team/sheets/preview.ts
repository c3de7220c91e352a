import {
  type PreviewQuery,
  type PreviewRow,
  SHEET_LIMIT_MB,
  type SheetPreview,
  type SheetProblem,
} from '../../../domain/sheets';
import { invalid } from '../../core/errors';
import { AmbiguityError } from '../../core/tables/spelling';
import { mapInSlices } from '../../core/timeSlices';
import type { Services } from '../../maritime/services';
import { listFields } from '../fields/queries';
import type { Entry, Match, Naming } from './entries';
import { portMatcher } from './matchPorts';
import { vesselMatcher } from './matchVessels';
import { readSheet, type SheetContent } from './readSheet';

const MOST_UNPACKED_BYTES = 5 * SHEET_LIMIT_MB * 2 ** 20;
const MATCHERS = { vessel: vesselMatcher, port: portMatcher };

const matchAll = (entries: Entry[], match: (naming: Naming) => Match): Promise<PreviewRow[]> =>
  mapInSlices(entries, ({ row, naming, values }) => {
    const text = Object.values(naming).filter(Boolean).join(' · ');
    return { row, text, ...match(naming), values };
  });

/** Where two rows give one subject different values, the later cell is a problem and is emptied. */
function takeContradictions(rows: PreviewRow[], { fields, columns }: SheetContent): SheetProblem[] {
  return fields.flatMap(({ place }, at) => {
    const column = columns.find(one => one.place === place)?.heading ?? null;
    const firstGiven = new Map<string, PreviewRow>();
    return rows.flatMap(entry => {
      const { row, status, candidates, values } = entry;
      if (status !== 'matched' || values[at] === null) return [];
      const first = firstGiven.get(candidates[0].id) ?? entry;
      firstGiven.set(candidates[0].id, first);
      if (first.values[at] === values[at]) return [];
      const message = `"${values[at]}" differs from row ${first.row}, which is also ${candidates[0].name}`;
      values[at] = null;
      return { row, column, message };
    });
  });
}

const askWhichWay = (error: unknown) =>
  Promise.reject(
    error instanceof AmbiguityError ? invalid(error.problem, `ambiguous_${error.about}`) : error,
  );

export async function previewSheet(
  services: Services,
  teamId: string,
  data: Buffer,
  query: PreviewQuery,
): Promise<SheetPreview> {
  const source = { name: query.fileName, data, maxBytes: MOST_UNPACKED_BYTES };
  const known = await listFields(services.db, teamId, query.type);
  const content = await readSheet(source, known, query).catch(askWhichWay);
  const { entries, problems, ...rest } = content;
  const namings = entries.map(entry => entry.naming);
  const rows = await matchAll(entries, MATCHERS[query.type](services, namings));
  const allProblems = [...problems, ...takeContradictions(rows, content)];
  return { ...rest, rows, problems: allProblems.sort((a, b) => a.row - b.row) };
}
