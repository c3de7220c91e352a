import { formatDuration, UNKNOWN } from '../../../domain/format';
import { type Queue, TREND_DAYS, type Wait, WAIT_DAYS } from '../../../domain/ports/arrivals';
import { countOf, formatNumber } from '../../../domain/text';
import { HOUR } from '../../../domain/time';
import { segmentColour } from '../../../domain/vessels/segments';
import { Card, Column, Dot, FigureGrid, FigureTile, Inline, Txt } from '../../components/common';
import { READING_WIDTH, space, themedStyles, usePalette } from '../../styles';

/** A change of less than this is no trend. */
const STEADY_HOURS = 1;

const formatWait = ({ medianWaitHours }: Wait) =>
  medianWaitHours === null ? UNKNOWN : formatDuration(medianWaitHours * HOUR);

function describeBasis({ sampleSize, trendHours }: Wait): string {
  if (sampleSize === 0) return 'No waits seen yet';
  const sample = countOf(sampleSize, 'visit');
  if (trendHours === null) return sample;
  if (Math.abs(trendHours) < STEADY_HOURS) return `${sample} · steady`;
  return `${sample} · ${trendHours > 0 ? 'up' : 'down'} ${formatDuration(Math.round(trendHours) * HOUR)}`;
}

export function QueueCard({ queue }: { queue: Queue }) {
  const styles = useStyles();
  const { orange } = usePalette();
  return (
    <Column gap="sm" style={styles.queue}>
      <FigureGrid>
        <FigureTile
          label="At anchor now"
          value={formatNumber(queue.atAnchor)}
          caption="Without service craft"
          edge={orange}
        />
        <FigureTile label="Median wait" value={formatWait(queue)} caption={describeBasis(queue)} />
      </FigureGrid>
      {queue.segments.length > 0 && (
        <Card style={styles.segments}>
          {queue.segments.map(wait => (
            <Inline key={wait.segment}>
              <Dot colour={segmentColour(wait.segment)} />
              <Column fill gap="none">
                <Txt variant="label">{wait.segment ?? 'Segment unknown'}</Txt>
                <Txt variant="caption" quiet>
                  {formatNumber(wait.atAnchor)} at anchor
                </Txt>
              </Column>
              <Column gap="none" style={styles.wait}>
                <Txt variant="label" quiet={wait.sampleSize === 0}>
                  {formatWait(wait)}
                </Txt>
                <Txt variant="caption" quiet>
                  {describeBasis(wait)}
                </Txt>
              </Column>
            </Inline>
          ))}
          <Txt variant="caption" quiet style={styles.basis}>
            Median time at anchor before berthing, over {WAIT_DAYS} days. The trend sets the last{' '}
            {TREND_DAYS} days against the rest.
          </Txt>
        </Card>
      )}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  queue: { maxWidth: READING_WIDTH },
  segments: { padding: space.md },
  wait: { alignItems: 'flex-end' },
  basis: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: palette.rule },
}));
