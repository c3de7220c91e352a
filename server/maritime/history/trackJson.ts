import type { TrackPoint } from '../../../domain/vessels/track';
import { JsonWriter } from '../../core/jsonWriter';

const TYPICAL_POINT_BYTES = 160;

function writeField(writer: JsonWriter, prefix: string, value: number | null, decimals: number) {
  writer.writeAscii(prefix);
  if (value === null) writer.writeAscii('null');
  else writer.writeNumber(value, decimals);
}

/** The JSON of a `Track`, to the precision that history stores. */
export function serializeTrack(points: TrackPoint[]): Buffer {
  const writer = new JsonWriter((points.length + 1) * TYPICAL_POINT_BYTES);
  writer.writeAscii('{"items":[');
  points.forEach((point, index) => {
    writer.writeAscii(index === 0 ? '{"ts":"' : ',{"ts":"');
    writer.writeAscii(point.ts);
    writeField(writer, '","lat":', point.lat, 6);
    writeField(writer, ',"lon":', point.lon, 6);
    writeField(writer, ',"sogKn":', point.sogKn, 1);
    writeField(writer, ',"cogDeg":', point.cogDeg, 1);
    writeField(writer, ',"navStatus":', point.navStatus, 0);
    writeField(writer, ',"draughtM":', point.draughtM, 1);
    writer.writeAscii(point.gap ? ',"gap":true}' : ',"gap":false}');
  });
  writer.writeAscii(']}');
  return writer.getBytes();
}
