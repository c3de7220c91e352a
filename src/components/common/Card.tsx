import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../../styles';
import { Column, Inline } from './Flex';
import { Txt } from './Txt';

export function Card({ style, ...view }: ViewProps) {
  const styles = useStyles();
  return <Column gap="sm" {...view} style={[styles.card, style]} />;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A titled group of cards or rows. */
export function Section({ title, action, children }: SectionProps) {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Inline>
        <Txt role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </Txt>
        {action}
      </Inline>
      {children}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  card: { padding: space.gutter, borderRadius: radius.card, backgroundColor: palette.card },
  title: { flex: 1, paddingVertical: space.xs },
}));
