import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { UNKNOWN } from '../../../domain/format';
import { space } from '../../styles';
import { Txt } from './Txt';

interface Props {
  label: string;
  /** Null is shown as unknown. */
  value?: string | null;
  /** The basis of the value, below it. */
  note?: string | null;
  /** In place of `value`: a link, a pill. */
  children?: ReactNode;
}

export function DetailRow({ label, value, note, children }: Props) {
  const known = value != null && value !== UNKNOWN;
  return (
    <View style={styles.row}>
      <Txt variant="small" quiet style={styles.label}>
        {label}
      </Txt>
      <View style={styles.value}>
        {children ?? (
          <Txt selectable variant={known ? 'label' : 'small'} quiet={!known} style={styles.right}>
            {value ?? UNKNOWN}
          </Txt>
        )}
        {!!note && (
          <Txt variant="caption" quiet style={styles.right}>
            {note}
          </Txt>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingVertical: 2 },
  label: { maxWidth: '50%' },
  value: { flex: 1, alignItems: 'flex-end' },
  right: { textAlign: 'right' },
});
