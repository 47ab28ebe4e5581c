import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';

/** The layout that the like button and the comment count share. */
export const counterStyles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 6,
  },
});
