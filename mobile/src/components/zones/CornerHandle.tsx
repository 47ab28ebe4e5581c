import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';
import { radii, sizes } from '../../styles/tokens';

/** The `content` of a corner's marker: a dot inside a full-size touch target. */
export function CornerHandle({ isSelected }: { isSelected: boolean }) {
  const styles = useStyles();

  return (
    <View collapsable={false} style={styles.touchTarget}>
      <View style={[styles.dot, isSelected && styles.selectedDot]} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  touchTarget: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.link,
    backgroundColor: colors.background,
  },
  selectedDot: { width: 30, height: 30, borderColor: colors.text, backgroundColor: colors.primary },
}));
