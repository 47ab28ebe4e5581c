import { G, Path, Rect } from 'react-native-svg';

import type { DrawingPalette } from '../../styles/drawingPalettes';

const HOUSE_WIDTH = 60;
const STOREY_HEIGHT = 27;
const WINDOW_OFFSETS = [13, 36];

/** Each gable runs from the top left corner of the wall to its top right corner. */
const GABLE_PATHS = {
  pointed: 'l30 -26l30 26',
  stepped: 'h8v-9h8v-9h7v-9h14v9h7v9h8v9h8',
  bell: 'h6q10 -3 11 -18q1 -11 13 -11q12 0 13 11q1 15 11 18h6',
};

export interface HouseProps {
  x: number;
  storeyCount: number;
  gable: keyof typeof GABLE_PATHS;
  color: keyof DrawingPalette;
}

/** A canal house that stands on y = 0. */
export function House({
  x,
  storeyCount,
  gable,
  color,
  palette,
}: HouseProps & { palette: DrawingPalette }) {
  const wallHeight = storeyCount * STOREY_HEIGHT + 14;
  const upperStoreys = Array.from({ length: storeyCount - 1 }, (_, index) => index + 2);

  return (
    <G transform={`translate(${x} 0)`}>
      <Path
        d={`M0 0v${-wallHeight}${GABLE_PATHS[gable]}H${HOUSE_WIDTH + 0.5}V0z`}
        fill={palette[color]}
      />
      {upperStoreys.flatMap(storey =>
        WINDOW_OFFSETS.map((offset, column) => (
          <Rect
            key={`${storey} ${column}`}
            x={offset}
            y={-storey * STOREY_HEIGHT - 2}
            width={11}
            height={16}
            rx={2.5}
            fill={(storey + column + storeyCount) % 3 === 0 ? palette.window : palette.litWindow}
          />
        )),
      )}
      <Path d="M23 0v-19a7 7 0 0 1 14 0V0z" fill={palette.door} />
    </G>
  );
}
