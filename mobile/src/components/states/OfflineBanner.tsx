import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { createStyleHook } from '../../styles/theme';
import { MAX_HEADER_FONT_SCALE, radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** `isInline` omits the margins, for use inside a screen's content. */
export function OfflineBanner({ isInline = false }: { isInline?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();

  if (useIsOnline()) {
    return null;
  }
  return (
    <View role="status" style={[styles.banner, !isInline && styles.margins]}>
      <Icon name="cloud-offline-outline" size={20} color="onNotice" />
      <AppText
        variant="label"
        color="onNotice"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.message}
      >
        {t('delivery.offline')}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: colors.notice,
  },
  margins: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  message: { flex: 1 },
}));
