import { isQuestionnaireLocked } from '@nabura/domain/questionnaires';
import type { Questionnaire } from '@nabura/domain/questionnaires';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDeleteQuestionnaireMutation } from '../../store/questionnairesApi';
import { MenuButton } from '../common/MenuButton';
import { useSheets } from '../sheets/SheetProvider';

export function OrganiserMenuButton({ questionnaire }: { questionnaire: Questionnaire }) {
  const { t } = useTranslation(['questionnaires', 'common']);
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const [deleteQuestionnaire] = useDeleteQuestionnaireMutation();
  const builderParams = { projectId: questionnaire.projectId, questionnaireId: questionnaire.id };

  const [confirmDeletion] = useAsyncAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteQuestionnaire(questionnaire.id).unwrap();
      navigation.goBack();
    }
  });

  return (
    <MenuButton
      actions={[
        {
          icon: 'create-outline',
          label: t('common:actions.edit'),
          onPress: () => navigation.navigate('QuestionnaireBuilder', builderParams),
        },
        {
          icon: 'eye-outline',
          label: t('form.preview'),
          onPress: () => navigation.navigate('QuestionnairePreview', { questionnaire }),
        },
        {
          icon: 'copy-outline',
          label: t('builder.copy'),
          onPress: () =>
            navigation.navigate('QuestionnaireBuilder', { ...builderParams, isCopy: true }),
        },
        !isQuestionnaireLocked(questionnaire) && {
          icon: 'trash-outline',
          label: t('common:actions.delete'),
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
