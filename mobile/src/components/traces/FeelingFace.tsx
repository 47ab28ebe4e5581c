import type { TripFeeling } from '@nabura/domain/traces';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from '../../styles/palettes';
import { useTheme } from '../../styles/theme';

const MOUTH_PATHS: Record<TripFeeling, string> = {
  1: 'M8 17 Q12 10.5 16 17 Z',
  2: 'M8.2 16.3 Q12 13 15.8 16.3',
  3: 'M8.3 15.2 H15.7',
  4: 'M8 14.2 Q12 18.2 16 14.2',
  5: 'M7.5 13.5 Q12 21.5 16.5 13.5 Z',
};

interface FeelingFaceProps {
  feeling: TripFeeling;
  size: number;
  color: ColorName;
}

/** Ionicons has two faces, and the scale needs five. */
export function FeelingFace({ feeling, size, color }: FeelingFaceProps) {
  const stroke = useTheme().colors[color];

  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Circle cx={12} cy={12} r={10.2} stroke={stroke} strokeWidth={1.6} />
      <Circle cx={8.8} cy={9.6} r={1.15} fill={stroke} />
      <Circle cx={15.2} cy={9.6} r={1.15} fill={stroke} />
      <Path
        d={MOUTH_PATHS[feeling]}
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
