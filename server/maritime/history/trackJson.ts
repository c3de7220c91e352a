import { encodeFragment, type JsonFragment, JsonWriter } from '../../core/jsonWriter';
import { describePoint } from './describe';
import type { TrackFix } from './records';

const TYPICAL_POINT_BYTES = 160;

const TS = encodeFragment('{"ts":"');
const LAT = encodeFragment('","lat":');
const LON = encodeFragment(',"lon":');
const SOG = encodeFragment(',"sogKn":');
const COG = encodeFragment(',"cogDeg":');
const NAV_STATUS = encodeFragment(',"navStatus":');
const DRAUGHT = encodeFragment(',"draughtM":');
const GAP = encodeFragment(',"gap":true}');
const NO_GAP = encodeFragment(',"gap":false}');

function writeField(writer: JsonWriter, key: JsonFragment, value: number | null, decimals: number) {
  writer.writeFragment(key);
  if (value === null) writer.writeAscii('null');
  else writer.writeNumber(value, decimals);
}

/** The JSON of a `Track`, to the precision that history stores. */
export function serializeTrack(track: TrackFix[]): Buffer {
  const writer = new JsonWriter((track.length + 1) * TYPICAL_POINT_BYTES);
  writer.writeAscii('{"items":[');
  track.forEach((fix, index) => {
    const point = describePoint(fix, index, track);
    if (index > 0) writer.writeAscii(',');
    writer.writeFragment(TS);
    writer.writeAscii(point.ts);
    writeField(writer, LAT, point.lat, 6);
    writeField(writer, LON, point.lon, 6);
    writeField(writer, SOG, point.sogKn, 1);
    writeField(writer, COG, point.cogDeg, 1);
    writeField(writer, NAV_STATUS, point.navStatus, 0);
    writeField(writer, DRAUGHT, point.draughtM, 1);
    writer.writeFragment(point.gap ? GAP : NO_GAP);
  });
  writer.writeAscii(']}');
  return writer.getBytes();
}
