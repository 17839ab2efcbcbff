import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type ColorName } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Hidden from screen readers; the text or control around it carries the meaning. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
