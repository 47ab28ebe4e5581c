import { codeVerificationSchema, signInCodeSchema } from '@nabura/domain/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toFailure } from '../../api/failures';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { PillButton } from '../../components/common/PillButton';
import { useToast } from '../../components/common/ToastProvider';
import { FieldError } from '../../components/forms/FieldError';
import { FormTextField } from '../../components/forms/FormTextField';
import { FormContent } from '../../components/layout/FormContent';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useSession } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../hooks/useFormatters';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { TITLE_FONT_FAMILY } from '../../styles/tokens';

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>) {
  const { email } = route.params;
  const { t } = useTranslation(['onboarding', 'common', 'errors']);
  const { authClient, signIn } = useSession();
  const { showToast } = useToast();
  const language = useLanguage();

  const { control, handleSubmit, setError, reset, formState } = useForm({
    resolver: useSchemaResolver(codeVerificationSchema, { signInCodeFormat: t('code.incomplete') }),
    defaultValues: { email, code: '' },
    reValidateMode: 'onSubmit',
  });
  const requestError = formState.errors.root?.message;

  const [verifyCode, isVerifying] = useAsyncAction(
    handleSubmit(async verification => {
      try {
        await signIn(await authClient.verifyCode(verification));
      } catch (error) {
        const { failureCode } = toFailure(error);
        const fieldName = failureCode === 'sign_in_code_invalid' ? 'code' : 'root';
        setError(fieldName, { message: t(`errors:${failureCode}`) });
      }
    }),
  );

  const [resendCode, isResending] = useAsyncAction(async () => {
    await authClient.requestCode({ email, language });
    reset();
    showToast(t('code.resent'));
  });

  function verifyCompleteCode(text: string) {
    if (signInCodeSchema.safeParse(text).success) {
      verifyCode();
    }
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormContent
        footer={
          <PillButton
            label={requestError ? t('common:actions.tryAgain') : t('code.signIn')}
            isLoading={isVerifying}
            onPress={verifyCode}
          />
        }
      >
        <IconTile icon="mail-unread-outline" size={64} />
        <AppText role="heading" variant="title">
          {t('code.title')}
        </AppText>
        <AppText color="textMuted">{t('code.message', { email })}</AppText>
        <FormTextField
          control={control}
          name="code"
          label={t('code.label')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          maxFontSizeMultiplier={1.5}
          onChangeText={verifyCompleteCode}
          style={styles.code}
        />
        <FieldError message={requestError} />
        <PillButton
          variant="text"
          label={t('code.resend')}
          isLoading={isResending}
          onPress={resendCode}
        />
      </FormContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: TITLE_FONT_FAMILY, fontSize: 30, letterSpacing: 10, textAlign: 'center' },
});
