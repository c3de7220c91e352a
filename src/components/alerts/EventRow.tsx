import { View } from 'react-native';
import type { AlertEvent } from '../../../domain/alerts/events';
import { useFormat } from '../../hooks/useSession';
import { radius, space, themedStyles, usePalette } from '../../styles';
import { Column, Icon, Inline, Pill, Touch, Txt } from '../common';
import { TRIGGER_ICONS } from './triggerIcons';

export function EventRow({ event, onPress }: { event: AlertEvent; onPress(): void }) {
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  return (
    <Touch onPress={onPress} style={styles.row}>
      <View style={[styles.disc, !event.read && styles.unread]}>
        <Icon
          name={TRIGGER_ICONS[event.trigger]}
          size={22}
          colour={event.read ? palette.quiet : palette.onBrand}
        />
      </View>
      <Column fill gap="none">
        <Inline>
          <Txt variant="row" numberOfLines={1} style={styles.name}>
            {event.vesselName}
          </Txt>
          {!event.read && <Pill tone="info" label="New" />}
        </Inline>
        <Txt variant="small">{event.detail}</Txt>
        <Txt variant="caption" quiet style={styles.time}>
          {format.dateTime(event.occurredAt)}
        </Txt>
      </Column>
    </Touch>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: palette.tones.neutral.tint,
  },
  unread: { backgroundColor: palette.brand },
  name: { flex: 1 },
  time: { marginTop: space.xs },
}));
