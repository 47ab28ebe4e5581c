import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../styles/theme';

/** The root of every screen. Its header and footer apply the safe-area insets. */
export function Screen({ children }: PropsWithChildren) {
  return <View style={useStyles().screen}>{children}</View>;
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
