import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface OrganisingProjectRowProps {
  activity: { projectId: string; projectTitle: string };
}

export function OrganisingProjectRow({ activity }: OrganisingProjectRowProps) {
  const { t } = useTranslation('events');
  const navigation = useNavigation();

  return (
    <ListRow
      title={activity.projectTitle}
      subtitle={t('organisedBy')}
      leading={<IconTile icon="people-outline" />}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: activity.projectId })}
    />
  );
}
