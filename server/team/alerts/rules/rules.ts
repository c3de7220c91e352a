import { type AlertRule, ANY_PORT, type NewRule } from '../../../../domain/alerts/rules';
import { invalid } from '../../../core/errors';
import type { Services } from '../../../maritime/services';
import { requireList } from '../../lists/lists';
import { findPublicRegion, requireRegion } from '../../regions/regions';
import { findPublicSubject, requireSubject } from '../../subjects';
import type { CheckedRule, StoredRule } from './queries';

/** The signal sent, with its id, when a rule has changed. */
export const RULE_CHANGED = 'rule';

async function checkSubject(services: Services, teamId: string, rule: NewRule): Promise<string> {
  if (rule.subjectType === 'vessel')
    return (await requireSubject(services, teamId, rule)).subjectId;
  const list = await requireList(services.db, teamId, rule.subjectId);
  if (list.type !== 'vessel') throw invalid('A rule follows a list of vessels, not of ports');
  return list.id;
}

async function checkTarget(services: Services, teamId: string, { targetType, target }: NewRule) {
  if (typeof target !== 'string') return { target, regionId: null };
  if (targetType === 'region') {
    const { id, source } = await requireRegion(services, teamId, target);
    return { target: id, regionId: source === 'team' ? id : null };
  }
  const locode = target === ANY_PORT ? ANY_PORT : services.ports.find(target)?.locode;
  if (!locode) throw invalid(`No port is known as "${target}"`, 'unknown_port');
  return { target: locode, regionId: null };
}

/** Refuses a subject or target that the team does not have, and gives the ids that are stored. */
export const checkRule = async (
  services: Services,
  teamId: string,
  rule: NewRule,
): Promise<CheckedRule> => ({
  ...rule,
  subjectId: await checkSubject(services, teamId, rule),
  ...(await checkTarget(services, teamId, rule)),
});

/** The region that a rule names by its id. */
export const namedRegion = ({ layers }: Pick<Services, 'layers'>, rule: StoredRule) =>
  rule.targetType === 'region' && typeof rule.target === 'string'
    ? (rule.region ?? findPublicRegion(layers, rule.target) ?? null)
    : undefined;

export function disabledReasonOf(services: Services, rule: StoredRule): string | null {
  if (rule.listDeleted) return 'Its list was deleted';
  if (rule.regionDeleted) return 'Its region was deleted';
  return namedRegion(services, rule) === null ? 'Its area is no longer in the layer' : null;
}

function targetNameOf(services: Services, rule: StoredRule): string | null {
  const { target, targetType } = rule;
  if (typeof target !== 'string' || target === ANY_PORT) return null;
  const named = targetType === 'region' ? namedRegion(services, rule) : services.ports.find(target);
  return named?.name ?? target;
}

export function describeRule(services: Services, rule: StoredRule): AlertRule {
  const { position, revision, listName, listDeleted, region, regionId, regionDeleted, ...shown } =
    rule;
  const disabledReason = disabledReasonOf(services, rule);
  return {
    ...shown,
    subjectName: listName ?? findPublicSubject(services, rule)?.subjectName ?? rule.subjectId,
    targetName: targetNameOf(services, rule),
    enabled: rule.enabled && !disabledReason,
    disabledReason,
  };
}
