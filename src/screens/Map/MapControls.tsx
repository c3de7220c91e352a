import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../components/common';
import { Disc } from '../../components/map/Disc';
import { VesselPickerSheet } from '../../components/vessels/VesselPickerSheet';
import { useMapChoices } from '../../hooks/useMapChoices';
import { useScreenNavigation } from '../../hooks/useScreen';
import type { MapSubject } from '../../map/subjects';
import { space } from '../../styles';
import { LayerSheet } from './LayerSheet';
import { MapSearch } from './MapSearch';

interface Props {
  /** The vessel that the replay disc opens. Without one, it asks which. */
  vesselId?: string;
  onFound(subject: MapSubject): void;
  /** Shown below the search field. */
  children: ReactNode;
}

export function MapControls({ vesselId, onFound, children }: Props) {
  const navigation = useScreenNavigation();
  const { listsOnly, choose } = useMapChoices();
  const [sheet, setSheet] = useState<'layers' | 'vessel'>();
  const close = () => setSheet(undefined);

  function replay(id: string) {
    close();
    navigation.navigate('History', { id });
  }

  return (
    <View style={[styles.controls, { top: useSafeAreaInsets().top + space.md }]}>
      <Column fill gap="sm" style={styles.search}>
        <MapSearch onFound={onFound} />
        {children}
      </Column>
      <Column gap="sm">
        <Disc label="Layers" icon="layers-outline" onPress={() => setSheet('layers')} />
        <Disc
          label="My lists only"
          icon="playlist-star"
          on={listsOnly}
          onPress={() => choose({ listsOnly: !listsOnly })}
        />
        <Disc
          label="Replay a track"
          icon="history"
          onPress={() => (vesselId ? replay(vesselId) : setSheet('vessel'))}
        />
        {sheet === 'layers' && <LayerSheet onClose={close} />}
        {sheet === 'vessel' && (
          <VesselPickerSheet
            title="Replay a track"
            onPick={({ id }) => replay(id)}
            onClose={close}
          />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: space.md,
    pointerEvents: 'box-none',
  },
  search: { maxWidth: 380, pointerEvents: 'box-none' },
});
