import { useMemo, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text } from 'react-native-svg';
import { textStyles, usePalette } from '../../styles';
import { type ChartPoint, linearScale, nearestPoint, pathOf, rangeOf, roundTicks } from './scale';

export interface Series {
  name: string;
  colour: string;
  /** In order of x. */
  points: readonly ChartPoint[];
}

interface Props {
  /** What a screen reader says in place of the picture. */
  label: string;
  series: readonly Series[];
  formatX(x: number): string;
  formatY(y: number): string;
  cursorX?: number;
  /** Called with the x under a finger or the mouse button. */
  onPick?(x: number): void;
  height?: number;
}

const MARGIN = { left: 44, right: 8, top: 8, bottom: 22 };

function layOut(series: readonly Series[], width: number, height: number) {
  const points = series.flatMap(line => line.points);
  const values = points.flatMap(({ y }) => y ?? []);
  if (values.length === 0 || width === 0) return undefined;
  const span = rangeOf(points.map(({ x }) => x));
  const ticks = roundTicks(rangeOf(values));
  const across: [number, number] = [MARGIN.left, width - MARGIN.right];
  const toX = linearScale(span, across);
  const toY = linearScale(rangeOf(ticks), [height - MARGIN.bottom, MARGIN.top]);
  const paths = series.map(line => pathOf(line.points, toX, toY));
  return { span, ticks, across, toX, toY, paths };
}

export function LineChart(props: Props) {
  const { label, series, formatX, formatY, cursorX, onPick, height = 180 } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const plot = useMemo(() => layOut(series, width, height), [series, width, height]);
  const { fontFamily, fontSize } = textStyles.caption;
  const lettering = { fontFamily, fontSize, fill: palette.quiet };

  function pick({ nativeEvent }: GestureResponderEvent) {
    if (!plot) return;
    const x = linearScale(plot.across, plot.span)(nativeEvent.locationX);
    onPick?.(Math.min(plot.span[1], Math.max(plot.span[0], x)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !!onPick}
      onResponderGrant={pick}
      onResponderMove={pick}
    >
      {plot && (
        <Svg width={width} height={height} style={styles.picture}>
          {plot.ticks.map(tick => (
            <G key={tick} transform={`translate(0 ${plot.toY(tick)})`}>
              <Line x1={plot.across[0]} x2={plot.across[1]} stroke={palette.rule} />
              <Text {...lettering} x={MARGIN.left - 6} y={4} textAnchor="end">
                {formatY(tick)}
              </Text>
            </G>
          ))}
          {[...new Set(plot.span)].map((x, i, ends) => (
            <Text
              {...lettering}
              key={x}
              x={plot.toX(x)}
              y={height - 4}
              textAnchor={ends.length === 1 ? 'middle' : i === 0 ? 'start' : 'end'}
            >
              {formatX(x)}
            </Text>
          ))}
          <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
            {series.map(({ name, colour }, i) => (
              <Path key={name} d={plot.paths[i]} stroke={colour} />
            ))}
          </G>
          {cursorX !== undefined && (
            <>
              <Path
                d={`M${plot.toX(cursorX)} ${MARGIN.top}V${height - MARGIN.bottom}`}
                stroke={palette.outline}
              />
              {series.map(({ name, colour, points }) => {
                const point = nearestPoint(points, cursorX);
                if (point?.y == null) return null;
                const centre = { cx: plot.toX(point.x), cy: plot.toY(point.y) };
                return <Circle key={name} {...centre} r={4} fill={colour} />;
              })}
            </>
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { position: 'absolute', pointerEvents: 'none', userSelect: 'none' },
});
