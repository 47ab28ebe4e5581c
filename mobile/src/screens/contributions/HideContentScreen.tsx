import { MODERATION_REASON_MAX_LENGTH, moderationInputSchema } from '@nabura/domain/moderation';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common/Banner';
import { ChipGroup } from '../../components/common/ChipGroup';
import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { useModerateCommentMutation } from '../../store/commentsApi';
import { useModerateContributionMutation } from '../../store/contributionsApi';

const COMMON_REASONS = [
  'offensive',
  'personalData',
  'advertising',
  'duplicate',
  'offTopic',
] as const;

export function HideContentScreen({ route }: ScreenProps<'HideContent'>) {
  const { subjectType, subjectId } = route.params;
  const { t } = useTranslation('contributions');
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const [moderateContribution] = useModerateContributionMutation();
  const [moderateComment] = useModerateCommentMutation();

  const { control, handleSubmit, setValue, watch, formState } = useForm({
    resolver: useSchemaResolver(moderationInputSchema),
    defaultValues: { status: 'hidden', reason: '' },
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  const reasonOptions = COMMON_REASONS.map(name => {
    const reason = t(`moderation.reasons.${name}`);
    return { value: reason, label: reason };
  });

  const [hideContent, isHiding] = useAsyncAction(
    handleSubmit(async input => {
      const moderateContent = subjectType === 'comment' ? moderateComment : moderateContribution;
      await moderateContent({ id: subjectId, ...input }).unwrap();

      showToast(t('moderation.hiddenToast'));
      allowRemoval();
      closeScreen();
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t(`moderation.hideTitles.${subjectType}`)} />
      <FormContent
        footer={
          <PillButton label={t('moderation.hide')} isLoading={isHiding} onPress={hideContent} />
        }
      >
        <Banner
          icon="eye-off-outline"
          title={t('moderation.effectTitle')}
          message={t('moderation.effectMessage')}
        />
        <FormTextField
          control={control}
          name="reason"
          multiline
          label={t('moderation.reason')}
          placeholder={t('moderation.reasonPlaceholder')}
          characterLimit={MODERATION_REASON_MAX_LENGTH}
        />
        <ChipGroup
          layout="wrap"
          label={t('moderation.commonReasons')}
          options={reasonOptions}
          value={watch('reason')}
          onChange={reason => setValue('reason', reason)}
        />
      </FormContent>
    </Screen>
  );
}
