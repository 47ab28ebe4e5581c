import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { IconButton } from '../common/IconButton';
import { useSheets } from '../sheets/SheetProvider';

/** Opens the project form, or points a user who may not create projects to support. */
export function CreateProjectButton() {
  const { t } = useTranslation(['projects', 'common']);
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { canCreateProjects } = useCurrentUser();

  const [offerSupport] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('support.title'),
      message: t('support.message'),
      confirmLabel: t('support.contact'),
      cancelLabel: t('common:actions.notNow'),
    });
    if (isConfirmed) {
      navigation.navigate('ContactSupport');
    }
  });

  return (
    <IconButton
      icon="add"
      label={t('form.create')}
      onPress={canCreateProjects ? () => navigation.navigate('CreateProject') : offerSupport}
    />
  );
}
