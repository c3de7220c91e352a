import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../styles';
import { Inline } from '../common';

/** A card's last line: its state or main buttons, with icon buttons in the corner. */
export function CardActions({ lead, children }: { lead: ReactNode; children?: ReactNode }) {
  return (
    <Inline>
      <Inline fill wrap>
        {lead}
      </Inline>
      <Inline gap="none" style={styles.icons}>
        {children}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({ icons: { margin: -space.sm, marginLeft: 0 } });
