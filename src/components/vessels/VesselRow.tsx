import type { ReactNode } from 'react';
import { View } from 'react-native';
import { segmentColour, segmentLabel, STALE_COLOUR } from '../../../domain/vessels/segments';
import { type Vessel, vesselNumber, vesselTitle } from '../../../domain/vessels/vessel';
import { radius, space, themedStyles } from '../../styles';
import { Dot, Inline, Touch, Txt } from '../common';
import { StatusPill } from './StatusPill';

export function VesselDot({ vessel }: { vessel: Vessel }) {
  return <Dot colour={vessel.position?.stale ? STALE_COLOUR : segmentColour(vessel.segment)} />;
}

interface Props {
  vessel: Vessel;
  onPress(): void;
  /** In place of the status pill. */
  detail?: ReactNode;
  /** A further line: an arrival time, a destination. */
  note?: string;
  /** Buttons of their own at the right. */
  controls?: ReactNode;
}

export function VesselRow({ vessel, onPress, detail, note, controls }: Props) {
  const styles = useStyles();
  const number = vessel.name === null ? null : vesselNumber(vessel);
  return (
    <View style={styles.row}>
      <Touch onPress={() => onPress()} style={styles.main}>
        <Inline>
          <VesselDot vessel={vessel} />
          <Txt variant="row" numberOfLines={2} style={styles.name}>
            {vesselTitle(vessel)}
          </Txt>
          <View style={styles.detail}>{detail ?? <StatusPill position={vessel.position} />}</View>
        </Inline>
        <Txt variant="small" quiet style={styles.line}>
          {[number, segmentLabel(vessel)].filter(Boolean).join(' · ')}
        </Txt>
        {!!note && (
          <Txt variant="small" style={styles.line}>
            {note}
          </Txt>
        )}
      </Touch>
      {controls}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  main: { flex: 1, gap: 2, padding: space.md, borderRadius: radius.card },
  name: { flex: 1 },
  detail: { maxWidth: '45%' },
  line: { paddingLeft: 20 },
}));
