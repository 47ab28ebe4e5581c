import { FLAG_NOTE_MAX_LENGTH, FLAG_REASONS, flagInputSchema } from '@nabura/domain/flags';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { Field } from '../../components/forms/Field';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { DeliveryError } from '../../components/states/DeliveryError';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useImmutableSubmission } from '../../hooks/useImmutableSubmission';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { flagKind } from '../../store/outbox/accountKinds';
import { spacing } from '../../styles/tokens';
import { RestoredDraftBanner } from '../../components/forms/RestoredDraftBanner';
import { useRestorableForm } from '../../hooks/useRestorableForm';

const flagFormSchema = flagInputSchema.pick({ reason: true, note: true });

export function FlagFormScreen({ route }: ScreenProps<'FlagForm'>) {
  const { subjectType: targetType, subjectId: targetId, flagId } = route.params;
  const { t } = useTranslation(['moderation', 'common']);
  const { showToast } = useToast();
  const { id, unsentItem, submitPayload } = useImmutableSubmission(flagKind, flagId);
  const { reason, note = '' } = unsentItem?.payload ?? {};

  const { form, isRestored, closeForm } = useRestorableForm({
    collectionName: 'flagDrafts',
    draftId: flagId ?? targetId,
    resolver: useSchemaResolver(flagFormSchema, { reason: t('flag.reasonRequired') }),
    initialValues: { reason, note },
  });
  const { control, handleSubmit } = form;
  const { field, fieldState } = useController({ control, name: 'reason' });

  const [sendFlag, isSending] = useAsyncAction(
    handleSubmit(async values => {
      const input = { ...values, id, targetType, targetId };
      const outcome = await submitPayload(input, t(`flag.reasons.${input.reason}`));

      if (outcome === 'sent') {
        showToast(t('flag.sent'));
      }
      await closeForm();
    }),
  );

  return (
    <Screen>
      <ScreenHeader isModal title={t(`flag.titles.${targetType}`)} />
      <FormContent
        footer={
          <PillButton label={t('common:actions.send')} isLoading={isSending} onPress={sendFlag} />
        }
      >
        {isRestored && <RestoredDraftBanner />}
        <AppText color="textMuted">{t('flag.audience')}</AppText>
        <Field label={t('flag.reason')} error={fieldState.error?.message}>
          <View role="radiogroup" aria-label={t('flag.reason')} style={styles.reasons}>
            {FLAG_REASONS.map(value => (
              <ChoiceRow
                key={value}
                role="radio"
                label={t(`flag.reasons.${value}`)}
                isChecked={field.value === value}
                onPress={() => field.onChange(value)}
              />
            ))}
          </View>
        </Field>
        <FormTextField
          control={control}
          name="note"
          multiline
          label={t('flag.note')}
          placeholder={t('flag.notePlaceholder')}
          annotation={t('common:optional')}
          characterLimit={FLAG_NOTE_MAX_LENGTH}
        />
        {unsentItem && <DeliveryError item={unsentItem} />}
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  reasons: { gap: spacing.sm },
});
