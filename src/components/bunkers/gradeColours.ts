import type { Grade } from '../../../domain/bunkers/grades';
import type { Palette } from '../../styles';

export const gradeColour = (grade: Grade, palette: Palette): string =>
  ({ VLSFO: palette.link, HSFO: palette.orange, MGO: palette.tones.good.ink })[grade];
