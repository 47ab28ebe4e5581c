import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { drawingPalettes } from '../../styles/drawingPalettes';
import { useTheme } from '../../styles/theme';
import { House } from '../drawings/House';
import type { HouseProps } from '../drawings/House';

const STREET_PATH = 'M-10 88H370M-10 12H100M232 40H370M100 -10V130M232 -10V130';
const HOUSE_SCALE = 0.36;

const HOUSES: (HouseProps & { y: number })[] = [
  { x: 22, y: 78, storeyCount: 3, gable: 'bell', color: 'houseSoft' },
  { x: 44, y: 78, storeyCount: 2, gable: 'pointed', color: 'housePale' },
  { x: 128, y: 78, storeyCount: 3, gable: 'stepped', color: 'houseDeep' },
  { x: 150, y: 78, storeyCount: 2, gable: 'pointed', color: 'houseBright' },
];

const TREES = [
  { cx: 268, cy: 66, r: 11, color: 'foliage' },
  { cx: 285, cy: 61, r: 8, color: 'foliageLight' },
  { cx: 326, cy: 66, r: 10, color: 'foliageDark' },
  { cx: 276, cy: 18, r: 9, color: 'foliageLight' },
  { cx: 40, cy: 110, r: 9, color: 'foliageLight' },
] as const;

/** A schematic trip from a home in a privacy zone. It shows no real position. */
export function TripDrawing({ isDeviceOnly }: { isDeviceOnly: boolean }) {
  const { colors, colorScheme } = useTheme();
  const palette = drawingPalettes[colorScheme];

  return (
    <View aria-hidden style={[styles.drawing, { backgroundColor: palette.sky }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 128" fill="none">
        <Path d={STREET_PATH} stroke={palette.cloud} strokeWidth={14} />
        {TREES.map(({ color, ...circle }) => (
          <Circle key={circle.cx} {...circle} fill={palette[color]} />
        ))}
        <Circle
          cx={142}
          cy={64}
          r={56}
          fill={colors.textMuted}
          fillOpacity={0.12}
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeDasharray="5 4"
        />
        {HOUSES.map(({ x, y, ...house }) => (
          <G key={x} transform={`translate(${x} ${y}) scale(${HOUSE_SCALE})`}>
            <House {...house} x={0} palette={palette} />
          </G>
        ))}
        <G strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={isDeviceOnly ? 'M172 88H100V47' : 'M139 88H190'}
            stroke={colors.textMuted}
            strokeWidth={4}
            strokeDasharray="0.1 7.9"
          />
          {!isDeviceOnly && (
            <>
              <Path d="M199 88H232V40H318" stroke={colors.link} strokeWidth={6} />
              <Circle
                cx={318}
                cy={40}
                r={8}
                fill={colors.link}
                stroke={colors.background}
                strokeWidth={3}
              />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: 360 / 128 },
});
