export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** Every tile down to a zoom: level by level, row by row. */
export const pyramid = (maxZoom: number): TileAddress[] =>
  Array.from({ length: maxZoom + 1 }, (_, z) =>
    Array.from({ length: 4 ** z }, (_, index) => ({ z, x: index % 2 ** z, y: index >> z })),
  ).flat();

export const placeInPyramid = ({ z, x, y }: TileAddress): number =>
  (4 ** z - 1) / 3 + y * 2 ** z + x;
