import * as z from 'zod';
import { newRuleSchema, ruleSchema, ruleSwitchSchema } from '../../../../domain/alerts/rules';
import { idParamsSchema } from '../../../../domain/input';
import { pageOf, pageQuerySchema } from '../../../../domain/paging';
import { conflict, notFound } from '../../../core/errors';
import type { Member } from '../../../core/http/access';
import { type Route, route } from '../../../core/http/route';
import { readCursor, toPage } from '../../../core/paging';
import type { Services } from '../../../maritime/services';
import * as queries from './queries';
import { checkRule, describeRule, disabledReasonOf, RULE_CHANGED } from './rules';

export function ruleRoutes(services: Services): Route[] {
  const { db, signals, rooms } = services;
  const oneRule = { access: 'member', params: idParamsSchema, answer: ruleSchema } as const;

  async function requireRule(caller: Member, id: string) {
    const rule = await queries.findRule(db, caller, id);
    if (!rule) throw notFound('Rule');
    return rule;
  }

  const shownRule = async (caller: Member, id: string) =>
    describeRule(services, await requireRule(caller, id));

  async function putInForce({ teamId, userId }: Member, id: string) {
    await signals.send(RULE_CHANGED, id);
    rooms.toUser(userId, 'rule:changed', { teamId, id });
  }

  async function replace(caller: Member, id: string, rule: queries.CheckedRule) {
    await queries.replaceRule(db, id, rule);
    await putInForce(caller, id);
    return shownRule(caller, id);
  }

  return [
    route(
      'GET /alerts',
      {
        summary: 'My alert rules in this team, newest first',
        access: 'member',
        query: pageQuerySchema,
        answer: pageOf(ruleSchema),
      },
      async ({ caller, query }) => {
        const found = await queries.listRules(db, caller, readCursor(query.cursor, z.int()));
        const { items, next } = toPage(found, last => last.position);
        return { items: items.map(rule => describeRule(services, rule)), next };
      },
    ),

    route(
      'POST /alerts',
      {
        summary: 'Create an alert rule. It is in force once this returns',
        access: 'member',
        body: newRuleSchema,
        answer: ruleSchema,
      },
      async ({ caller, body }) => {
        const rule = await checkRule(services, caller.teamId, body);
        const { id } = await queries.insertRule(db, caller, rule);
        await putInForce(caller, id);
        return shownRule(caller, id);
      },
    ),

    route('GET /alerts/:id', { ...oneRule, summary: 'One of my rules' }, ({ caller, params }) =>
      shownRule(caller, params.id),
    ),

    route(
      'PUT /alerts/:id',
      { ...oneRule, summary: 'Replace a rule', body: newRuleSchema },
      async ({ caller, params, body }) => {
        const { id } = await requireRule(caller, params.id);
        return replace(caller, id, await checkRule(services, caller.teamId, body));
      },
    ),

    route(
      'PATCH /alerts/:id',
      { ...oneRule, summary: 'Switch a rule on or off', body: ruleSwitchSchema },
      async ({ caller, params, body: { enabled } }) => {
        const rule = await requireRule(caller, params.id);
        const reason = enabled && disabledReasonOf(services, rule);
        if (reason) throw conflict(`${reason}. Edit the rule to use it again.`);
        return replace(caller, rule.id, { ...rule, enabled });
      },
    ),

    route(
      'DELETE /alerts/:id',
      { summary: 'Delete a rule. Its events stay', access: 'member', params: idParamsSchema },
      async ({ caller, params }) => {
        const { id } = await requireRule(caller, params.id);
        await queries.deleteRule(db, id);
        await putInForce(caller, id);
      },
    ),
  ];
}
