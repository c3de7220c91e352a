import { Text, type TextProps } from 'react-native';
import { textStyles, type TextVariant, usePalette } from '../../styles';

interface Props extends TextProps {
  variant?: TextVariant;
  quiet?: boolean;
  colour?: string;
}

export function Txt({ variant = 'body', quiet, colour, style, ...text }: Props) {
  const palette = usePalette();
  const color = colour ?? (quiet ? palette.quiet : palette.text);
  return <Text {...text} style={[textStyles[variant], { color }, style]} />;
}
