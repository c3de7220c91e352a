import { StyleSheet } from 'react-native';
import { radius, space, type Tone, TOUCH_TARGET, usePalette } from '../../styles';
import { Column, Inline } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  /** Nothing is drawn without it, so a form can pass its error as it is. */
  text: string | undefined;
  action?: { label: string; onPress(): void };
}

export function Notice({ tone = 'info', icon, title, text, action }: Props) {
  const { ink, tint } = usePalette().tones[tone];
  if (!text) return null;
  return (
    <Inline
      role={tone === 'error' ? 'alert' : 'status'}
      gap="md"
      style={[styles.notice, { backgroundColor: tint, borderLeftColor: ink }]}
    >
      {icon && <Icon name={icon} size={20} colour={ink} />}
      <Column fill gap="none" style={styles.words}>
        {!!title && (
          <Txt variant="label" colour={ink}>
            {title}
          </Txt>
        )}
        <Txt variant="small" colour={ink}>
          {text}
        </Txt>
      </Column>
      {action && (
        <Touch onPress={() => action.onPress()} style={styles.action}>
          <Txt variant="label" colour={ink} style={styles.actionLabel}>
            {action.label}
          </Txt>
        </Touch>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: space.md, borderLeftWidth: 4, borderRadius: radius.card },
  words: { paddingVertical: space.md },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline', textAlign: 'center' },
});
