import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, usePalette } from '../../styles';
import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  title: string;
  /** One sentence that names the next step. */
  text: string;
  action?: { label: string; onPress(): void };
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, action, children }: Props) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={40} colour={usePalette().control} />
      <Txt variant="section" style={styles.words}>
        {title}
      </Txt>
      <Txt variant="small" quiet style={styles.words}>
        {text}
      </Txt>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.xl },
  words: { textAlign: 'center', maxWidth: 380 },
  action: { marginTop: space.sm },
});
