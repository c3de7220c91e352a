import { StyleSheet } from 'react-native';
import { LIST_COLOURS } from '../../../domain/lists';
import { fixedColours, radius, TOUCH_TARGET, usePalette } from '../../styles';
import { Column, Icon, Inline, Touch, Txt } from '../common';

export function ColourChoice({
  value,
  onChange,
}: {
  value: string;
  onChange(colour: string): void;
}) {
  const { rule } = usePalette();
  return (
    <Column gap="xs">
      <Txt variant="label">Colour</Txt>
      <Inline wrap role="radiogroup" aria-label="Colour">
        {Object.entries(LIST_COLOURS).map(([name, colour]) => (
          <Touch
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={colour === value}
            onPress={() => onChange(colour)}
            style={[styles.swatch, { backgroundColor: colour, borderColor: rule }]}
          >
            {colour === value && <Icon name="check" colour={fixedColours.white} />}
          </Touch>
        ))}
      </Inline>
    </Column>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
