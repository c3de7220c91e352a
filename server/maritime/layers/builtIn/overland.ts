// Our own lines over land, with no legal standing. They part one sea from the next, so that a rule
// which says "along the coast" becomes a closed ring. Neighbouring zones share them.

/** Northwards from Germany, then along the Skaw's parallel (a legal line) into Sweden. */
export const JUTLAND = '52,12 53.8,10.3 54.6,9.2 56.3,9.4 57.45,10.3 57.74667,10.6 57.74667,12.1';
export const SCANDINAVIA = '61,14 66.5,20 66.5,27';
export const BALTIC_SEA = `${JUTLAND} ${SCANDINAVIA} 60.5,32 53,32`;
/** Inland from the coast at 62°N. */
export const NORWAY = '62,5.2 61.95,7.5 62,12';
/** North to south. */
export const BRITAIN =
  '58.3,-4.2 57.5,-4.9 56.3,-4.2 55.5,-3 54,-2 52,-1.5 51.2,-2.3 50.7,-3.9 50.3,-5';
/** Inland from the coast at 48°30′N. */
export const BRITTANY = '48.5,-4.6 48.3,-3 47.5,2';
/** From the Pyrenees to Cape Trafalgar. */
export const IBERIA = '43,1 37,-5 36.18333,-6.03333';
/** From the north of Labrador to Ontario. */
export const LABRADOR = '59.9,-64.4 58.5,-64.6 54,-67 49,-75 50,-85';
/** From near Canso to New Brunswick. */
export const NOVA_SCOTIA = '45.45,-61.9 45.55,-63.3 45.95,-64.2 46.3,-65.5';
/** Southwards from Cape Kanin Nos. */
export const KANIN = '68.45,44.3 67.9,44.7 67.4,44.4 66.9,45 66,46';
/** Northwards between the Sea of Okhotsk and the Bering Sea. */
export const KORYAK = '60.4,164.4 61,164.9 62,166 63.2,166.5';
/** From the mainland at 50°N down Sakhalin and across to Hokkaido at Wakkanai. */
export const SAKHALIN = `50,139.5 50,142.6 49,142.5 48,142.35 47.5,142.3 46.6,142.05 45.9,142.08
  45.41,141.67 45.2,141.85`;
/** Southwards along 59°E, over Arabia, and along 45°E. The meridians are legal lines. */
export const ARABIA = '26,59 22.7,59 22.3,58.3 20,54 16,46 14,45 8,45';
/** Northwards from 8°N. */
export const KRA_ISTHMUS = '8,99.2 9,98.8 10,98.85 11,99.2 12,99.4 14,99.3';
/** From 10°S 50°E to the middle of the island at 20°S. */
export const MADAGASCAR = '-10,50 -13.6,50 -14,49.5 -17,47.5 -20,46';
/** Inland from Cape Wessel. */
export const ARNHEM_LAND = '-11,136.75 -12,135.7 -12.7,135';
