import countries from 'i18n-iso-countries';
import { distanceNm, type LatLon } from '../../../../domain/geo';
import type { Port } from '../../../../domain/ports/port';
import { wordsOf } from './words';

/** A country, or the part of one that lies round `centre`. */
export interface Territory {
  country: string;
  centre?: LatLon;
}

const SHORTEST_CUT_NAME = 3;
const WIDEST_STATE_NM = 900;

const NICKNAMES = {
  GB: 'ENGLAND SCOTLAND WALES',
  NL: 'HOLLAND NEDERLAND',
  KR: 'KOREA SKOREA',
  CN: 'PRC PRCHINA',
  ZA: 'SAFRICA RSA SA',
  SA: 'KSA',
  BR: 'BRASIL',
  NO: 'NORGE',
  DK: 'DANMARK',
  ES: 'ESPANA',
  IT: 'ITALIA',
};

/** Ports that crews also file under another flag than that of their code. */
const ALSO_PART_OF: Record<string, string | undefined> = {
  HK: 'CN',
  MO: 'CN',
  PR: 'US',
  VI: 'US',
  GU: 'US',
  AX: 'FI',
};

/** Coastal states and provinces: their names, then the middle of their shore. */
const STATES = {
  US: `AK ALASKA 58 -150; AL ALABAMA 30 -88; CA CALIFORNIA 36 -122; CT CONNECTICUT 41 -73;
    DE DELAWARE 39 -75; FL FLA FLORIDA 28 -82; GA GEORGIA 31 -81; HI HAWAII 21 -157;
    IL ILLINOIS 42 -88; IN INDIANA 42 -87; LA LOUISIANA 30 -91; MA MASSACHUSETTS 42 -71;
    MD MARYLAND 39 -76; ME MAINE 44 -69; MI MICHIGAN 45 -85; MN MINNESOTA 47 -92;
    MS MISSISSIPPI 30 -89; NC NORTHCAROLINA 34 -77; NH NEWHAMPSHIRE 43 -71; NJ NEWJERSEY 40 -74;
    NY 42 -74; OH OHIO 42 -82; OR OREGON 45 -123; PA PENNSYLVANIA 40 -75; RI RHODEISLAND 42 -71;
    SC SOUTHCAROLINA 33 -80; TX TEXAS 29 -95; VA VIRGINIA 37 -76; WA WASHINGTON 47 -123;
    WI WISCONSIN 44 -88`,
  CA: `BC BRITISHCOLUMBIA 50 -125; NB NEWBRUNSWICK 46 -66; NL NFLD NEWFOUNDLAND 48 -55;
    NS NOVASCOTIA 45 -63; ON ONTARIO 44 -80; QC QUEBEC 48 -69`,
  AU: `NSW NEWSOUTHWALES -33 152; NT -12 133; QLD QUEENSLAND -20 148; SA SAUS -35 138;
    TAS TASMANIA -42 147; VIC -38 145; WA WAUS -26 115`,
};

function indexTerritories() {
  const whole = new Map<string, Territory[]>();
  const cut = new Map<string, Territory[]>();
  function add(name: string, territory: Territory) {
    whole.set(name, [...(whole.get(name) ?? []), territory]);
    for (let end = Math.min(SHORTEST_CUT_NAME, name.length); end <= name.length; end++) {
      const start = name.slice(0, end);
      cut.set(start, [...(cut.get(start) ?? []), territory]);
    }
  }

  for (const [country, names] of Object.entries(countries.getNames('en', { select: 'all' }))) {
    const all = [country, countries.alpha2ToAlpha3(country) ?? country, ...names];
    for (const name of all) add(wordsOf(name).join(''), { country });
  }
  for (const [country, names] of Object.entries(NICKNAMES)) {
    for (const name of names.split(' ')) add(name, { country });
  }
  for (const [country, states] of Object.entries(STATES)) {
    for (const fields of states.split(';').map(state => state.trim().split(' '))) {
      const [lat, lon] = fields.splice(-2).map(Number);
      for (const name of fields) add(name, { country, centre: { lat, lon } });
    }
  }
  return { whole, cut };
}

const { whole, cut } = indexTerritories();

export const territoriesNamed = (words: string[]) => whole.get(words.join(''));

/** Also by the start of a name, since the field ends after 20 characters. */
export const territoriesBeginning = (words: string[]) => cut.get(words.join(''));

export const liesIn = (port: Port, { country, centre }: Territory): boolean =>
  (port.country === country || ALSO_PART_OF[port.country] === country) &&
  (!centre || distanceNm(port, centre) < WIDEST_STATE_NM);
