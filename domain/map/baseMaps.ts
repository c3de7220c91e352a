import * as z from 'zod';

export const BASE_MAPS = ['light', 'dark', 'satellite'] as const;
export type BaseMap = (typeof BASE_MAPS)[number];

/** The deepest tiles. The map magnifies them from there on. */
export const LAND_MAX_ZOOM = 7;
export const SATELLITE_MAX_ZOOM = 2;

export const MAP_FONTS = ['Roboto-Regular', 'Roboto-Medium'] as const;

export const mapProviderSchema = z.object({
  styleUrl: z.string().nullable(),
  darkStyleUrl: z.string().nullable(),
  satelliteTilesUrl: z.string().nullable(),
  attribution: z.string().nullable(),
});
export type MapProvider = z.infer<typeof mapProviderSchema>;
