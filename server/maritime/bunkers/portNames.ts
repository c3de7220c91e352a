import { MINOR_RANK, type Port } from '../../../domain/ports/port';
import { foldName } from '../../../domain/text';
import type { PortDirectory } from '../ports/directory';

function portsCalled(ports: PortDirectory, text: string): Port[] {
  const [name, qualifier = ''] = text.split(/[,()]/).map(foldName);
  const named = ports
    .search(text)
    .filter(port => [port.name, ...port.aliasNames].some(known => foldName(known) === name));
  const coded = ports.find(qualifier) ?? (named.length === 0 ? ports.find(text) : undefined);
  if (coded) return [coded];
  // Fuel is not priced at a village that shares a great port's name.
  const trading = named.filter(port => port.rank < MINOR_RANK);
  return trading.length > 0 ? trading : named;
}

/**
 * Finds the ports that a price list means by "SGSIN", "Singapore", "Singapore (SGSIN)" or
 * "Cartagena, Spain". A near miss finds none, since a price at the wrong port is worse.
 */
export function portFinder(ports: PortDirectory): (text: string) => Port[] {
  const known = new Map<string, Port[]>();
  return text => {
    const found = known.get(text) ?? portsCalled(ports, text);
    known.set(text, found);
    return found;
  };
}
