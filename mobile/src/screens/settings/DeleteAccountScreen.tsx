import { canEditProject } from '@nabura/domain/permissions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Banner } from '../../components/common/Banner';
import { Icon } from '../../components/common/Icon';
import { PillButton } from '../../components/common/PillButton';
import { RowGroup } from '../../components/common/RowGroup';
import { Section } from '../../components/common/Section';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { DataDownloadRow } from '../../components/settings/DataDownloadRow';
import { useDeleteAccount } from '../../hooks/settings/useDeleteAccount';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { spacing } from '../../styles/tokens';

const ERASED_ITEMS = [
  { name: 'profile', icon: 'person-outline' },
  { name: 'responses', icon: 'footsteps-outline' },
  { name: 'participation', icon: 'heart-outline' },
  { name: 'device', icon: 'phone-portrait-outline' },
] as const;

export function DeleteAccountScreen() {
  const { t } = useTranslation('settings');
  const [shouldDeleteContent, setShouldDeleteContent] = useState(false);
  const { confirmDeletion, isDeleting } = useDeleteAccount();
  const organisedProjectCount = useJoinedProjects()?.filter(canEditProject).length ?? 0;

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} />
      <ScrollContent>
        <AppText color="textMuted">{t('deletion.introduction')}</AppText>
        {organisedProjectCount > 0 && (
          <Banner
            tone="warning"
            title={t('deletion.organiserTitle', { count: organisedProjectCount })}
            message={t('deletion.organiserMessage')}
          />
        )}
        <Section title={t('deletion.erasedTitle')}>
          <SurfaceCard>
            {ERASED_ITEMS.map(({ name, icon }) => (
              <View key={name} style={styles.item}>
                <Icon name={icon} size={20} color="danger" />
                <AppText variant="secondary" style={styles.itemText}>
                  {t(`deletion.items.${name}`)}
                </AppText>
              </View>
            ))}
          </SurfaceCard>
        </Section>
        <Section title={t('deletion.retainedTitle')}>
          <AppText color="textMuted">
            {t(shouldDeleteContent ? 'deletion.erasedContent' : 'deletion.retainedContent')}
          </AppText>
          <ChoiceRow
            role="checkbox"
            label={t('deletion.includeContent')}
            isChecked={shouldDeleteContent}
            onPress={() => setShouldDeleteContent(!shouldDeleteContent)}
          />
        </Section>
        <RowGroup>
          <DataDownloadRow />
        </RowGroup>
        <PillButton
          variant="danger"
          label={t('deletion.title')}
          isLoading={isDeleting}
          onPress={() => confirmDeletion({ shouldDeleteContent })}
          style={styles.button}
        />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  itemText: { flex: 1 },
  button: { marginTop: spacing.md },
});
