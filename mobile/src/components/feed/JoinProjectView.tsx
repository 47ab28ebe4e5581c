import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListCard } from '../common/ListCard';
import { EmptyView } from '../states/EmptyView';

interface JoinProjectViewProps {
  /** Fits above a list. */
  isCompact?: boolean;
  message: string;
}

/** Leads a user without a project to the Projects tab. */
export function JoinProjectView({ isCompact = false, message }: JoinProjectViewProps) {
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
        subtitle={message}
        onPress={openProjects}
      />
    );
  }
  return (
    <EmptyView
      title={t('join.title')}
      message={message}
      action={{ label: t('join.action'), onPress: openProjects }}
    />
  );
}
