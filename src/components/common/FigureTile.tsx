import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, usePalette } from '../../styles';
import { Txt } from './Txt';

interface Props {
  label: string;
  value: string;
  caption?: string;
  /** The colour of the left edge. */
  edge?: string;
  /** White instead of grey, for use on a grey card. */
  onCard?: boolean;
}

export function FigureTile({ label, value, caption, edge, onCard }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const colours = {
    borderLeftColor: edge ?? palette.link,
    backgroundColor: onCard ? palette.page : palette.card,
  };
  return (
    <View role="group" aria-label={label} style={[styles.tile, colours]}>
      <Txt variant="small" quiet>
        {label}
      </Txt>
      <Txt variant="title">{value}</Txt>
      {!!caption && (
        <Txt variant="caption" quiet>
          {caption}
        </Txt>
      )}
    </View>
  );
}

/** Lays tiles out two to a row. */
export function FigureGrid({ children }: { children: ReactNode }) {
  return <View style={useStyles().grid}>{children}</View>;
}

const useStyles = themedStyles(() => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: space.md,
    borderLeftWidth: 4,
    borderRadius: radius.card,
  },
}));
