import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { travel } from '../../../domain/geo';
import { drawnShapes } from '../../components/alerts/drawing';
import { PointEntry } from '../../components/alerts/PointEntry';
import { Column, Notice, Txt } from '../../components/common';
import { OverlayMap } from '../../components/map/OverlayMap';
import { pointShape } from '../../map/shapes';
import { useVesselQuery } from '../../store/vesselsApi';
import { fixedColours, radius } from '../../styles';
import type { RuleForm } from './draft';

const VIEW_NM = 80;
const STEPS = [
  'Tap the map at one end of the line.',
  'Now tap the other end.',
  'Either direction counts. Tap to start again.',
];

export function LineField({ form }: { form: RuleForm }) {
  const { line, vessel, subjectType } = form.values;
  const watched = useVesselQuery(vessel && subjectType === 'vessel' ? vessel.id : skipToken);
  const position = watched.currentData?.position;
  /** Points that came from elsewhere than a tap, which the camera must go and find. */
  const [sought, setSought] = useState(line);

  const features = useMemo(() => {
    const look = { label: vessel?.name, colour: fixedColours.on };
    return [...(position ? [pointShape(position, look)] : []), ...drawnShapes(line, 'line')];
  }, [line, position, vessel]);
  const fit = useMemo(() => {
    if (sought.length > 0 || !position) return drawnShapes(sought, 'line');
    return [45, 225].map(course => pointShape(travel(position, course, VIEW_NM)));
  }, [sought, position]);

  function add(point: number[]) {
    const points = line.length === 1 ? [...line, point] : [point];
    form.set('line', points);
    return points;
  }

  return (
    <>
      <Column gap="xs">
        <Txt variant="label">Line</Txt>
        <Txt role="status" variant="small" quiet>
          {STEPS[Math.min(2, line.length)]}
        </Txt>
        <Notice tone="error" text={form.errorOf('target')} />
        <View style={styles.map}>
          <OverlayMap
            label="Map to draw the line on"
            features={features}
            fit={fit}
            onPress={({ lat, lon }) => add([lon, lat])}
          />
        </View>
      </Column>
      <PointEntry onAdd={point => setSought(add(point))} />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 320, overflow: 'hidden', borderRadius: radius.map },
});
