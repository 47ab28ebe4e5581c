import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { EmptyView } from '../states/EmptyView';

/** Leads a user without a project to the Projects tab. `isCompact` fits above a list. */
export function JoinProjectView({ isCompact = false }: { isCompact?: boolean }) {
  const { t } = useTranslation('feed');
  const navigation = useNavigation();

  function openProjects() {
    navigation.navigate('Tabs', { screen: 'Projects' }, { pop: true });
  }

  if (isCompact) {
    return (
      <ListCard
        leading={<IconTile icon="people-outline" />}
        title={t('join.action')}
        subtitle={t('join.hint')}
        onPress={openProjects}
      />
    );
  }
  return (
    <EmptyView
      title={t('join.title')}
      message={t('join.message')}
      action={{ label: t('join.action'), onPress: openProjects }}
    />
  );
}
