import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/common/IconButton';
import { IconTile } from '../../components/common/IconTile';
import { ListCard } from '../../components/common/ListCard';
import { SearchBox } from '../../components/forms/SearchBox';
import { PagedList } from '../../components/layout/PagedList';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { NearbyPeopleSection } from '../../components/people/NearbyPeopleSection';
import { CreateProjectButton } from '../../components/projects/CreateProjectButton';
import { JoinedProjectSection } from '../../components/projects/JoinedProjectSection';
import { NearbyProjectHeading } from '../../components/projects/NearbyProjectHeading';
import { ProjectCard } from '../../components/projects/ProjectCard';
import { EmptyView } from '../../components/states/EmptyView';
import { NextPageStatus } from '../../components/states/NextPageStatus';
import { useTagRefetch } from '../../hooks/projects/useTagRefreshControl';
import { useJoinedProjects } from '../../hooks/useJoinedProjects';
import { useSearchText } from '../../hooks/useSearchText';
import { useSearchProjectsInfiniteQuery } from '../../store/projectsApi';
import { spacing } from '../../styles/tokens';

export function ProjectListScreen() {
  const { t } = useTranslation(['projects', 'invites', 'common']);
  const navigation = useNavigation();
  const [typedText, setTypedText] = useState('');
  const searchText = useSearchText(typedText);
  const hasJoinedProjects = !!useJoinedProjects()?.length;

  const query = useSearchProjectsInfiniteQuery({ q: searchText });
  const refetch = useTagRefetch(['Project', 'Person']);

  const inviteAction = {
    label: t('invites:entry.title'),
    onPress: () => navigation.navigate('InviteEntry'),
  };

  function renderEmptyView() {
    if (searchText) {
      return (
        <EmptyView
          icon="search-outline"
          title={t('list.noMatchTitle')}
          message={t('list.noMatchMessage')}
          action={inviteAction}
        />
      );
    }
    if (hasJoinedProjects) {
      return (
        <ListCard
          leading={<IconTile icon="compass-outline" tone="neutral" />}
          title={t('list.noOthersTitle')}
          subtitle={t('list.emptyMessage')}
        />
      );
    }
    return (
      <EmptyView
        icon="people-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={inviteAction}
      />
    );
  }

  const header = (
    <>
      <JoinedProjectSection />
      <NearbyProjectHeading />
    </>
  );

  const footer = (
    <View style={styles.footer}>
      <NextPageStatus query={query} />
      {!searchText && <NearbyPeopleSection />}
    </View>
  );

  return (
    <Screen>
      <TabHeader title={t('common:tabs.Projects')}>
        <IconButton icon="qr-code-outline" {...inviteAction} />
        <CreateProjectButton />
      </TabHeader>
      <View style={styles.search}>
        <SearchBox placeholder={t('searchByName')} value={typedText} onChangeText={setTypedText} />
      </View>
      <PagedList
        key={searchText ? 'search' : 'nearby'}
        query={{ ...query, refetch }}
        renderItem={({ item }) => <ProjectCard project={item} />}
        ListHeaderComponent={searchText ? null : header}
        ListFooterComponent={footer}
        emptyView={renderEmptyView()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { marginTop: spacing.md },
});
