import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { StatusBarScrim } from './StatusBarScrim';

interface FloatingHeaderProps extends PropsWithChildren {
  /** Turns the header into an opaque bar that shows `title`. See `useHeroScroll`. */
  isOpaque?: boolean;
  title?: string;
}

/** Round buttons above a photo or map. Render it last, with floating icon buttons as `children`. */
export function FloatingHeader({ isOpaque = false, title, children }: FloatingHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;

  return (
    <View style={[styles.header, isOpaque && styles.opaque, { paddingTop }]}>
      {!isOpaque && <StatusBarScrim />}
      <IconButton
        variant="floating"
        icon="chevron-back"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {isOpaque && (
          <AppText aria-hidden variant="button" align="center" numberOfLines={1}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  title: { flex: 1, pointerEvents: 'none' },
}));
