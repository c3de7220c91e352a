import type { GeoFeature } from '../../../core/geodata/readFeatures';
import type { Spelling } from '../../../core/tables';
import type { Zone } from '../zone';

/** What a feature's properties say. The title stands in when the feature has no name. */
export interface ZoneFacts extends Omit<Zone, 'geometry' | 'id'> {
  /** The date of the chart or the incident. */
  time?: number;
}

/**
 * Given a whole file, makes the reader of its features. That passes over a feature by answering
 * undefined, and refuses one by throwing a BadRow.
 */
export type ZoneReader = (file: {
  features: GeoFeature[];
  spelling: Spelling;
}) => (feature: GeoFeature) => ZoneFacts | undefined;
