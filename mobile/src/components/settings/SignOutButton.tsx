import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSession } from '../../context/SessionContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUnsentItems } from '../../hooks/useOutbox';
import { spacing } from '../../styles/tokens';
import { PillButton } from '../common/PillButton';
import { useSheets } from '../sheets/SheetProvider';

export function SignOutButton() {
  const { t } = useTranslation('settings');
  const { signOut } = useSession();
  const { askConfirmation } = useSheets();
  const unsentCount = useUnsentItems().length;

  const [confirmSignOut] = useAsyncAction(async () => {
    const unsentNotice = unsentCount > 0 && t('signOut.unsent', { count: unsentCount });
    const isConfirmed = await askConfirmation({
      title: t('signOut.title'),
      message: [unsentNotice, t('signOut.message')].filter(Boolean).join('\n\n'),
      confirmLabel: t('signOut.label'),
    });

    if (isConfirmed) {
      await signOut();
    }
  });

  return (
    <PillButton
      variant="secondary"
      icon="log-out-outline"
      label={t('signOut.label')}
      onPress={confirmSignOut}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
