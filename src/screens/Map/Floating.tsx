import { View, type ViewProps } from 'react-native';
import { floatShadow, radius, themedStyles } from '../../styles';

/** A plain card over the map. */
export function Floating({ style, ...view }: ViewProps) {
  return <View {...view} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles(palette => ({
  card: {
    ...floatShadow,
    borderRadius: radius.map,
    borderWidth: palette.dark ? 1 : 0,
    borderColor: palette.rule,
    backgroundColor: palette.page,
  },
}));
