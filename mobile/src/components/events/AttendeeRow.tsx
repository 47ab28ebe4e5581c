import type { Attendee } from '@nabura/domain/events';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { usePersonName } from '../../hooks/usePersonName';
import { joinFacts } from '../../i18n/formatters';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ListRow } from '../common/ListRow';

export function AttendeeRow({ attendee }: { attendee: Omit<Attendee, 'updatedAt'> }) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const name = usePersonName(attendee);
  const isCurrentUser = attendee.id === useAccount().userId;
  const tone = attendee.answer === 'going' ? 'brand' : 'neutral';

  return (
    <ListRow
      title={joinFacts(name, isCurrentUser && t('common:person.you'))}
      leading={<Avatar person={attendee} />}
      trailing={
        <View>
          <Badge tone={tone} label={t(`attendees.${attendee.answer}`)} />
        </View>
      }
      onPress={() => navigation.navigate('PersonProfile', { userId: attendee.id })}
    />
  );
}
