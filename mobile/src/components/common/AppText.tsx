import { Text } from 'react-native';
import type { TextProps } from 'react-native';

import type { ColorName, Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { typography } from '../../styles/tokens';
import type { TextVariant } from '../../styles/tokens';

const MAX_FONT_SCALE = 2;

/** Titles start large, so they grow less, as the systems' own text styles do. */
const MAX_TITLE_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
  subheading: 1.7,
  button: 1.6,
};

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
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[typography[variant], appearance, style]}
      {...textProps}
    />
  );
}
