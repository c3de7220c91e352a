import { HOUR } from '../../../../domain/time';
import type { Services } from '../../../maritime/services';
import type { Recorder } from '../matching/journal';
import type { StoredRule } from '../rules/queries';
import { namedRegion } from '../rules/rules';
import { anchorWaitMatcher, callMatcher } from './calls';
import type { Matcher } from './matcher';
import { PortTarget } from './portTarget';
import { lineMatcher, regionMatcher } from './shapes';
import { destinationMatcher, etaSlipMatcher, silenceMatcher } from './voyage';

export function compileRule(services: Services, rule: StoredRule, recorder: Recorder): Matcher {
  const { target } = rule;
  if (typeof target !== 'string') {
    return target.type === 'LineString'
      ? lineMatcher(recorder, target)
      : regionMatcher(recorder, 'the drawn area', target);
  }
  if (rule.targetType === 'region') {
    const region = namedRegion(services, rule);
    return region ? regionMatcher(recorder, region.name, region.geometry) : {};
  }

  const port = new PortTarget(services.ports, target);
  const ms = (rule.hours ?? 0) * HOUR;
  switch (rule.trigger) {
    case 'destSet':
      return destinationMatcher(recorder, port);
    case 'etaSlip':
      return etaSlipMatcher(recorder, port, ms);
    case 'anchorWait':
      return anchorWaitMatcher(recorder, port, ms);
    case 'silent':
      return silenceMatcher(recorder, ms);
    default:
      return callMatcher(recorder, port);
  }
}
