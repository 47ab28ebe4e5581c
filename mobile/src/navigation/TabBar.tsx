import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { createStyleHook } from '../styles/theme';
import { radii, spacing } from '../styles/tokens';
import type { TabRoutes } from './routeTypes';

const TAB_ICONS = {
  Feed: 'home',
  Map: 'map',
  Projects: 'people',
  Traces: 'footsteps',
  Profile: 'person-circle',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const paddingBottom = Math.max(insets.bottom, spacing.sm);

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'textMuted';

        function handlePress() {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={23}
                color={color}
              />
            </View>
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {t(`tabs.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radii.card,
    // Android drops the radius of a view that gains a background after it was created.
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.tint },
}));
