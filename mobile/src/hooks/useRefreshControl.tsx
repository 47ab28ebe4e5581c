import { RefreshControl } from 'react-native';

import { useTheme } from '../styles/theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns a list's `refreshControl`. It spins for a pull only, not for a background refetch. */
export function useRefreshControl(refresh: () => unknown) {
  const { colors } = useTheme();
  const [runRefresh, isRefreshing] = useAsyncAction(async () => refresh());

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={runRefresh}
      tintColor={colors.link}
      colors={[colors.link]}
      progressBackgroundColor={colors.raised}
    />
  );
}
