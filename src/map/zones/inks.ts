import type { LayerKind, Shade } from '../../../domain/layers/kinds';

export interface Ink {
  /** On the light base map, and on the dark and satellite ones. */
  light: string;
  dark: string;
  /** The opacity of an area's fill, or of a dot. */
  fill: number;
  /** For what is not in force, or not yet there. */
  dashed?: boolean;
  /** Drawn as an arrow, not as an area. */
  arrow?: boolean;
  /** Wave heights are nested, so this many fills lie on top of each other. */
  coats?: number;
}

const ink = (light: string, dark: string) => (fill: number, more?: Partial<Ink>) => ({
  light,
  dark,
  fill,
  ...more,
});
const green = ink('#1B7F3B', '#69DB8B');
const red = ink('#C62828', '#FF7B72');
const purple = ink('#7B1FA2', '#D59BF6');
const teal = ink('#00707F', '#4DD0E1');
const indigo = ink('#303F9F', '#8C9EFF');
const blue = ink('#0277BD', '#81D4FA');
const orange = ink('#E65100', '#FFB74D');
const amber = ink('#F9A825', '#FFD54F');
const slate = ink('#455A64', '#CFD8DC');
const dashed = { dashed: true };

/** The WMO's colours for ice charts. */
const ice = (colour: string) => ink(colour, colour)(0.65);
const waves = (coats: number) => indigo(0.16, { coats });

const INKS: { [Kind in LayerKind]: Record<Shade<Kind>, Ink> } = {
  eca: { active: green(0.26), dormant: green(0.1, dashed) },
  war: { active: red(0.26), dormant: red(0.06, dashed) },
  inl: { active: purple(0.18), dormant: purple(0.05, dashed) },
  polar: { active: teal(0.22), dormant: teal(0.06, dashed) },
  loadline: {
    winter: indigo(0.22),
    winterIfSmall: blue(0.22),
    summer: slate(0, dashed),
    tropical: amber(0.28),
    unknown: slate(0.15),
  },
  eez: { active: slate(0.1) },
  windfarm: {
    active: teal(0.5),
    building: orange(0.5),
    planned: purple(0.15, dashed),
    removed: slate(0.1, dashed),
    unknown: slate(0.35),
  },
  ice: {
    trace: ice('#6FA8F5'),
    veryOpen: ice('#8CFFA0'),
    open: ice('#FFFF00'),
    close: ice('#FF7D07'),
    veryClose: ice('#FF0000'),
    unknown: ice('#969696'),
  },
  piracy: { month: red(1), year: red(0.55), older: red(0.2), unknown: orange(0.3) },
  weather: {
    breeze: slate(1, { arrow: true }),
    strong: orange(1, { arrow: true }),
    gale: red(1, { arrow: true }),
    waves2: waves(1),
    waves3: waves(2),
    waves4: waves(3),
    waves6: waves(4),
    active: orange(0.25),
  },
};

export const inksOf = (kind: LayerKind): Record<string, Ink> => INKS[kind];
