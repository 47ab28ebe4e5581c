import { SUPPORT_MESSAGE_MAX_LENGTH, supportMessageInputSchema } from '@nabura/domain/support';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '../../components/common/Banner';
import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DeliveryError } from '../../components/states/DeliveryError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useImmutableSubmission } from '../../hooks/useImmutableSubmission';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import { useCollection } from '../../hooks/useStoredRecords';
import type { ScreenProps } from '../../navigation/routeTypes';
import type { CollectionDefinition } from '../../offline/recordStorage';
import { SINGLETON_RECORD_ID } from '../../store/accountStorage';
import { supportMessageKind } from '../../store/outbox/accountKinds';

const supportFormSchema = supportMessageInputSchema.pick({ body: true });

const DRAFT_COLLECTION: CollectionDefinition<{ body: string }> = {
  name: 'supportDrafts',
  isKeptAfterSignOut: true,
};

export function ContactSupportScreen({ route, navigation }: ScreenProps<'ContactSupport'>) {
  const messageId = route.params?.messageId;
  const { t } = useTranslation(['settings', 'common']);
  const { showToast } = useToast();
  const { email } = useCurrentUser();
  const { id, unsentItem, submitPayload } = useImmutableSubmission(supportMessageKind, messageId);

  const drafts = useCollection(DRAFT_COLLECTION);
  const draftId = messageId ?? SINGLETON_RECORD_ID;
  const initialBody = unsentItem?.payload.body ?? '';

  const form = useForm({
    resolver: useSchemaResolver(supportFormSchema),
    defaultValues: drafts.getRecord(draftId) ?? { body: initialBody },
  });
  const hasUnsavedInput = form.watch('body') !== initialBody;
  const { removeDraft } = useFormDraft(form, drafts, draftId, hasUnsavedInput);
  const [discardDraft] = useAsyncAction(removeDraft);
  const { allowRemoval } = useDiscardGuard(hasUnsavedInput, discardDraft);

  const [sendMessage, isSending] = useAsyncAction(
    form.handleSubmit(async ({ body }) => {
      const outcome = await submitPayload({ id, body }, body);
      await removeDraft();

      if (outcome === 'sent') {
        showToast(t('support.sent'));
      }
      allowRemoval();
      navigation.goBack();
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t('support.title')} />
      <FormContent
        footer={
          <PillButton
            label={t('common:actions.send')}
            isLoading={isSending}
            onPress={sendMessage}
          />
        }
      >
        <Banner
          icon="help-buoy-outline"
          title={t('support.heading')}
          message={t('support.replyAddress', { email })}
        />
        <FormTextField
          control={form.control}
          name="body"
          multiline
          label={t('support.body')}
          placeholder={t('support.placeholder')}
          characterLimit={SUPPORT_MESSAGE_MAX_LENGTH}
          style={styles.body}
        />
        {unsentItem && <DeliveryError item={unsentItem} />}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { minHeight: 180 },
});
