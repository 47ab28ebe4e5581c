import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import darkMark from '../../assets/mark-dark.png';
import lightMark from '../../assets/mark-light.png';
import { useTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';

export function Wordmark() {
  const { t } = useTranslation();
  const mark = useTheme().colorScheme === 'dark' ? darkMark : lightMark;

  return (
    <View style={styles.wordmark}>
      <Image aria-hidden source={mark} style={styles.mark} />
      <AppText variant="title" color="link" allowFontScaling={false} style={styles.name}>
        {t('appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mark: { width: 42, height: 42, marginBottom: spacing.md },
  name: { fontSize: 38, lineHeight: 48, textTransform: 'lowercase' },
});
