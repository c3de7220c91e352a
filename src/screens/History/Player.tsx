import { formatDuration, formatLatLon } from '../../../domain/format';
import type { Moment } from '../../../domain/map/replay';
import { navStatusLabel } from '../../../domain/vessels/status';
import { Button, Column, IconButton, Inline, Pill, Txt } from '../../components/common';
import { useFormat } from '../../hooks/useSession';
import { usePlatform } from '../../services/platform';
import { fixedColours, space, themedStyles } from '../../styles';
import type { Playback } from './usePlayback';

const STEPS = 1000;

function Readings({ moment }: { moment: Moment }) {
  const format = useFormat();
  const { unheardMs, sogKn, navStatus, draughtM } = moment;
  if (unheardMs !== null) {
    return <Pill tone="warning" label={`Estimated: not heard for ${formatDuration(unheardMs)}`} />;
  }
  return (
    <>
      <Pill tone="info" label={sogKn === null ? 'Speed unknown' : format.speed(sogKn)} />
      {navStatus !== null && <Pill label={navStatusLabel(navStatus)} />}
      {draughtM !== null && <Pill label={`Draught ${format.length(draughtM)}`} />}
    </>
  );
}

export function Player({ playback, moment }: { playback: Playback; moment: Moment }) {
  const styles = useStyles();
  const { Slider } = usePlatform();
  const { start, end, time, playing } = playback;
  const when = useFormat().dateTime(time);
  const pace = formatDuration(playback.pace);
  return (
    <Column gap="sm">
      <Inline wrap style={styles.head}>
        <Txt variant="section">{when}</Txt>
        <Txt variant="caption" quiet>
          {formatLatLon(moment)}
        </Txt>
      </Inline>
      <Inline wrap>
        <Readings moment={moment} />
      </Inline>
      {start < end && (
        <Inline>
          <IconButton
            label={playing ? 'Pause' : 'Play'}
            icon={playing ? 'pause' : 'play'}
            colour={fixedColours.white}
            onPress={playback.toggle}
            style={styles.play}
          />
          <Column fill>
            <Slider
              label="Time"
              valueText={when}
              min={0}
              max={STEPS}
              step={1}
              value={Math.round(((time - start) / (end - start)) * STEPS)}
              onChange={step => playback.seek(start + (step / STEPS) * (end - start))}
            />
          </Column>
          <Button
            kind="secondary"
            label={`${pace}/s`}
            aria-label={`Replay speed: ${pace}/s`}
            onPress={playback.nextPace}
            style={styles.pace}
          />
        </Inline>
      )}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  head: { justifyContent: 'space-between', rowGap: 0 },
  play: { backgroundColor: palette.brand },
  pace: { minWidth: 84, paddingHorizontal: space.sm },
}));
