import { LEGAL_DOCUMENT_NAMES } from '@nabura/domain/legal/document';
import type { LegalDocumentName } from '@nabura/domain/legal/document';
import { getLegalDocument } from '@nabura/domain/legal/getLegalDocument';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import type { IconName } from '../../components/common/Icon';
import { IconRow } from '../../components/common/IconRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { StreetDrawing } from '../../components/drawings/StreetDrawing';
import { Wordmark } from '../../components/drawings/Wordmark';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { usePlatform } from '../../context/PlatformContext';
import { useLanguage } from '../../hooks/useFormatters';
import type { ScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';

const DOCUMENT_ICONS: Record<LegalDocumentName, IconName> = {
  privacy: 'lock-closed-outline',
  rules: 'people-outline',
};

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation('settings');
  const { config } = usePlatform();
  const language = useLanguage();

  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollContent>
        <SurfaceCard isFlush>
          <View style={styles.drawing}>
            <StreetDrawing crop="wide" />
          </View>
          <View style={styles.introduction}>
            <Wordmark />
            <AppText>{t('about.message')}</AppText>
            <AppText variant="secondary" color="textMuted" selectable>
              {t('about.version', { version: config.appVersion })}
            </AppText>
          </View>
        </SurfaceCard>
        <RowGroup>
          {LEGAL_DOCUMENT_NAMES.map(document => (
            <IconRow
              key={document}
              icon={DOCUMENT_ICONS[document]}
              title={getLegalDocument(document, language).title}
              onPress={() => navigation.navigate('LegalDocument', { document })}
            />
          ))}
          <IconRow
            icon="code-slash-outline"
            title={t('licenses.title')}
            onPress={() => navigation.navigate('LicenseList')}
          />
        </RowGroup>
        <AppText variant="caption" color="textMuted" align="center">
          {t('about.mapCredit')}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  drawing: { width: '100%', aspectRatio: 1.7 },
  introduction: { gap: spacing.sm, padding: spacing.lg },
});
