export const lightPalette = {
  dark: false,
  /** Fills that carry white text: the header band, buttons and the chosen chip. */
  brand: '#1565C0',
  onBrand: '#FFFFFF',
  link: '#1565C0',
  control: '#1E88E5',
  cyan: '#00707F',
  orange: '#BF360C',
  text: '#212121',
  quiet: '#616161',
  page: '#FFFFFF',
  card: '#F5F5F5',
  rule: '#E0E0E0',
  outline: '#757575',
  tones: {
    neutral: { ink: '#424242', tint: '#E6E6E6' },
    good: { ink: '#1B5E20', tint: '#E6F1E7' },
    warning: { ink: '#A84B00', tint: '#FEEFDF' },
    error: { ink: '#C62828', tint: '#F9E5E5' },
    info: { ink: '#01579B', tint: '#DFF0F9' },
  },
};
export type Palette = typeof lightPalette;
export type Tone = keyof Palette['tones'];

export const darkPalette: Palette = {
  dark: true,
  brand: '#1565C0',
  onBrand: '#FFFFFF',
  link: '#90CAF9',
  control: '#42A5F5',
  cyan: '#4DD0E1',
  orange: '#FFAB91',
  text: '#F1F5F9',
  quiet: '#B0BCCD',
  page: '#0F172A',
  card: '#1E293B',
  rule: '#334155',
  outline: '#7C8BA1',
  tones: {
    neutral: { ink: '#E2E8F0', tint: '#334155' },
    good: { ink: '#A5D6A7', tint: '#16351F' },
    warning: { ink: '#FFCC80', tint: '#42290C' },
    error: { ink: '#FFB4AB', tint: '#4A1D1F' },
    info: { ink: '#9AD4F8', tint: '#10344F' },
  },
};

/** Colours that are the same in light and dark. */
export const fixedColours = {
  white: '#FFFFFF',
  night: '#0F172A',
  nightCard: 'rgba(15,23,42,0.95)',
  nightRule: '#334155',
  onNight: '#F1F5F9',
  quietOnNight: '#CBD5E1',
  sky: '#23A6DA',
  paleSky: '#9ADCF7',
  danger: '#C62828',
  on: '#2E7D32',
  scrim: 'rgba(2,6,23,0.55)',
};
