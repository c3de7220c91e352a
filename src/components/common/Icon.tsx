import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { usePalette } from '../../styles';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  size?: number;
  colour?: string;
}

export function Icon({ name, size = 24, colour }: Props) {
  const palette = usePalette();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={colour ?? palette.quiet} />
  );
}
