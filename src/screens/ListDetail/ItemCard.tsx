import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ListItem } from '../../../domain/lists';
import { DetailRow, Row } from '../../components/common';
import { PortRow } from '../../components/ports/PortRow';
import { VesselRow } from '../../components/vessels/VesselRow';
import { radius, space, themedStyles } from '../../styles';
import type { FactColumn } from './itemColumns';

/** The rest are one tap away, on the vessel or port. */
const MOST_LINES = 7;

interface Props {
  item: ListItem;
  facts: FactColumn[];
  controls: ReactNode;
  onPress(): void;
}

export function ItemCard({ item, facts, ...row }: Props) {
  const styles = useStyles();
  const { id, vessel, port } = item;
  const known = facts.filter(({ cell }) => cell(item)).slice(0, MOST_LINES);
  return (
    <View style={styles.card}>
      {vessel && <VesselRow vessel={vessel} {...row} />}
      {port && <PortRow port={port} {...row} />}
      {!vessel && !port && <Row title={id} {...row} />}
      {known.length > 0 && (
        <View style={styles.facts}>
          {known.map(({ key, title, cell }) => (
            <DetailRow key={key} label={title} value={cell(item)} />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: { borderRadius: radius.card, backgroundColor: palette.card },
  facts: {
    marginHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
}));
