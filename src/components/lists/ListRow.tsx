import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { List } from '../../../domain/lists';
import { countOf } from '../../../domain/text';
import { useFailureBanner } from '../../hooks/useBanner';
import { useChangeListMutation } from '../../store/listsApi';
import { fixedColours, radius } from '../../styles';
import { Icon, Row, Toggle } from '../common';

interface Props {
  list: List;
  controls: ReactNode;
  onPress?(): void;
}

export function ListRow({ list, ...row }: Props) {
  const badge = (
    <View style={[styles.badge, { backgroundColor: list.colour }]}>
      <Icon
        name={list.type === 'vessel' ? 'ferry' : 'anchor'}
        size={20}
        colour={fixedColours.white}
      />
    </View>
  );
  return (
    <Row {...row} leading={badge} title={list.name} caption={countOf(list.itemCount, list.type)} />
  );
}

/** Switches a list's map layer, for the whole team. */
export function ListLayerToggle({ list }: { list: List }) {
  const [changeList] = useChangeListMutation();
  const showFailure = useFailureBanner();
  return (
    <Toggle
      label={`Show ${list.name} on the map`}
      value={list.showOnMap}
      onChange={showOnMap => changeList({ id: list.id, showOnMap }).unwrap().catch(showFailure)}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
