import { COMMENT_MAX_LENGTH, commentSchema } from '@nabura/domain/comments';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PillButton } from '../../components/common/PillButton';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DeliveryError } from '../../components/states/DeliveryError';
import { usePlatform } from '../../context/PlatformContext';
import { useEnqueueComment } from '../../hooks/comments/useEnqueueComment';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useDiscardItem, useOutboxHold, useOutboxItem } from '../../hooks/useOutbox';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { commentKind } from '../../store/outbox/contributionKinds';

const unsentCommentSchema = commentSchema.pick({ contributionId: true, body: true });

export function UnsentCommentScreen({ route }: ScreenProps<'UnsentComment'>) {
  const { commentId } = route.params;
  const { t } = useTranslation(['contributions', 'common']);
  const closeScreen = useCloseScreen();
  const { random } = usePlatform();
  const item = useOutboxItem(commentKind, commentId);
  const enqueueComment = useEnqueueComment();
  const discardItem = useDiscardItem();
  useOutboxHold(commentId);

  const { control, handleSubmit, formState } = useForm({
    resolver: useSchemaResolver(unsentCommentSchema),
    defaultValues: item?.payload,
  });
  const { allowRemoval } = useDiscardGuard(formState.isDirty);

  // The API cannot edit a comment, and a lost response may have stored this one. So the new text
  // is a new comment, and the previous one is discarded.
  const [saveComment, isSaving] = useAsyncAction(
    handleSubmit(async comment => {
      await enqueueComment({ ...comment, id: random.createUuid() });
      await discardItem(commentId);
      allowRemoval();
      closeScreen();
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('comments.editTitle')} />
      <FormContent
        footer={
          <PillButton label={t('common:actions.send')} isLoading={isSaving} onPress={saveComment} />
        }
      >
        <FormTextField
          control={control}
          name="body"
          multiline
          autoFocus
          label={t('comments.label')}
          characterLimit={COMMENT_MAX_LENGTH}
        />
        {item && <DeliveryError item={item} />}
      </FormContent>
    </Screen>
  );
}
