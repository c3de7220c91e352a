import { useState } from 'react';
import type { NamedSubject } from '../../../domain/subjects';
import { Icon, Inline, Touch, Txt } from '../../components/common';
import { AddToListSheet } from '../../components/lists/AddToListSheet';
import type { HeaderAction } from '../../components/Screen';
import { useScreenNavigation } from '../../hooks/useScreen';
import { radius, space, themedStyles, usePalette } from '../../styles';

export function VesselActions({ subject }: { subject: NamedSubject }) {
  const styles = useStyles();
  const { ink } = usePalette().tones.info;
  const { navigate } = useScreenNavigation();
  const [listing, setListing] = useState(false);
  const vesselId = subject.subjectId;

  const actions: HeaderAction[] = [
    { label: 'Add to list', icon: 'playlist-plus', onPress: () => setListing(true) },
    {
      label: 'Create alert',
      icon: 'bell-plus-outline',
      onPress: () => navigate('RuleEditor', { vesselId }),
    },
    {
      label: 'Route to port',
      icon: 'map-marker-path',
      onPress: () => navigate('Route', { vesselId }),
    },
    {
      label: 'History track',
      icon: 'history',
      onPress: () => navigate('History', { id: vesselId }),
    },
  ];

  return (
    <Inline style={styles.row}>
      {actions.map(({ label, icon, onPress }) => (
        <Touch key={label} onPress={onPress} style={styles.action}>
          <Icon name={icon} colour={ink} />
          <Txt variant="tag" colour={ink} style={styles.label}>
            {label}
          </Txt>
        </Touch>
      ))}
      {listing && <AddToListSheet subject={subject} onClose={() => setListing(false)} />}
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  row: { alignItems: 'stretch' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    backgroundColor: palette.tones.info.tint,
  },
  label: { textAlign: 'center' },
}));
