import type { Field } from '../../../domain/fields';
import type { List } from '../../../domain/lists';
import type { SheetImport } from '../../../domain/sheets';
import type { Transaction } from '../../core/database';
import { forbidden, invalid } from '../../core/errors';
import type { Member } from '../../core/http/access';
import type { Services } from '../../maritime/services';
import { createField, requireField, valueChecker } from '../fields/fields';
import { type Entry, lockFields, storeValues } from '../fields/queries';
import { requireList, storedItemIds } from '../lists/lists';
import { addItems, insertList } from '../lists/queries';

async function fieldsToFill(tx: Transaction, caller: Member, list: List, sheet: SheetImport) {
  const known = await lockFields(tx, caller.teamId);
  const fields: Field[] = [];
  for (const field of sheet.fields) {
    if ('id' in field) fields.push(requireField(known, field.id, list.type));
    else if (caller.role !== 'admin') throw forbidden('Only a team admin can add fields');
    else fields.push(await createField(tx, caller.teamId, { ...field, subjectType: list.type }));
  }
  return fields;
}

function entriesOf(field: Field, column: number, { rows }: SheetImport, ids: string[]): Entry[] {
  const checked = valueChecker(field);
  const entries = new Map<string, Entry>();
  rows.forEach(({ values, row }, at) => {
    const given = values[column] ?? '';
    if (given === '') return;
    const place = `Row ${row ?? at + 1}, ${field.name}`;
    const entry = { fieldId: field.id, subjectId: ids[at], value: checked(given, place) };
    if ((entries.get(entry.subjectId) ?? entry).value !== entry.value) {
      throw invalid(`${place}: an earlier row gives the same ${field.subjectType} another value`);
    }
    entries.set(entry.subjectId, entry);
  });
  return [...entries.values()];
}

/** Saves the list, any new fields and every value, or refuses them all. */
export async function saveSheet(
  services: Services,
  tx: Transaction,
  caller: Member,
  sheet: SheetImport,
): Promise<List> {
  const list =
    'id' in sheet.list
      ? await requireList(tx, caller.teamId, sheet.list.id)
      : await insertList(tx, caller, sheet.list);
  const given = sheet.rows.map(row => row.subjectId);
  const ids = storedItemIds(services, list.type, given);
  const fields = await fieldsToFill(tx, caller, list, sheet);
  await addItems(tx, list.id, ids);
  for (const [column, field] of fields.entries()) {
    await storeValues(tx, caller, entriesOf(field, column, sheet, ids));
  }
  return requireList(tx, caller.teamId, list.id);
}
