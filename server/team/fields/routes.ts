import * as z from 'zod';
import {
  fieldChangeSchema,
  fieldSchema,
  fieldSubjectSchema,
  fieldValuesSchema,
  newFieldSchema,
  type ValuesChange,
  valuesChangeSchema,
} from '../../../domain/fields';
import { idParamsSchema } from '../../../domain/input';
import { pageOf } from '../../../domain/paging';
import { inTransaction, type Transaction } from '../../core/database';
import type { Member } from '../../core/http/access';
import { route } from '../../core/http/route';
import { wholePage } from '../../core/paging';
import type { Feature } from '../../core/services';
import type { Services } from '../../maritime/services';
import { requireSubject } from '../subjects';
import { changeField, createField, requireField, valueChecker } from './fields';
import * as queries from './queries';

const valuesAnswer = z.object({ values: fieldValuesSchema });

async function fill(tx: Transaction, caller: Member, change: ValuesChange) {
  const { subjectType, subjectId, values } = change;
  const fields = await queries.lockFields(tx, caller.teamId);
  const entries: queries.Entry[] = [];
  const cleared: string[] = [];
  for (const [fieldId, value] of Object.entries(values)) {
    const checked = valueChecker(requireField(fields, fieldId, subjectType));
    if (value === null || String(value).trim() === '') cleared.push(fieldId);
    else entries.push({ fieldId, subjectId, value: checked(value) });
  }
  await queries.clearValues(tx, caller.teamId, subjectId, cleared);
  await queries.storeValues(tx, caller, entries);
}

export function fieldsFeature(services: Services): Feature {
  const { db, rooms } = services;

  async function changing<Result>({ teamId }: Member, work: (tx: Transaction) => Promise<Result>) {
    const result = await inTransaction(db, work);
    rooms.toTeam(teamId, 'field:changed', {});
    return result;
  }

  async function valuesFor({ teamId }: Member, subjectId: string) {
    return { values: (await queries.valuesOf(db, teamId, [subjectId])).get(subjectId) ?? {} };
  }

  const routes = [
    route(
      'GET /fields',
      { summary: "The team's own fields", access: 'member', answer: pageOf(fieldSchema) },
      async ({ caller }) => wholePage(await queries.listFields(db, caller.teamId)),
    ),

    route(
      'POST /fields',
      { summary: 'Define a field', access: 'admin', body: newFieldSchema, answer: fieldSchema },
      ({ caller, body }) => changing(caller, tx => createField(tx, caller.teamId, body)),
    ),

    route(
      'PATCH /fields/:id',
      {
        summary: 'Rename a field or change its choices',
        access: 'admin',
        params: idParamsSchema,
        body: fieldChangeSchema,
        answer: fieldSchema,
      },
      ({ caller, params, body }) =>
        changing(caller, tx => changeField(tx, caller.teamId, params.id, body)),
    ),

    route(
      'DELETE /fields/:id',
      { summary: 'Delete a field and all its values', access: 'admin', params: idParamsSchema },
      ({ caller, params }) =>
        changing(caller, async tx => {
          const { id } = requireField(await queries.lockFields(tx, caller.teamId), params.id);
          await queries.deleteField(tx, caller.teamId, id);
        }),
    ),

    route(
      'GET /field-values',
      {
        summary: "The team's values for a vessel or port",
        access: 'member',
        query: fieldSubjectSchema,
        answer: valuesAnswer,
      },
      async ({ caller, query }) =>
        valuesFor(caller, (await requireSubject(services, caller.teamId, query)).subjectId),
    ),

    route(
      'PATCH /field-values',
      {
        summary: 'Fill in or clear some fields of a vessel or port',
        access: 'member',
        body: valuesChangeSchema,
        answer: valuesAnswer,
      },
      async ({ caller, body }) => {
        const { subjectId } = await requireSubject(services, caller.teamId, body);
        await changing(caller, tx => fill(tx, caller, { ...body, subjectId }));
        return valuesFor(caller, subjectId);
      },
    ),
  ];
  return { routes };
}
