import { type Field, fieldParam } from '../../../domain/fields';
import { foldName } from '../../../domain/text';
import {
  FIELD_PARAM_PREFIX,
  splitChoices,
  type VesselFilter,
} from '../../../domain/vessels/filters';
import type { Db } from '../../core/database';
import { invalid } from '../../core/errors';
import type { TeamFilter } from '../../maritime/vessels/filter';
import { valueChecker } from './fields';
import { listFields, subjectsPassing, type ValueTest } from './queries';

const paramsOf = ({ id }: Field) => [fieldParam(id), fieldParam(id, 'min'), fieldParam(id, 'max')];

function testOf(field: Field, filter: VesselFilter): ValueTest | [] {
  const [text, min, max] = paramsOf(field).map(name => String(filter[name] ?? '').trim());
  if (!text && !min && !max) return [];
  const checked = valueChecker(field);
  const test: ValueTest = { fieldId: field.id };
  if (min) test.min = checked(min);
  if (max) test.max = checked(max);
  if (field.type === 'text' && foldName(text)) test.holding = foldName(text);
  else if (text) {
    test.oneOf = (field.type === 'choice' ? splitChoices(text) : [text]).map(one => checked(one));
  }
  return test;
}

/** Reads the caller's team alone, afresh each time: nothing private is cached. */
export const filterByFields =
  (db: Db): TeamFilter =>
  async (teamId, filter) => {
    const given = Object.keys(filter).filter(name => name.startsWith(FIELD_PARAM_PREFIX));
    if (given.length === 0) return undefined;
    const fields = teamId ? await listFields(db, teamId, 'vessel') : [];
    const known = fields.flatMap(paramsOf);
    if (given.some(name => !known.includes(name))) {
      throw invalid('A filter names a field that this team does not have', 'unknown_field');
    }

    let passing: string[] | undefined;
    for (const test of fields.flatMap(field => testOf(field, filter))) {
      const earlier = passing && new Set(passing);
      passing = (await subjectsPassing(db, test)).filter(id => !earlier || earlier.has(id));
    }
    return passing;
  };
