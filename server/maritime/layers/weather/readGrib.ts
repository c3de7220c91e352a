import * as z from 'zod';
import { HOUR } from '../../../../domain/time';
import { OperatorError } from '../../../core/errors';
import { parseTime } from '../../../core/tables/times';
import { type Forecast, KNOTS_PER_METRE_A_SECOND, type Quantity } from './forecast';
import type { Field } from './grid';

const count = z.number().int().min(2);
const messageSchema = z.object({
  header: z.object({
    discipline: z.number().default(0),
    parameterCategory: z.number(),
    parameterNumber: z.number(),
    surface1Type: z.number().optional(),
    surface1Value: z.number().optional(),
    refTime: z.string().optional(),
    forecastTime: z.number().default(0),
    gridDefinitionTemplate: z.literal(0).optional(),
    scanMode: z.literal([0, 64]).default(0),
    nx: count,
    ny: count,
    lo1: z.number(),
    la1: z.number(),
    la2: z.number().optional(),
    dx: z.number().positive(),
    dy: z.number().transform(Math.abs),
  }),
  data: z.custom<unknown[]>(Array.isArray),
});
type Message = z.infer<typeof messageSchema>;

/** By GRIB2 discipline, category and number. */
const QUANTITIES = new Map<string, Quantity>([
  ['0.2.2', 'east'],
  ['0.2.3', 'north'],
  ['10.0.3', 'waves'],
]);
const SEA_SURFACES = [1, 101, 102];
const METRES_ABOVE_GROUND = 103;
const SOUTH_TO_NORTH = 64;
/** Larger values are a format's mark for "none". */
const LARGEST_REAL_VALUE = 200;

const isAtSeaLevel = ({ surface1Type = 1, surface1Value = 0 }: Message['header']) =>
  surface1Type === METRES_ABOVE_GROUND ? surface1Value <= 10 : SEA_SURFACES.includes(surface1Type);

function toField({ header, data }: Message, scale: number): Field {
  const { nx, ny, lo1, la1, la2, dx, dy, scanMode } = header;
  const northwards = la2 === undefined ? scanMode === SOUTH_TO_NORTH : la2 > la1;
  const values = data.map((_, cell) => {
    const row = Math.floor(cell / nx);
    const value = data[(northwards ? row : ny - 1 - row) * nx + (cell % nx)];
    return typeof value === 'number' && Math.abs(value) < LARGEST_REAL_VALUE ? value * scale : null;
  });
  const south = northwards ? la1 : la1 - (ny - 1) * dy;
  return { west: lo1, south, lonStep: dx, latStep: dy, columns: nx, rows: ny, values };
}

/** Reads the 10 m wind and the significant wave height from the output of grib2json. */
export function readGrib(bytes: Buffer, name: string): Forecast[] {
  let messages: Message[];
  try {
    messages = z.array(messageSchema).parse(JSON.parse(new TextDecoder().decode(bytes)));
  } catch {
    throw new OperatorError(`${name} is not grib2json data on a latitude and longitude grid.`);
  }
  return messages.flatMap(message => {
    const { header, data } = message;
    const code = `${header.discipline}.${header.parameterCategory}.${header.parameterNumber}`;
    const quantity = QUANTITIES.get(code);
    if (!quantity || !isAtSeaLevel(header)) return [];
    if (data.length !== header.nx * header.ny) {
      throw new OperatorError(
        `${name} has ${data.length} values for a grid of ${header.nx} by ${header.ny}.`,
      );
    }
    const issuedAt = parseTime(header.refTime ?? '', 'day-first') || undefined;
    return {
      quantity,
      issuedAt,
      validAt: issuedAt && issuedAt + header.forecastTime * HOUR,
      field: toField(message, quantity === 'waves' ? 1 : KNOTS_PER_METRE_A_SECOND),
    };
  });
}
