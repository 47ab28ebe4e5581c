import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useLanguage } from '../../hooks/useFormatters';
import { LANGUAGE_NAMES, LANGUAGE_OPTIONS } from '../../i18n/languages';
import { createStyleHook } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { useToast } from '../common/ToastProvider';
import { Touchable } from '../common/Touchable';
import { useSheets } from '../sheets/SheetProvider';

export function LanguageButton() {
  const { t } = useTranslation();
  const { deviceSettings } = useSession();
  const { showOptions } = useSheets();
  const { showError } = useToast();
  const currentLanguage = useLanguage();

  function openLanguageOptions() {
    showOptions({
      title: t('language'),
      options: LANGUAGE_OPTIONS,
      value: currentLanguage,
      onChange: language => deviceSettings.updateSettings({ language }).catch(showError),
    });
  }

  return (
    <Touchable
      aria-label={`${t('language')}, ${LANGUAGE_NAMES[currentLanguage]}`}
      onPress={openLanguageOptions}
      style={useStyles().button}
    >
      <Icon name="globe-outline" size={18} />
      <AppText variant="label">{LANGUAGE_NAMES[currentLanguage]}</AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
