import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';

import type { ColorName, Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';

const MAX_INLINE_SCALE = 1.6;

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  /** For an icon in a line of text: it grows with the system's text size. */
  isInline?: boolean;
}

/** Decorative: the control that holds the icon carries the label. */
export function Icon({ name, size = 22, color = 'text', tone, isInline = false }: IconProps) {
  const { colors, tones } = useTheme();
  const iconColor = tone ? tones[tone].foreground : colors[color];

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={iconColor}
      allowFontScaling={isInline}
      maxFontSizeMultiplier={MAX_INLINE_SCALE}
    />
  );
}
