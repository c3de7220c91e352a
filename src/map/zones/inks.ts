import type { LayerKind, Shade } from '../../../domain/layers/kinds';

export interface Ink {
  /** For lines on the light base map, and for everything on the dark and satellite ones. */
  deep: string;
  pale: string;
  /** The opacity of an area's fill, or of a dot. */
  fill: number;
  /** For what is not in force, or not yet there. */
  dashed?: boolean;
  shape?: 'arrow' | 'dot';
  /** Wave heights are nested, so this many fills lie on top of each other. */
  coats?: number;
}

const ink =
  (deep: string, pale: string) =>
  (fill: number, more?: Partial<Ink>): Ink => ({ deep, pale, fill, ...more });

const green = ink('#1B7F3B', '#69DB8B');
const red = ink('#C62828', '#FF8A80');
const purple = ink('#7B1FA2', '#D59BF6');
const teal = ink('#00707F', '#3CC4CF');
const indigo = ink('#303F9F', '#7C8EF5');
const blue = ink('#0277BD', '#40B4F5');
const orange = ink('#E65100', '#FFB74D');
const amber = ink('#B26A00', '#FFE082');
const soot = ink('#3E2723', '#FFF3E0');
const slate = ink('#455A64', '#B0BEC5');
const dashed = { dashed: true };
const arrow = { shape: 'arrow' } as const;
const dot = { shape: 'dot' } as const;

/** Softer shades of the WMO's colours for ice charts. */
const ice = (colour: string) => ink(colour, colour)(0.5);
const waves = (coats: number) => indigo(0.15, { coats });

const INKS: { [Kind in LayerKind]: Record<Shade<Kind>, Ink> } = {
  eca: { active: green(0.25), dormant: green(0.1, dashed) },
  war: { active: red(0.32), dormant: red(0.06, dashed) },
  inl: { active: purple(0.2), dormant: purple(0.05, dashed) },
  polar: { active: teal(0.22), dormant: teal(0.06, dashed) },
  loadline: {
    winter: indigo(0.22),
    winterIfSmall: blue(0.26),
    summer: slate(0, dashed),
    tropical: amber(0.28),
    unknown: slate(0.2),
  },
  eez: { active: slate(0.2) },
  windfarm: {
    active: teal(0.45),
    building: orange(0.45),
    planned: purple(0.2, dashed),
    removed: slate(0.15, dashed),
    unknown: slate(0.4),
  },
  ice: {
    trace: ice('#7FB2F5'),
    veryOpen: ice('#8FE3A0'),
    open: ice('#F7E463'),
    close: ice('#F7AE5C'),
    veryClose: ice('#EE8578'),
    unknown: ice('#A8ADB3'),
  },
  piracy: {
    month: soot(1, dot),
    year: soot(0.55, dot),
    older: soot(0.2, dot),
    unknown: orange(0.3, dot),
  },
  weather: {
    breeze: slate(1, arrow),
    strong: orange(1, arrow),
    gale: red(1, arrow),
    waves2: waves(1),
    waves3: waves(2),
    waves4: waves(3),
    waves6: waves(4),
    active: orange(0.25),
  },
};

export const inksOf = (kind: LayerKind): Record<string, Ink> => INKS[kind];

export const lineColour = ({ deep, pale }: Ink, onDark: boolean): string => (onDark ? pale : deep);

/** A pale fill must lie thicker to show on a light ground. */
export const fillOpacity = ({ fill }: Ink, onDark: boolean): number =>
  onDark ? fill : Math.min(1, 1.8 * fill);
