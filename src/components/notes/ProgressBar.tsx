import { View } from 'react-native';
import { radius, themedStyles } from '../../styles';
import { Column, Txt } from '../common';

export function ProgressBar({ label, share }: { label: string; share: number }) {
  const styles = useStyles();
  const percent = Math.round(share * 100);
  return (
    <Column gap="xs" role="progressbar" aria-label={label} aria-valuenow={percent}>
      <Txt variant="caption" quiet>
        {label}
      </Txt>
      <View style={styles.track}>
        <View style={[styles.done, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  track: { overflow: 'hidden', borderRadius: radius.round, backgroundColor: palette.rule },
  done: { height: 6, backgroundColor: palette.control },
}));
