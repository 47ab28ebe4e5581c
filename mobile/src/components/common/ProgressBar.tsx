import { View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useReducedMotion } from 'react-native-reanimated';

import type { Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';

const BAR_HEIGHT = 8;

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'brand' }: ProgressBarProps) {
  const { colors, tones } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(fraction, 1) * 100)}
    >
      <Bar
        progress={fraction}
        animated={!isMotionReduced}
        width={null}
        height={BAR_HEIGHT}
        borderWidth={0}
        borderRadius={BAR_HEIGHT / 2}
        color={tones[tone].foreground}
        unfilledColor={colors.border}
      />
    </View>
  );
}
