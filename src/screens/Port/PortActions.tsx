import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NamedSubject } from '../../../domain/subjects';
import { ActionTiles } from '../../components/ActionTiles';
import { AddToListSheet } from '../../components/lists/AddToListSheet';
import type { HeaderAction } from '../../components/Screen';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { portPath } from '../../store/portsApi';
import { PANEL_WIDTH, useWide } from '../../styles';

export function PortActions({ subject }: { subject: NamedSubject }) {
  const { navigate } = useScreenNavigation();
  const showOnMap = useShowOnMap();
  const exportCsv = useCsvExport();
  const [listing, setListing] = useState(false);
  const locode = subject.subjectId;

  const actions: (HeaderAction | false)[] = [
    { label: 'Add to list', icon: 'playlist-plus', onPress: () => setListing(true) },
    { label: 'Who can get there', icon: 'radar', onPress: () => navigate('Reach', { locode }) },
    !useWide() && {
      label: 'Show on map',
      icon: 'map-marker-outline',
      onPress: () => showOnMap({ port: locode }),
    },
    {
      label: 'Export traffic',
      icon: 'tray-arrow-down',
      onPress: () => exportCsv(`${portPath(locode)}/traffic.csv`, `${subject.subjectName} traffic`),
    },
  ];

  return (
    <View style={styles.tiles}>
      <ActionTiles actions={actions} />
      {listing && <AddToListSheet subject={subject} onClose={() => setListing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ tiles: { maxWidth: PANEL_WIDTH } });
