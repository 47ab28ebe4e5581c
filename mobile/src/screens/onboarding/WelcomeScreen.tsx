import { codeRequestSchema } from '@nabura/domain/auth';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toFailure } from '../../api/failures';
import { AppText } from '../../components/common/AppText';
import { PillButton } from '../../components/common/PillButton';
import { StreetDrawing } from '../../components/drawings/StreetDrawing';
import { Wordmark } from '../../components/drawings/Wordmark';
import { FieldError } from '../../components/forms/FieldError';
import { FormTextField } from '../../components/forms/FormTextField';
import { Screen } from '../../components/layout/Screen';
import { StatusBarScrim } from '../../components/layout/StatusBarScrim';
import { LanguageButton } from '../../components/onboarding/LanguageButton';
import { LegalLinks } from '../../components/onboarding/LegalLinks';
import { useSession } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLanguage } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSchemaResolver } from '../../hooks/useSchemaResolver';
import type { ScreenProps } from '../../navigation/routeTypes';
import { sizes, spacing } from '../../styles/tokens';

/** Keeps the button below the field above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 2 * spacing.xxl;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation(['onboarding', 'common', 'errors']);
  const { authClient } = useSession();
  const insets = useSafeAreaInsets();
  const isLargeText = useIsLargeText();
  const language = useLanguage();

  const { control, handleSubmit, setError, formState } = useForm({
    resolver: useSchemaResolver(codeRequestSchema),
    defaultValues: { email: '' },
  });
  const requestError = formState.errors.root?.message;

  const [requestCode, isRequesting] = useAsyncAction(
    handleSubmit(async ({ email }) => {
      try {
        await authClient.requestCode({ email, language });
        navigation.navigate('CodeEntry', { email });
      } catch (error) {
        setError('root', { message: t(`errors:${toFailure(error).failureCode}`) });
      }
    }),
  );

  return (
    <Screen>
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.container, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <View style={[styles.hero, isLargeText && styles.shortHero]}>
          <StreetDrawing crop="wide" />
          <View style={[styles.languageButton, { top: insets.top + spacing.sm }]}>
            <LanguageButton />
          </View>
        </View>
        <View style={styles.introduction}>
          <Wordmark />
          <AppText role="heading" variant="heading">
            {t('welcome.title')}
          </AppText>
          <AppText color="textMuted">{t('welcome.message')}</AppText>
        </View>
        <View style={styles.form}>
          <FormTextField
            control={control}
            name="email"
            label={t('welcome.email')}
            annotation={t('welcome.noPassword')}
            placeholder={t('welcome.emailPlaceholder')}
            icon="mail-outline"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => requestCode()}
          />
          <FieldError message={requestError} />
          <PillButton
            label={requestError ? t('common:actions.tryAgain') : t('welcome.sendCode')}
            isLoading={isRequesting}
            onPress={requestCode}
          />
          <LegalLinks />
        </View>
      </KeyboardAwareScrollView>
      <StatusBarScrim />
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  hero: { flexGrow: 1, minHeight: 270 },
  shortHero: { minHeight: 190 },
  languageButton: { position: 'absolute', right: spacing.lg },
  introduction: { gap: spacing.sm, padding: spacing.xl },
  form: { gap: spacing.md, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
});
