import Ionicons from '@expo/vector-icons/Ionicons';
import type { ColorRole } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;
export const ICON_FONT = Ionicons.font;

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorRole;
}

/** Always decoration: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}
