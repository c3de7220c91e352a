import { View } from 'react-native';
import { space, themedStyles } from '../../styles';
import { Txt } from '../common';

export interface Figure {
  text: string;
  note?: string;
  colour?: string;
}

export interface FigureRow {
  label: string;
  figures: Figure[];
  /** A total. */
  strong?: boolean;
}

interface Props {
  label: string;
  /** The first is over the rows' labels. */
  headings: string[];
  rows: FigureRow[];
}

/** A few columns of figures side by side, narrow enough for a phone. */
export function FigureTable({ label, headings, rows }: Props) {
  const styles = useStyles();
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.head]}>
        {headings.map((heading, i) => (
          <Txt
            key={i}
            role="columnheader"
            variant="tag"
            quiet
            style={[styles.cell, i > 0 && styles.right]}
          >
            {heading}
          </Txt>
        ))}
      </View>
      {rows.map(row => (
        <View key={row.label} role="row" style={[styles.row, row.strong && styles.total]}>
          <Txt role="rowheader" variant={row.strong ? 'label' : 'small'} style={styles.cell}>
            {row.label}
          </Txt>
          {row.figures.map(({ text, note, colour }, i) => (
            <View key={i} role="cell" style={styles.cell}>
              <Txt variant={row.strong ? 'label' : 'small'} colour={colour} style={styles.right}>
                {text}
              </Txt>
              {!!note && (
                <Txt variant="caption" quiet style={styles.right}>
                  {note}
                </Txt>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    gap: space.xs,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.rule,
  },
  head: { alignItems: 'flex-end', paddingTop: 0, borderTopWidth: 0 },
  total: { borderTopColor: palette.outline },
  cell: { flex: 1, minWidth: 0 },
  right: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
