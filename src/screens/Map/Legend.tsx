import { StyleSheet } from 'react-native';
import type { FleetMarkers, ListLayer } from '../../../domain/map/vesselMarkers';
import { countOf, formatNumber } from '../../../domain/text';
import { SEGMENT_LEGEND } from '../../../domain/vessels/segments';
import { Dot, Icon, Inline, Pill, Touch, Txt } from '../../components/common';
import { useMapChoices } from '../../hooks/useMapChoices';
import { space, TOUCH_TARGET } from '../../styles';
import { Floating } from './Floating';

const MOST_LISTS = 6;

interface Props {
  fleet?: FleetMarkers;
  lists: ListLayer[];
  /** How many markers are on the screen. */
  shown: number;
}

export function Legend({ fleet, lists, shown }: Props) {
  const { legendOpen, listsOnly, choose } = useMapChoices();
  if (!fleet?.fleetSize) return null;
  const entries = [
    ...(listsOnly ? [] : SEGMENT_LEGEND),
    ...lists.slice(0, MOST_LISTS).map(({ name, colour }) => ({ label: name, colour })),
  ];

  return (
    <Floating style={!legendOpen && styles.closed}>
      <Touch
        aria-expanded={legendOpen}
        onPress={() => choose({ legendOpen: !legendOpen })}
        style={styles.head}
      >
        <Txt variant="label" style={styles.count}>
          {`${formatNumber(shown)} of ${countOf(fleet.fleetSize, 'vessel')}`}
        </Txt>
        {!!fleet.source && <Pill tone="warning" label={fleet.source} />}
        <Icon name={legendOpen ? 'chevron-down' : 'chevron-up'} size={20} />
      </Touch>
      {legendOpen && entries.length > 0 && (
        <Inline wrap gap="none" role="list" aria-label="Legend" style={styles.entries}>
          {entries.map(({ label, colour }, index) => (
            <Inline key={index} role="listitem" gap="xs" style={styles.entry}>
              <Dot colour={colour} size={10} />
              <Txt variant="caption" numberOfLines={1} style={styles.label}>
                {label}
              </Txt>
            </Inline>
          ))}
        </Inline>
      )}
    </Floating>
  );
}

const styles = StyleSheet.create({
  closed: { alignSelf: 'flex-start' },
  head: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
  },
  count: { flexGrow: 1, paddingRight: space.xs },
  entries: { rowGap: space.xs, paddingLeft: space.md, paddingBottom: space.md },
  entry: { minWidth: '33%', maxWidth: '66%', paddingRight: space.xs },
  label: { flexShrink: 1 },
});
