import type { Person } from '@nabura/domain/users';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useAccount } from '../../context/AccountContext';
import { useListBlockedPeopleQuery } from '../../store/blocksApi';
import { useBlockActions } from './useBlockActions';

/** Returns the menu actions that flag and block `person`, or none for the signed-in user. */
export function usePersonActions(person: Person): MenuAction[] {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { data: blockedPeople = [] } = useListBlockedPeopleQuery();
  const { confirmBlock, unblockPerson } = useBlockActions(person);

  if (person.id === userId) {
    return [];
  }

  const isBlocked = blockedPeople.some(({ id }) => id === person.id);

  return [
    {
      icon: 'flag-outline',
      label: t('flag.titles.person'),
      onPress: () =>
        navigation.navigate('FlagForm', { subjectType: 'person', subjectId: person.id }),
    },
    isBlocked
      ? { icon: 'eye-outline', label: t('block.unblock'), onPress: unblockPerson }
      : {
          icon: 'ban-outline',
          label: t('block.action'),
          isDestructive: true,
          onPress: confirmBlock,
        },
  ];
}
