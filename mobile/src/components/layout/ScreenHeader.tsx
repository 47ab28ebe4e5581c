import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_HEADER_FONT_SCALE, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { OfflineBanner } from '../states/OfflineBanner';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  /** Shows a cross instead of the back arrow, for a screen that slides up. */
  isModal?: boolean;
  /** False for a screen whose content never leaves the device. */
  hasOfflineBanner?: boolean;
}

/** The header of a stacked screen, with plain icon buttons as `children`. */
export function ScreenHeader({
  title,
  isModal = false,
  hasOfflineBanner = true,
  children,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paddingTop = useSafeAreaInsets().top;

  return (
    <View style={{ paddingTop }}>
      <View style={styles.row}>
        <IconButton
          variant="plain"
          icon={isModal ? 'close' : 'chevron-back'}
          label={t(isModal ? 'actions.close' : 'actions.back')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.title}>
          {!!title && (
            <AppText
              role="heading"
              variant="subheading"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
          )}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
      {hasOfflineBanner && <OfflineBanner />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: 6 },
  title: { flex: 1 },
  actions: { flexDirection: 'row', minWidth: sizes.touchTarget },
});
