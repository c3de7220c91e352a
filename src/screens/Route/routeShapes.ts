import type { LatLon } from '../../../domain/geo';
import type { RouteVariant } from '../../../domain/routes/route';
import { pointShape, type Shape, shapeOf } from '../../map/shapes';
import type { Palette } from '../../styles';

export const variantColour = (index: number, { link, orange, cyan }: Palette): string =>
  [link, orange, cyan][index];

/** Every variant, with the chosen one in front. A shape's id is its variant's index. */
export function variantShapes(variants: RouteVariant[], chosen: number, palette: Palette): Shape[] {
  const shapes = variants.map(({ polyline }, index) =>
    shapeOf(polyline, {
      id: String(index),
      colour: variantColour(index, palette),
      ...(index === chosen ? { width: 4 } : { width: 2.5, dashed: true }),
    }),
  );
  const inFront = shapes.splice(chosen, 1);
  return [...shapes, ...inFront];
}

type End = (LatLon & { name?: string }) | null | undefined;

export const endShapes = (ends: End[], palette: Palette): Shape[] =>
  ends.flatMap(end => (end ? pointShape(end, { label: end.name, colour: palette.brand }) : []));
