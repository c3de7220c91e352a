import type { BaseMap } from '../../domain/map/baseMaps';

const light = {
  water: '#B3E5FC',
  land: '#E6EFE9',
  coast: '#7FB2CB',
  border: '#AAB8B2',
  countryName: '#46555A',
  seaName: '#245E80',
  name: '#212121',
  halo: 'rgba(255,255,255,0.85)',
  markerEdge: '#FFFFFF',
  port: '#37474F',
  portCentre: '#FFFFFF',
  berth: '#1565C0',
  anchorage: '#8E24AA',
  overlay: '#1565C0',
  selection: '#F4511E',
};
export type Inks = typeof light;

const dark: Inks = {
  water: '#0C1D33',
  land: '#27344A',
  coast: '#44597A',
  border: '#4A5A75',
  countryName: '#A3B1C6',
  seaName: '#8DB4DB',
  name: '#F1F5F9',
  halo: 'rgba(10,18,34,0.85)',
  markerEdge: '#E2E8F0',
  port: '#CBD5E1',
  portCentre: '#0F172A',
  berth: '#64B5F6',
  anchorage: '#CE93D8',
  overlay: '#64B5F6',
  selection: '#FF9100',
};

const satellite: Inks = {
  ...dark,
  water: '#0A2447',
  land: '#46522F',
  coast: '#8C9A78',
  border: 'rgba(255,255,255,0.4)',
  countryName: '#FFFFFF',
  seaName: '#CFE5FA',
  port: '#FFFFFF',
};

/** The colours of each base map. */
export const INKS: Record<BaseMap, Inks> = { light, dark, satellite };
