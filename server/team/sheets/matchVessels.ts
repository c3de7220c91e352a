import { countryName } from '../../../domain/ports/countries';
import type { Candidate } from '../../../domain/sheets';
import { countOf, foldName } from '../../../domain/text';
import { isValidImo, parseIdentifier } from '../../../domain/vessels/identifiers';
import { segmentLabel } from '../../../domain/vessels/segments';
import { vesselNumber, vesselTitle } from '../../../domain/vessels/vessel';
import type { Services } from '../../maritime/services';
import type { LiveVessel } from '../../maritime/tracking/liveVessel';
import { closeUp, withoutShipPrefix } from '../../maritime/vessels/names';
import { searchNames } from '../../maritime/vessels/nameSearch';
import { identifiedBy } from '../../maritime/vessels/select';
import type { VesselIndex } from '../../maritime/vessels/vesselIndex';
import { doubtful, type Match, matched, MOST_CANDIDATES, type Naming, rationed } from './entries';

function candidateOf({ id, imo, mmsi, particulars }: LiveVessel): Candidate {
  const { name, flag, yearBuilt } = particulars;
  const facts = [
    vesselNumber({ imo, mmsi }),
    segmentLabel(particulars),
    flag && countryName(flag),
    yearBuilt && `built ${yearBuilt}`,
  ];
  return { id, name: vesselTitle({ name, imo, mmsi }), caption: facts.filter(Boolean).join(' · ') };
}

const among = (vessels: LiveVessel[], reason: string) =>
  doubtful(vessels.slice(0, MOST_CANDIDATES).map(candidateOf), reason);

function spellingsOf(name: string): string[] {
  const folded = foldName(name);
  return [folded, withoutShipPrefix(folded)].map(closeUp);
}

/** Finds who bears or bore each of the sheet's names, in one pass over the fleet. */
function bearersOf({ names, otherNames, vessels }: VesselIndex, wanted: string[]) {
  const keys = new Set(wanted.flatMap(spellingsOf));
  const bearers = new Map<string, LiveVessel[]>();
  for (let slot = 0; slot < names.length && keys.size > 0; slot++) {
    for (const key of [names[slot], ...otherNames[slot]].map(closeUp)) {
      if (key === '' || !keys.has(key)) continue;
      const known = bearers.get(key) ?? [];
      if (known.at(-1) !== vessels[slot]) known.push(vessels[slot]);
      bearers.set(key, known);
    }
  }
  return (name: string) => {
    const [whole, bare] = spellingsOf(name);
    return bearers.get(whole) ?? bearers.get(bare) ?? [];
  };
}

/** A number settles a row, unless the name beside it is another ship's. A name must be exact. */
export function vesselMatcher({ fleet, vesselIndex }: Services, namings: Naming[]) {
  const bearing = bearersOf(
    vesselIndex,
    namings.flatMap(({ name }) => name ?? []),
  );
  const similarTo = rationed(name => {
    const { slots, ranks } = searchNames(vesselIndex, name);
    return slots.sort((a, b) => ranks[a] - ranks[b]).map(slot => vesselIndex.vessels[slot]);
  });

  function byName(name: string): Match {
    const found = bearing(name);
    if (found.length === 1) return matched(candidateOf(found[0]));
    if (found.length === 0) return among(similarTo(name), 'No vessel has exactly this name');
    return among(found, `${countOf(found.length, 'vessel')} have or had this name`);
  }

  return ({ imo, mmsi, name }: Naming): Match => {
    const [identifier, second] = [imo, mmsi, name].flatMap(
      text => (text && parseIdentifier(text)) || [],
    );
    const namesakes = name ? bearing(name) : [];
    if (!identifier) {
      if (/[1-9]/.test(imo ?? '')) return among(namesakes, 'An IMO number has seven digits');
      return name ? byName(name) : among([], 'The row has no IMO, MMSI or name');
    }

    const vessel = identifiedBy(fleet, identifier);
    if (vessel) {
      const unnamed = vessel.particulars.name === null;
      if (unnamed || namesakes.length === 0 || namesakes.includes(vessel)) {
        return matched(candidateOf(vessel));
      }
      return among([vessel, ...namesakes], 'The number and the name belong to different vessels');
    }

    const others = [...new Set([(second && identifiedBy(fleet, second)) ?? [], namesakes].flat())];
    if (identifier.kind === 'mmsi') return among(others, 'No vessel has this MMSI');
    if (!isValidImo(identifier.number)) return among(others, 'This is not a valid IMO number');
    return among(
      others.filter(other => other.imo === null),
      'No vessel has this IMO number',
    );
  };
}
