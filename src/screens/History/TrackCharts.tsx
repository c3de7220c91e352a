import { useMemo } from 'react';
import { sailedNm, type TimedPoint } from '../../../domain/map/replay';
import { countOf, formatNumber } from '../../../domain/text';
import { LineChart } from '../../components/charts/LineChart';
import { Column, DetailRow, Section } from '../../components/common';
import { useFormat } from '../../hooks/useSession';
import { usePalette } from '../../styles';
import type { Playback } from './usePlayback';

interface Props {
  track: TimedPoint[];
  playback: Playback;
}

interface ChartProps extends Props {
  name: string;
  colour: string;
  reading: 'sogKn' | 'draughtM';
  convert?(value: number): number;
}

const formatReading = (value: number) => formatNumber(value, 1);

function Chart({ track, playback, name, colour, reading, convert = Number }: ChartProps) {
  const format = useFormat();
  const series = useMemo(() => {
    const points = track.flatMap(({ at, gap, [reading]: value }) => [
      ...(gap ? [{ x: at, y: null }] : []),
      { x: at, y: value === null ? null : convert(value) },
    ]);
    return points.some(({ y }) => y !== null) ? [{ name, colour, points }] : undefined;
  }, [track, name, colour, reading, convert]);
  if (!series) return null;

  return (
    <Section title={name}>
      <LineChart
        label={`${name} over time`}
        height={120}
        series={series}
        formatX={format.dateTime}
        formatY={formatReading}
        cursorX={playback.time}
        onPick={playback.seek}
      />
    </Section>
  );
}

/** The track's figures, and her speed and draught along it. */
export function TrackCharts(props: Props) {
  const { track } = props;
  const format = useFormat();
  const { link, orange } = usePalette();
  const { nm, gaps } = useMemo(
    () => ({ nm: sailedNm(track), gaps: track.filter(point => point.gap).length }),
    [track],
  );
  return (
    <>
      <Column gap="none">
        <DetailRow
          label="Distance"
          value={format.distance(nm)}
          note={gaps > 0 ? `With ${countOf(gaps, 'gap')}, dashed and counted as straight` : null}
        />
        <DetailRow label="Positions" value={formatNumber(track.length)} />
      </Column>
      <Chart {...props} name="Speed (kn)" colour={link} reading="sogKn" />
      <Chart
        {...props}
        name={`Draught (${format.lengthUnit})`}
        colour={orange}
        reading="draughtM"
        convert={format.toLength}
      />
    </>
  );
}
