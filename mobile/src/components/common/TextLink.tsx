import { StyleSheet } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface LabelledAction {
  label: string;
  onPress: () => void;
}

/** A small secondary action with a full-size touch target. */
export function TextLink({
  label,
  onPress,
  style,
}: LabelledAction & { style?: StyleProp<ViewStyle> }) {
  return (
    <Touchable onPress={onPress} style={[styles.touchTarget, style]}>
      <AppText variant="label" color="link" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.md,
  },
  label: { fontWeight: '700' },
});
