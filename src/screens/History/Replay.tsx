import { type ReactNode, useMemo } from 'react';
import { ScrollView, View } from 'react-native';
import { momentAt, type TimedPoint } from '../../../domain/map/replay';
import type { Vessel } from '../../../domain/vessels/vessel';
import { BottomCard } from '../../components/map/BottomCard';
import { PANEL_WIDTH, space, themedStyles, useWide } from '../../styles';
import { Player } from './Player';
import { TrackCharts } from './TrackCharts';
import { TrackMap } from './TrackMap';
import { usePlayback } from './usePlayback';

interface Props {
  vessel: Vessel;
  track: TimedPoint[];
  /** Handed in, so that they are not drawn again with every frame. */
  aboveCharts: ReactNode;
  belowCharts: ReactNode;
}

export function Replay({ vessel, track, aboveCharts, belowCharts }: Props) {
  const styles = useStyles();
  const wide = useWide();
  const playback = usePlayback(track);
  const { time } = playback;
  const moment = useMemo(
    () => (track.length > 0 ? momentAt(track, time) : undefined),
    [track, time],
  );
  const details = (
    <>
      {aboveCharts}
      {track.length > 1 && <TrackCharts track={track} playback={playback} />}
      {belowCharts}
    </>
  );

  return (
    <View style={styles.both}>
      {wide && (
        <View style={styles.panel}>
          <ScrollView contentContainerStyle={styles.panelContent}>{details}</ScrollView>
        </View>
      )}
      <View style={styles.stage}>
        <TrackMap vessel={vessel} track={track} moment={moment} />
        {(moment || !wide) && (
          <BottomCard style={!wide && styles.half}>
            {moment && <Player playback={playback} moment={moment} />}
            {!wide && details}
          </BottomCard>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  both: { flex: 1, flexDirection: 'row' },
  panel: { width: PANEL_WIDTH, borderRightWidth: 1, borderRightColor: palette.rule },
  panelContent: { gap: space.gutter, padding: space.gutter },
  stage: { flex: 1 },
  half: { height: '48%' },
}));
