import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fixedColours, radius, space, themedStyles } from '../styles';
import { Column, Emblem, Txt, Wordmark } from './common';

/** The blue page behind sign-in and the steps that follow it. */
export function WelcomeFrame({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const clear = { paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, clear]}
      >
        <Column gap="xs" style={styles.brand}>
          <Emblem size={104} />
          <Wordmark />
          <Txt colour={fixedColours.white} style={styles.tagline}>
            Vessel tracking and port intelligence
          </Txt>
        </Column>
        <Column gap="gutter" style={styles.card}>
          <Txt role="heading" aria-level={2} variant="heading">
            {title}
          </Txt>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.brand },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    paddingHorizontal: space.gutter,
  },
  brand: { alignItems: 'center' },
  tagline: { textAlign: 'center' },
  card: {
    width: '100%',
    maxWidth: 420,
    padding: space.lg,
    borderRadius: radius.dialog,
    backgroundColor: palette.page,
  },
}));
