import { userUpdateSchema } from '@nabura/domain/users';
import type { Language } from '@nabura/domain/users';
import { describeRule } from '@nabura/domain/validation';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { ChoiceRow } from '../../components/forms/ChoiceRow';
import { FieldError } from '../../components/forms/FieldError';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { TabHeader } from '../../components/layout/TabHeader';
import { LegalLinks } from '../../components/onboarding/LegalLinks';
import { ProfileFields } from '../../components/profile/ProfileFields';
import { useSession } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../hooks/useFormatters';
import { useSaveProfile } from '../../hooks/useSaveProfile';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import { LANGUAGE_OPTIONS } from '../../i18n/languages';
import { spacing } from '../../styles/tokens';

const profileSetupSchema = userUpdateSchema.refine(
  update => update.hasAcceptedTerms,
  describeRule('termsRequired', 'must be true', ['hasAcceptedTerms']),
);

export function ProfileSetupScreen() {
  const { t } = useTranslation(['onboarding', 'common']);
  const { deviceSettings, signOut } = useSession();
  const language = useLanguage();
  const saveProfile = useSaveProfile();
  const [isCrashReportingEnabled, setIsCrashReportingEnabled] = useState(false);

  const { control, handleSubmit } = useForm({
    resolver: useSchemaResolver(profileSetupSchema, { termsRequired: t('profile.termsRequired') }),
    defaultValues: { displayName: '' },
  });
  const terms = useController({ control, name: 'hasAcceptedTerms' });

  const [changeLanguage] = useAsyncAction((selectedLanguage: Language) =>
    deviceSettings.updateSettings({ language: selectedLanguage }),
  );
  const [returnToWelcome] = useAsyncAction(signOut);

  const [completeProfile, isSaving] = useAsyncAction(
    handleSubmit(async update => {
      const { theme } = deviceSettings.getSettings();
      await deviceSettings.updateSettings({ isCrashReportingEnabled });
      await saveProfile({ ...update, language, theme });
    }),
  );

  return (
    <Screen>
      <TabHeader title={t('profile.title')} />
      <FormContent
        footer={
          <PillButton
            label={t('common:actions.continue')}
            isLoading={isSaving}
            onPress={completeProfile}
          />
        }
      >
        <AppText color="textMuted">{t('profile.message')}</AppText>
        <ProfileFields control={control} />
        <SelectField
          label={t('common:language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={changeLanguage}
        />
        <View style={styles.terms}>
          <ChoiceRow
            role="checkbox"
            label={t('profile.acceptTerms')}
            isChecked={terms.field.value === true}
            onPress={() => terms.field.onChange(terms.field.value ? undefined : true)}
          />
          <FieldError message={terms.fieldState.error?.message} />
        </View>
        <LegalLinks />
        <SurfaceCard>
          <SwitchRow
            label={t('profile.crashReports')}
            description={t('profile.crashReportsHint')}
            value={isCrashReportingEnabled}
            onChange={setIsCrashReportingEnabled}
          />
        </SurfaceCard>
        <PillButton
          variant="text"
          isCompact
          label={t('profile.useOtherAddress')}
          onPress={returnToWelcome}
        />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm },
});
