import type { ReactNode } from 'react';
import { ScrollView, View, type ViewProps } from 'react-native';
import { floatShadow, radius, READING_WIDTH, space, themedStyles } from '../../styles';

interface Props extends Pick<ViewProps, 'style' | 'onLayout'> {
  children: ReactNode;
  /** Stays visible while the rest scrolls. */
  footer?: ReactNode;
}

/** Goes below a map, whose last strip it overlaps with its rounded top. Scrolls when it is tall. */
export function BottomCard({ children, footer, style, onLayout }: Props) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]} onLayout={onLayout}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, styles.content, !!footer && styles.aboveFooter]}
      >
        {children}
      </ScrollView>
      {!!footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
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
  column: {
    width: '100%',
    maxWidth: READING_WIDTH,
    alignSelf: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
  },
  content: { paddingVertical: space.lg },
  aboveFooter: { paddingBottom: space.xs },
  footer: { paddingTop: space.sm, paddingBottom: space.lg },
}));
