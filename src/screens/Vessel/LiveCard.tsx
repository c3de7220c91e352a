import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatAgo, formatLatLon, UNKNOWN } from '../../../domain/format';
import { navStatusLabel } from '../../../domain/vessels/status';
import type { Position, VesselDetail } from '../../../domain/vessels/vessel';
import {
  Card,
  Column,
  DetailRow,
  Icon,
  Inline,
  Notice,
  Section,
  Txt,
} from '../../components/common';
import { useFormat, useReachable } from '../../hooks/useSession';
import { space, themedStyles } from '../../styles';

const formatBearing = (degrees: number | null) =>
  degrees === null ? UNKNOWN : `${String(Math.round(degrees) % 360).padStart(3, '0')}°`;

interface FigureProps {
  label: string;
  value: string;
  stale: boolean;
  /** Beside the value. */
  children?: ReactNode;
}

function Figure({ label, value, stale, children }: FigureProps) {
  const styles = useStyles();
  const known = value !== UNKNOWN;
  return (
    <Column gap="none" role="group" aria-label={label} style={styles.figure}>
      <Txt variant="small" quiet>
        {label}
      </Txt>
      <Inline gap="xs" style={styles.value}>
        <Txt variant={known ? 'title' : 'body'} quiet={stale || !known}>
          {value}
        </Txt>
        {children}
      </Inline>
    </Column>
  );
}

function Figures({ position: { sogKn, cogDeg, draughtM, stale } }: { position: Position }) {
  const styles = useStyles();
  const format = useFormat();
  return (
    <Inline wrap style={styles.figures}>
      <Figure label="Speed" value={format.speed(sogKn)} stale={stale} />
      <Figure label="Course" value={formatBearing(cogDeg)} stale={stale}>
        {cogDeg !== null && !!sogKn && (
          <View style={{ transform: [{ rotate: `${cogDeg}deg` }] }}>
            <Icon name="navigation" size={18} />
          </View>
        )}
      </Figure>
      <Figure label="Draught" value={format.length(draughtM)} stale={stale} />
    </Inline>
  );
}

export function LiveCard({ vessel: { position, source } }: { vessel: VesselDetail }) {
  const format = useFormat();
  const reachable = useReachable();
  if (!position) {
    return (
      <Notice
        tone="neutral"
        icon="access-point-off"
        text="No position has been heard from her yet. It will show here as soon as one arrives."
      />
    );
  }

  const age = (
    <Txt variant="small" quiet>
      {formatAgo(position.ts)}
    </Txt>
  );
  return (
    <Section title={position.stale || !reachable ? 'Last position' : 'Live position'} action={age}>
      <Card>
        <Figures position={position} />
        <DetailRow label="Position" value={formatLatLon(position)} />
        <DetailRow label="Heading" value={formatBearing(position.headingDeg)} />
        {position.stale && (
          <DetailRow label="Last status" value={navStatusLabel(position.navStatus)} />
        )}
        <DetailRow
          label="Reported"
          value={format.dateTime(position.ts)}
          note={source && `Source: ${source}`}
        />
      </Card>
    </Section>
  );
}

const useStyles = themedStyles(palette => ({
  figures: {
    alignItems: 'flex-start',
    paddingBottom: space.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.rule,
  },
  figure: { flexGrow: 1 },
  value: { minHeight: 32 },
}));
