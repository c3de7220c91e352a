import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../styles';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'md', fill, style, ...view }: Props) {
  const spacing = { gap: gap === 'none' ? 0 : space[gap] };
  return <View {...view} style={[spacing, fill && styles.fill, style]} />;
}

export function Inline({ gap = 'sm', wrap, style, ...view }: Props & { wrap?: boolean }) {
  return <Column {...view} gap={gap} style={[styles.inline, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
