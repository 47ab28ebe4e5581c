import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { createStyleHook, useTheme } from '../../styles/theme';
import { radii } from '../../styles/tokens';
import { buildOutlinePath } from './outlinePath';
import type { OutlineLine } from './outlinePath';

interface OutlineTileProps {
  /** The rings of a zone or the segments of a trace. */
  lines: OutlineLine[];
  isArea?: boolean;
  width?: number;
  height?: number;
}

/** A small drawing of a zone or trace, for list rows, which hold no live map. */
export function OutlineTile({ lines, isArea = false, width = 64, height = 52 }: OutlineTileProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const path = useMemo(() => buildOutlinePath(lines, width, height), [lines, width, height]);

  return (
    <View aria-hidden style={styles.tile}>
      <Svg width={width} height={height}>
        <Path
          d={path}
          fill={isArea ? colors.primary : 'none'}
          fillOpacity={0.35}
          fillRule="evenodd"
          stroke={colors.link}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  tile: { borderRadius: radii.input, backgroundColor: colors.tint },
}));
