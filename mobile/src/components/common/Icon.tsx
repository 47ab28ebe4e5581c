import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { ColorName, Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the control that holds the icon carries the label. */
export function Icon({ name, size = 22, color = 'text', tone }: IconProps) {
  const { colors, tones } = useTheme();
  const iconColor = tone ? tones[tone].foreground : colors[color];

  return <Ionicons aria-hidden name={name} size={size} color={iconColor} />;
}
