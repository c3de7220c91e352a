import type { RouteVariant } from '../../../domain/routes/route';
import { describeExtra, formatDays, formatVariantTitle } from '../../../domain/routes/wording';
import { Column, Icon, Touch, Txt } from '../../components/common';
import { useFormat } from '../../hooks/useSession';
import { radius, space, themedStyles, usePalette } from '../../styles';
import { variantColour } from './routeShapes';

interface Props {
  variants: RouteVariant[];
  chosen: number;
  onChoose(index: number): void;
}

/** The variants in the colours of their lines, each with what it adds to the shortest. */
export function VariantChoice({ variants, chosen, onChoose }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const format = useFormat();
  return (
    <Column gap="sm" role="radiogroup" aria-label="Routes">
      {variants.map((variant, index) => {
        const colour = variantColour(index, palette);
        const isChosen = index === chosen;
        return (
          <Touch
            key={variant.via.join()}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(index)}
            style={[styles.row, isChosen && { borderColor: colour }]}
          >
            <Icon name={isChosen ? 'radiobox-marked' : 'radiobox-blank'} colour={colour} />
            <Column fill gap="none">
              <Txt variant="label">{formatVariantTitle(variant, variants)}</Txt>
              <Txt variant="small" quiet>
                {index === 0
                  ? `Shortest · ${format.distance(variant.distanceNm)} · ${formatDays(variant.days)}`
                  : describeExtra(variant, variants[0], format)}
              </Txt>
            </Column>
          </Touch>
        );
      })}
    </Column>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: palette.page,
    borderRadius: radius.card,
    backgroundColor: palette.page,
  },
}));
