import { AFRICA_AND_ASIA } from './fairwaysAfricaAsia';
import { AMERICAS } from './fairwaysAmericas';
import { EUROPE } from './fairwaysEurope';

/**
 * Canals, rivers, and straits too narrow for the chart to show as open water, drawn to about a mile.
 * A line starts in open water or on a point of another line.
 */
export const FAIRWAYS: Record<string, string> = { ...EUROPE, ...AFRICA_AND_ASIA, ...AMERICAS };
