import {
  choiceKey,
  type Field,
  type FieldChange,
  type FieldSubjectType,
  type FieldValue,
  MOST_FIELDS,
  type NewField,
  valueSchemaOf,
} from '../../../domain/fields';
import { IDENTIFYING_HEADINGS } from '../../../domain/sheets';
import { countOf } from '../../../domain/text';
import type { Transaction } from '../../core/database';
import { conflict, invalid, notFound } from '../../core/errors';
import { sameName } from '../../maritime/vessels/names';
import * as queries from './queries';

export function requireField(fields: Field[], id: string, subjectType?: FieldSubjectType): Field {
  const field = fields.find(known => known.id === id);
  if (!field || (subjectType && field.subjectType !== subjectType)) throw notFound('Field');
  return field;
}

/** Gives a function that turns a given value into the stored one, or refuses it. */
export function valueChecker(field: Field): (value: FieldValue, place?: string) => FieldValue {
  const schema = valueSchemaOf(field);
  return (value, place = field.name) => {
    const checked = schema.safeParse(value);
    if (!checked.success) throw invalid(`${place}: ${checked.error.issues[0].message}`);
    return checked.data;
  };
}

/** A field's name is its heading in spreadsheets, so it must differ from every other as one. */
function checkName({ name, subjectType }: NewField, others: Field[]) {
  const reserved = Object.values(IDENTIFYING_HEADINGS[subjectType]).flat();
  if (reserved.some(heading => sameName(heading, name))) {
    throw conflict(`"${name}" names the ${subjectType} in spreadsheets. Choose another name.`);
  }
  if (others.some(other => other.subjectType === subjectType && sameName(other.name, name))) {
    throw conflict(`There is already a ${subjectType} field called "${name}"`);
  }
}

export async function createField(tx: Transaction, teamId: string, field: NewField) {
  const others = await queries.lockFields(tx, teamId);
  checkName(field, others);
  if (others.filter(other => other.subjectType === field.subjectType).length >= MOST_FIELDS) {
    throw conflict(`A team can have at most ${MOST_FIELDS} ${field.subjectType} fields`);
  }
  const choices = field.type === 'choice' ? field.choices : [];
  return queries.insertField(tx, teamId, { ...field, choices });
}

async function keepChosenValues(tx: Transaction, field: Field, choices: string[]) {
  if (field.type !== 'choice') throw invalid('Only a choice field has choices');
  for (const { choice, count } of await queries.choicesInUse(tx, field.id)) {
    const kept = choices.find(other => choiceKey(other) === choiceKey(choice));
    if (!kept) {
      throw conflict(
        `"${choice}" is chosen for ${countOf(count, field.subjectType)}. Change that before removing it.`,
      );
    }
    if (kept !== choice) await queries.respellChoice(tx, field.id, choice, kept);
  }
}

export async function changeField(
  tx: Transaction,
  teamId: string,
  id: string,
  change: FieldChange,
) {
  const fields = await queries.lockFields(tx, teamId);
  const field = requireField(fields, id);
  const others = fields.filter(other => other !== field);
  checkName({ ...field, name: change.name ?? field.name }, others);
  if (change.choices) await keepChosenValues(tx, field, change.choices);
  return queries.updateField(tx, id, change);
}
