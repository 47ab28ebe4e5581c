import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import type { Tone } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';

const WIDTH = 260;
const HEIGHT = 112;
const RADIUS = 48;

const CONFETTI: [x: number, y: number, angle: number, tone: Tone][] = [
  [14, 44, 30, 'event'],
  [40, 14, -40, 'idea'],
  [44, 72, 70, 'challenge'],
  [64, 42, 15, 'brand'],
  [70, 98, -25, 'place'],
  [82, 10, 55, 'building'],
  [176, 12, -50, 'brand'],
  [182, 98, 40, 'idea'],
  [192, 52, -15, 'report'],
  [214, 20, 35, 'challenge'],
  [218, 82, -65, 'event'],
  [242, 48, 20, 'place'],
];

/** A trophy in a circle, surrounded by confetti once the challenge is completed. */
export function ChallengeEmblem({ isCompleted }: { isCompleted: boolean }) {
  const { tones } = useTheme();

  return (
    <View aria-hidden style={styles.emblem}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={WIDTH / 2} cy={HEIGHT / 2} r={RADIUS} fill={tones.challenge.background} />
        {isCompleted &&
          CONFETTI.map(([x, y, angle, tone]) => (
            <Rect
              key={x}
              width={11}
              height={5}
              rx={2.5}
              transform={`translate(${x} ${y}) rotate(${angle})`}
              fill={tones[tone].foreground}
            />
          ))}
      </Svg>
      <View style={styles.trophy}>
        <Icon name={isCompleted ? 'trophy' : 'trophy-outline'} size={46} tone="challenge" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  emblem: { alignItems: 'center', justifyContent: 'center' },
  trophy: { position: 'absolute' },
});
