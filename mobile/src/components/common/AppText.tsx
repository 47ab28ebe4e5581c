import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import type { ColorName, Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { typography } from '../../styles/tokens';
import type { TextVariant } from '../../styles/tokens';

const MAX_FONT_SCALE = 2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes precedence over `color`. */
  tone?: Tone;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}: AppTextProps) {
  const { colors, tones } = useTheme();
  const appearance = { color: tone ? tones[tone].foreground : colors[color], textAlign: align };

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], appearance, style]}
      {...textProps}
    />
  );
}
