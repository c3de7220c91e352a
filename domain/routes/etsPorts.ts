import type { Port } from '../ports/port';

export type EtsPort = Pick<Port, 'locode' | 'name' | 'lat' | 'lon'>;

const codes = (text: string) => new Set(text.split(' '));

const EU_AND_EEA = codes(
  'AT AX BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IS IT LT LU LV MT NL NO PL PT RO SE SI SK',
);
const FRENCH_OUTERMOST = codes('GF GP MF MQ RE YT');
/** Northern Cyprus and the British bases. */
const OUTSIDE_EU_LAW = codes('CYFMG CYKYR CYKAR CYAKT CYDHK');
/** Tanger Med and East Port Said. */
const TRANSHIPMENT_PORTS = codes('MAPTM EGPSE');
const SVALBARD_FROM_LAT = 74;

const countryOf = ({ locode }: EtsPort) => locode.slice(0, 2);

export function isInEea(port: EtsPort): boolean {
  if (OUTSIDE_EU_LAW.has(port.locode) || port.lat > SVALBARD_FROM_LAT) return false;
  return EU_AND_EEA.has(countryOf(port)) || FRENCH_OUTERMOST.has(countryOf(port));
}

/** The Canaries, Madeira and the Azores have no country code, so their positions tell. */
function isOutermost(port: EtsPort): boolean {
  const country = countryOf(port);
  return (
    FRENCH_OUTERMOST.has(country) || ((country === 'ES' || country === 'PT') && port.lon < -12)
  );
}

const memberStateOf = (port: EtsPort) =>
  FRENCH_OUTERMOST.has(countryOf(port)) ? 'FR' : countryOf(port);

/** Between an outermost region and another port of its own member state. */
export const isOutermostLink = (from: EtsPort, to: EtsPort): boolean =>
  (isOutermost(from) || isOutermost(to)) && memberStateOf(from) === memberStateOf(to);

/** A container ship's stop at a listed transhipment port neither starts nor ends a voyage. */
export const isPassedOver = (locode: string | undefined, segment?: string | null): boolean =>
  segment === 'Container' && TRANSHIPMENT_PORTS.has(locode ?? '');
