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
import { useIsLargeText } from '../../hooks/useIsLargeText';

export function AttendeeRow({ attendee }: { attendee: Omit<Attendee, 'updatedAt'> }) {
  const { t } = useTranslation(['events', 'common']);
  const navigation = useNavigation();
  const name = usePersonName(attendee);
  const isCurrentUser = attendee.id === useAccount().userId;
  const tone = attendee.answer === 'going' ? 'brand' : 'neutral';
  const answerLabel = t(`attendees.${attendee.answer}`);
  const isLargeText = useIsLargeText();

  const badge = (
    <View>
      <Badge tone={tone} label={answerLabel} />
    </View>
  );

  return (
    <ListRow
      title={joinFacts(name, isCurrentUser && t('common:person.you'))}
      subtitle={isLargeText ? answerLabel : undefined}
      leading={<Avatar person={attendee} />}
      trailing={!isLargeText && badge}
      onPress={() => navigation.navigate('PersonProfile', { userId: attendee.id })}
    />
  );
}
