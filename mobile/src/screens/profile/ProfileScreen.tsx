import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OwnChallengeSection } from '../../components/challenges/OwnChallengeSection';
import { IconButton } from '../../components/common/IconButton';
import { IconRow } from '../../components/common/IconRow';
import { RowGroup } from '../../components/common/RowGroup';
import { CONTRIBUTION_APPEARANCES } from '../../components/contributions/appearances';
import { OwnEventSection } from '../../components/events/OwnEventSection';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TabHeader } from '../../components/layout/TabHeader';
import { ContributionPreviewSection } from '../../components/profile/ContributionPreviewSection';
import { OutboxRow } from '../../components/profile/OutboxRow';
import { ProfileCard } from '../../components/profile/ProfileCard';
import { OwnQuestionnaireSections } from '../../components/questionnaires/OwnQuestionnaireSections';
import { useUnsentContributions } from '../../hooks/contributions/useUnsentContributions';
import { useTagRefreshControl } from '../../hooks/projects/useTagRefreshControl';
import { useUnsentItems } from '../../hooks/useOutbox';
import { spacing } from '../../styles/tokens';

export function ProfileScreen() {
  const { t } = useTranslation(['common', 'contributions', 'settings']);
  const navigation = useNavigation();
  const unsentItems = useUnsentItems();
  const unsentContributions = useUnsentContributions();
  const refreshControl = useTagRefreshControl([
    'Me',
    'ContributionList',
    'Event',
    'Challenge',
    'Questionnaire',
  ]);

  const hasUnsentItems = unsentItems.length > 0;
  const outboxRow = <OutboxRow items={unsentItems} />;
  const openSettings = () => navigation.navigate('Preferences');

  return (
    <Screen>
      <TabHeader title={t('tabs.Profile')}>
        <IconButton icon="settings-outline" label={t('settings:title')} onPress={openSettings} />
      </TabHeader>
      <ScrollContent refreshControl={refreshControl}>
        <ProfileCard />
        {hasUnsentItems && <RowGroup>{outboxRow}</RowGroup>}
        <OwnQuestionnaireSections />
        <ContributionPreviewSection
          title={t('contributions:own.title')}
          path="/me/contributions"
          rowCount={3}
          leadingItems={unsentContributions}
          onSeeAll={() => navigation.navigate('OwnContributions')}
          emptyRow={
            <IconRow
              {...CONTRIBUTION_APPEARANCES.idea}
              title={t('contributions:own.emptyTitle')}
              subtitle={t('contributions:own.emptyMessage')}
              onPress={() => navigation.navigate('ContributionForm')}
            />
          }
        />
        <ContributionPreviewSection
          title={t('contributions:discussions.title')}
          path="/me/discussions"
          rowCount={2}
          onSeeAll={() => navigation.navigate('DiscussionList')}
          emptyRow={
            <IconRow
              icon="chatbubbles-outline"
              title={t('contributions:discussions.emptyTitle')}
              subtitle={t('contributions:discussions.emptyMessage')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
            />
          }
        />
        <OwnEventSection />
        <OwnChallengeSection />
        <View style={styles.links}>
          <RowGroup>
            {!hasUnsentItems && outboxRow}
            <IconRow
              icon="settings-outline"
              title={t('settings:title')}
              subtitle={t('settings:summary')}
              onPress={openSettings}
            />
          </RowGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { marginTop: spacing.md },
});
