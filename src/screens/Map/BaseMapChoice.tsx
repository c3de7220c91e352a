import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BASE_MAPS, type BaseMap } from '../../../domain/map/baseMaps';
import { Inline, Touch, Txt } from '../../components/common';
import { INKS } from '../../map/inks';
import { radius, space, themedStyles, usePalette } from '../../styles';

const LABELS: Record<BaseMap, string> = { light: 'Light', dark: 'Dark', satellite: 'Satellite' };
const SHORE =
  'M-2-2h66l-5 9 4 7-12 5-3 9-11-2-6 8 3 8-13 4-7 12H-2zM122 20l-13 6-2 9-12 3-6 9 2 11h31zM74 27l6-3 3 5-6 4z';

interface Props {
  value: BaseMap;
  onChange(value: BaseMap): void;
}

export function BaseMapChoice({ value, onChange }: Props) {
  const styles = useStyles();
  const { onBrand, text } = usePalette();
  return (
    <Inline role="radiogroup" aria-label="Base map">
      {BASE_MAPS.map(baseMap => {
        const { water, land, coast } = INKS[baseMap];
        const chosen = baseMap === value;
        return (
          <Touch
            key={baseMap}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(baseMap)}
            style={[styles.choice, chosen && styles.chosen]}
          >
            <View aria-hidden style={{ backgroundColor: water }}>
              <Svg
                width="100%"
                height={56}
                viewBox="0 0 120 56"
                preserveAspectRatio="xMidYMid slice"
              >
                <Path d={SHORE} fill={land} stroke={coast} />
              </Svg>
            </View>
            <Txt variant="label" colour={chosen ? onBrand : text} style={styles.label}>
              {LABELS[baseMap]}
            </Txt>
          </Touch>
        );
      })}
    </Inline>
  );
}

const useStyles = themedStyles(palette => ({
  choice: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 2,
    borderColor: palette.rule,
    borderRadius: radius.card,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brand },
  label: { padding: space.xs, textAlign: 'center' },
}));
