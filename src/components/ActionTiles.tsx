import { radius, space, themedStyles, usePalette } from '../styles';
import { Icon, Inline, Touch, Txt } from './common';
import type { HeaderAction } from './Screen';

/** What can be done with a vessel or port, in one row. */
export function ActionTiles({ actions }: { actions: (HeaderAction | false)[] }) {
  const styles = useStyles();
  const { ink } = usePalette().tones.info;
  return (
    <Inline style={styles.row}>
      {actions.map(
        action =>
          action && (
            <Touch key={action.label} onPress={() => action.onPress()} style={styles.action}>
              <Icon name={action.icon} colour={ink} />
              <Txt variant="tag" colour={ink} style={styles.label}>
                {action.label}
              </Txt>
            </Touch>
          ),
      )}
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  row: { alignItems: 'stretch' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.card,
    backgroundColor: palette.tones.info.tint,
  },
  label: { textAlign: 'center' },
}));
