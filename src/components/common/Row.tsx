import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, usePalette } from '../../styles';
import { Column, Inline } from './Flex';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';
import { Txt } from './Txt';

interface Props {
  title: string;
  caption?: string;
  icon?: IconName;
  /** In place of the icon: a colour dot, an avatar. */
  leading?: ReactNode;
  /** Shown at the right, as part of the row: a pill, a time. */
  detail?: ReactNode;
  /** Controls of their own at the right: a switch, icon buttons. */
  controls?: ReactNode;
  danger?: boolean;
  onPress?(): void;
}

/** A grey row with a label over a caption. */
export function Row({ title, caption, icon, leading, detail, controls, danger, onPress }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const warning = danger ? palette.tones.error.ink : undefined;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} colour={warning ?? palette.control} />}
      <Column fill gap="none">
        <Txt variant="row" colour={warning} numberOfLines={2}>
          {title}
        </Txt>
        {!!caption && (
          <Txt variant="small" quiet>
            {caption}
          </Txt>
        )}
      </Column>
      {detail}
      {onPress && !controls && !detail && <Icon name="chevron-right" />}
    </>
  );
  const main = [styles.main, !!controls && styles.besideControls];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touch onPress={() => onPress()} style={main}>
          {content}
        </Touch>
      ) : (
        <View style={main}>{content}</View>
      )}
      {!!controls && (
        <Inline gap="none" style={styles.controls}>
          {controls}
        </Inline>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: palette.card },
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderRadius: radius.card,
  },
  besideControls: { paddingRight: space.xs },
  controls: { paddingRight: space.sm },
}));
