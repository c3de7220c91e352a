import {
  choiceKey,
  type Field,
  type FieldValue,
  fieldTypeSchema,
  MOST_CHOICES,
  newFieldSchema,
  valueSchemaOf,
} from '../../../domain/fields';
import {
  type PreviewQuery,
  type SheetField,
  type SheetPreview,
  SKIP_COLUMN,
} from '../../../domain/sheets';
import { splitChoices } from '../../../domain/vessels/filters';
import { invalid } from '../../core/errors';
import type { Row } from '../../core/tables';
import { sameName } from '../../maritime/vessels/names';
import { requireField } from '../fields/fields';

/** The field that each column fills: the one that the caller chose, or else the one of its name. */
export function planFields(columns: SheetPreview['columns'], known: Field[], query: PreviewQuery) {
  const uses = new Map(splitChoices(query.uses).map(use => use.split(':') as [string, string]));
  const taken = new Set(uses.values());
  const planned = columns.flatMap(({ place, heading }): SheetField | [] => {
    const use = uses.get(String(place));
    if (use === SKIP_COLUMN) return [];
    const type = fieldTypeSchema.safeParse(use).data;
    if (type) return { place, subjectType: query.type, name: heading, type, choices: [] };
    if (use) return { place, ...requireField(known, use) };

    const namesake = known.find(({ id, name }) => !taken.has(id) && sameName(name, heading));
    if (!namesake) return [];
    taken.add(namesake.id);
    return { place, ...namesake };
  });
  const twice = planned.find(({ id }, at) => id && planned.findIndex(one => one.id === id) < at);
  if (twice) throw invalid(`Only one column can fill "${twice.name}"`);
  return planned;
}

type CellReader = (row: Row<string>) => FieldValue | null;

/** A new choice field takes its choices from the column. */
function gatheringChoices({ place, choices }: SheetField): CellReader {
  const byKey = new Map<string, string>();
  return row => {
    const text = row.text(place);
    if (text === null) return null;
    const known = byKey.get(choiceKey(text));
    if (known) return known;
    const { error } = newFieldSchema.shape.choices.safeParse([text]);
    if (error) row.refuse(place, `is not accepted. ${error.issues[0].message}`);
    if (choices.length === MOST_CHOICES) row.refuse(place, `is beyond ${MOST_CHOICES} choices`);
    byKey.set(choiceKey(text), text);
    choices.push(text);
    return text;
  };
}

export function cellReader(field: SheetField): CellReader {
  const { place, type } = field;
  if (type === 'choice' && !field.id) return gatheringChoices(field);
  if (type === 'date') return row => row.day(place);
  const schema = valueSchemaOf(field);
  return row => {
    const given = type === 'number' ? row.number(place) : row.text(place);
    if (given === null) return null;
    const { data, error } = schema.safeParse(given);
    return error ? row.refuse(place, `is not accepted. ${error.issues[0].message}`) : data;
  };
}
