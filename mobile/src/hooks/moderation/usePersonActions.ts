import type { PersonProfile } from '@nabura/domain/people';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuAction } from '../../components/sheets/MenuSheet';
import { useAccount } from '../../context/AccountContext';
import { useBlockActions } from './useBlockActions';

/** Returns the menu actions that flag and block `person`, or none for the signed-in user. */
export function usePersonActions(person: PersonProfile): MenuAction[] {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { confirmBlock, unblockPerson } = useBlockActions(person);

  if (person.id === userId) {
    return [];
  }

  return [
    {
      icon: 'flag-outline',
      label: t('flag.titles.person'),
      onPress: () =>
        navigation.navigate('FlagForm', { subjectType: 'person', subjectId: person.id }),
    },
    person.isBlocked
      ? { icon: 'eye-outline', label: t('block.unblock'), onPress: unblockPerson }
      : {
          icon: 'ban-outline',
          label: t('block.action'),
          isDestructive: true,
          onPress: confirmBlock,
        },
  ];
}
