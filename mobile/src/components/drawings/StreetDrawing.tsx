import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import { drawingPalettes } from '../../styles/drawingPalettes';
import type { DrawingPalette } from '../../styles/drawingPalettes';
import { useTheme } from '../../styles/theme';
import { House } from './House';
import type { HouseProps } from './House';

const HOUSES: HouseProps[] = [
  { x: -32, storeyCount: 4, gable: 'stepped', color: 'houseSoft' },
  { x: 28, storeyCount: 3, gable: 'pointed', color: 'houseBright' },
  { x: 88, storeyCount: 4, gable: 'bell', color: 'houseDeep' },
  { x: 148, storeyCount: 3, gable: 'pointed', color: 'housePale' },
  { x: 208, storeyCount: 3, gable: 'stepped', color: 'houseDark' },
  { x: 268, storeyCount: 4, gable: 'pointed', color: 'houseSoft' },
  { x: 328, storeyCount: 4, gable: 'stepped', color: 'houseBright' },
  { x: 388, storeyCount: 3, gable: 'bell', color: 'houseDeep' },
];
const TREE_POSITIONS = [30, 150, 270, 392];

/** The ground is y = 0, and the sky is above it at negative y. */
const VIEW_BOXES = { wide: '0 -220 410 250', square: '84 -206 250 250' };

function Tree({ x, palette }: { x: number; palette: DrawingPalette }) {
  return (
    <G transform={`translate(${x} 14)`}>
      <Rect x={-2.5} y={-40} width={5} height={40} rx={1.5} fill={palette.trunk} />
      <Circle cy={-56} r={22} fill={palette.foliage} />
      <Circle cx={-14} cy={-45} r={15} fill={palette.foliageLight} />
      <Circle cx={15} cy={-46} r={14} fill={palette.foliageDark} />
    </G>
  );
}

/** A row of canal houses, by day or by night with the theme. It fills its parent. */
export function StreetDrawing({ crop }: { crop: keyof typeof VIEW_BOXES }) {
  const palette = drawingPalettes[useTheme().colorScheme];
  const backgroundColor = palette.sky;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }]}>
      <View style={styles[crop]}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOXES[crop]}>
          <Circle cx={crop === 'wide' ? 340 : 236} cy={-156} r={21} fill={palette.sun} />
          <Rect x={128} y={-178} width={58} height={15} rx={7.5} fill={palette.cloud} />
          <Rect x={142} y={-188} width={28} height={20} rx={10} fill={palette.cloud} />
          {HOUSES.map(house => (
            <House key={house.x} {...house} palette={palette} />
          ))}
          <Rect x={-10} width={430} height={50} fill={palette.ground} />
          {TREE_POSITIONS.map(x => (
            <Tree key={x} x={x} palette={palette} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  wide: { width: '100%', aspectRatio: 410 / 250 },
  square: { width: '100%', aspectRatio: 1 },
});
