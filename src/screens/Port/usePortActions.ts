import type { Port } from '../../../domain/ports/port';
import type { HeaderAction } from '../../components/Screen';
import { useCsvExport } from '../../hooks/useCsvExport';
import { useScreenNavigation } from '../../hooks/useScreen';
import { useShowOnMap } from '../../hooks/useShowOnMap';
import { portPath } from '../../store/portsApi';
import { useWide } from '../../styles';

export function usePortActions({ locode, name }: Port, onAddToList: () => void): HeaderAction[] {
  const { navigate } = useScreenNavigation();
  const showOnMap = useShowOnMap();
  const exportCsv = useCsvExport();
  const showOnMapAction: HeaderAction = {
    label: 'Show on map',
    icon: 'map-marker-outline',
    onPress: () => showOnMap({ port: locode }),
  };
  return [
    { label: 'Add to list', icon: 'playlist-plus', onPress: onAddToList },
    { label: 'Who can get there', icon: 'radar', onPress: () => navigate('Reach', { locode }) },
    // At desktop width the map is already beside the port.
    ...(useWide() ? [] : [showOnMapAction]),
    {
      label: 'Export traffic',
      icon: 'tray-arrow-down',
      onPress: () => exportCsv(`${portPath(locode)}/traffic.csv`, `${name} traffic`),
    },
  ];
}
