import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { LinkingOptions } from '@react-navigation/native';
import { useMemo } from 'react';
import type { PropsWithChildren } from 'react';

import { SheetProvider } from '../components/sheets/SheetProvider';
import { useTheme } from '../styles/theme';
import type { StackRoutes } from './routeTypes';

export function NavigationRoot({
  linking,
  children,
}: PropsWithChildren<{ linking?: LinkingOptions<StackRoutes> }>) {
  const { colors, colorScheme } = useTheme();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...colors, card: colors.background, notification: colors.danger },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={navigationTheme} linking={linking}>
      <SheetProvider>{children}</SheetProvider>
    </NavigationContainer>
  );
}
