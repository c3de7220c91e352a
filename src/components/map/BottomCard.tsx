import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { floatShadow, radius, READING_WIDTH, space, themedStyles } from '../../styles';

interface Props extends Pick<ViewProps, 'style' | 'onLayout'> {
  children: ReactNode;
}

/** Goes below a map, whose last strip it overlaps with its rounded top. Scrolls when it is tall. */
export function BottomCard({ children, style, onLayout }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} onLayout={onLayout}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** The `padding` of a map that has a BottomCard below it. */
export const ABOVE_BOTTOM_CARD = { bottom: radius.sheet };

const useStyles = themedStyles(palette => ({
  card: {
    ...floatShadow,
    maxHeight: '55%',
    marginTop: -radius.sheet,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.card,
  },
  content: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.lg,
  },
}));
