import { countryName } from '../../../domain/ports/countries';
import type { Port } from '../../../domain/ports/port';
import type { Candidate } from '../../../domain/sheets';
import { countOf } from '../../../domain/text';
import type { Services } from '../../maritime/services';
import { parseFlag } from '../../maritime/vessels/flags';
import { nameKey } from '../../maritime/vessels/names';
import { doubtful, type Match, matched, MOST_CANDIDATES, type Naming, rationed } from './entries';

const candidateOf = ({ locode, name, country }: Port): Candidate => ({
  id: locode,
  name,
  caption: `${locode} · ${countryName(country)}`,
});

const among = (ports: Port[], reason: string) =>
  doubtful(ports.slice(0, MOST_CANDIDATES).map(candidateOf), reason);

function byEveryName(ports: readonly Port[]) {
  const named = new Map<string, Port[]>();
  for (const port of ports) {
    for (const key of new Set([port.name, ...port.aliasNames].map(nameKey))) {
      named.set(key, [...(named.get(key) ?? []), port]);
    }
  }
  return named;
}

export function portMatcher({ ports }: Services) {
  const named = byEveryName(ports.all());
  const similarTo = rationed(name => ports.search(name));

  return ({ locode, name, country }: Naming): Match => {
    const coded = locode && ports.find(locode);
    if (coded) return matched(candidateOf(coded));
    if (!name) return among([], locode ? 'No port has this code' : 'The row has no code or name');

    const inCountry = country && parseFlag(country);
    const found = (named.get(nameKey(name)) ?? [ports.find(name) ?? []].flat()).filter(
      port => !inCountry || port.country === inCountry,
    );
    if (found.length === 0) return among(similarTo(name), 'No port has this name');
    if (found.length > 1) return among(found, `${countOf(found.length, 'port')} have this name`);
    return locode ? among(found, 'No port has this code') : matched(candidateOf(found[0]));
  };
}
